import type { ReactNode } from "react";

import { needsDescription } from "@lotwright/core/describing";
import { usePermission } from "@/lib/session/hooks";
import { getEngine } from "@/lib/session/workspace";

import { ToolbarButton } from "./toolbar-button";
import { useDescribeLots } from "./use-describe-lots";

export function DescribeAllButton({
  auctionId,
}: {
  auctionId: string;
}): ReactNode {
  const canEdit = usePermission("lot.edit");
  const { describeLots, isRequesting } = useDescribeLots(auctionId);
  if (!canEdit) return null;

  function describeAllLots(): void {
    const lots = getEngine().replica.listRows("lot", "auctionId", auctionId);
    void describeLots(lots.filter(needsDescription));
  }

  return (
    <ToolbarButton
      icon="sparkles"
      label="Describe all"
      disabled={isRequesting}
      onPress={describeAllLots}
    />
  );
}
