import type { ReactNode } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { Button } from "@/components/ui/button";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useIsOnline } from "@/lib/sync/hooks";

import { useDescribeLot } from "./use-describe-lot";

const PROGRESS_LABELS: Partial<Record<Lot["aiStatus"], string>> = {
  queued: "Queued…",
  running: "Describing…",
};

export function DescribeButton({ lot }: { lot: Lot }): ReactNode {
  const isOnline = useIsOnline();
  const { describeLot, isRequesting } = useDescribeLot(lot);
  const progressLabel = isRequesting
    ? "Sending…"
    : PROGRESS_LABELS[lot.aiStatus];

  return (
    <Button
      icon={isOnline ? "sparkles" : undefined}
      label={
        isOnline ? (progressLabel ?? "AI describe") : NEEDS_CONNECTION_MESSAGE
      }
      disabled={!isOnline}
      isLoading={isOnline && progressLabel !== undefined}
      onPress={describeLot}
      className="shrink grow"
    />
  );
}
