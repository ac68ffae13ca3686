import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { formatCount } from "@lotwright/core/text";
import { Notice } from "@/components/ui/notice";
import { hasPhotos } from "@/lib/catalog/lot-filters";
import { useWritePermission } from "@/lib/session/hooks";
import { useIsOnline, useReplica } from "@/lib/sync/hooks";

import { useDescribeLots } from "./use-describe-lots";

/** Offers the AI as the next step while an auction has photos but no lot has a title. */
export function DescribePrompt({
  auctionId,
}: {
  auctionId: string;
}): ReactNode {
  const canEdit = useWritePermission("lot.edit", auctionId);
  const isOnline = useIsOnline();
  const { describeLots, isRequesting } = useDescribeLots(auctionId);
  const photographedLots = useReplica(
    useShallow(replica => {
      const lots = replica.listRows("lot", "auctionId", auctionId);
      const hasCatalogingStarted = lots.some(
        lot => lot.title || lot.aiStatus !== "none",
      );
      return hasCatalogingStarted
        ? []
        : lots.filter(lot => hasPhotos(lot, replica));
    }),
  );
  if (!canEdit || !isOnline || isRequesting || photographedLots.length === 0)
    return null;

  return (
    <Notice
      tone="info"
      icon="sparkles"
      message="Next, let the AI draft the catalog."
      action={{
        label: `Describe ${formatCount(photographedLots.length, "lot")}`,
        onPress: () => describeLots(photographedLots),
      }}
    />
  );
}
