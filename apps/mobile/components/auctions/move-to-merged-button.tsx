import type { ReactNode } from "react";

import type { Auction } from "@lotwright/core/entities/auction";
import { Button } from "@/components/ui/button";
import { getNextLotNumber } from "@/lib/catalog/lot-actions";
import { findMergeTarget } from "@/lib/catalog/merged-auctions";
import { resubmitWithValues } from "@/lib/catalog/refusal-actions";
import { usePermission } from "@/lib/session/hooks";
import { useReplica } from "@/lib/sync/hooks";
import type { RefusedChange } from "@/lib/sync/outbox-summary";
import { showToast } from "@/lib/toast";

function moveCreatedRow(
  change: RefusedChange,
  target: Auction,
  canEditLots: boolean,
): Promise<void> {
  const auctionId = target.id;
  if (change.entity !== "lot") return resubmitWithValues(change, { auctionId });

  // The source auction's defaults, which the new auction does not have.
  const { consignerId, startingBid } = change.localPatch ?? {};
  const lotNumber = getNextLotNumber(auctionId);
  showToast({
    message: `Lot ${change.patch.lotNumber} is now lot ${lotNumber} in ${target.title}`,
  });
  return resubmitWithValues(change, {
    auctionId,
    lotNumber,
    fallbackLotNumber: Number(lotNumber),
    ...(canEditLots && { consignerId, startingBid }),
  });
}

/** Offers a row that was created offline, in an auction since merged, to the new auction. */
export function MoveToMergedButton({
  change,
}: {
  change: RefusedChange;
}): ReactNode {
  const target = useReplica(replica =>
    findMergeTarget(replica, String(change.patch.auctionId)),
  );
  const canEditLots = usePermission("lot.edit");
  if (!target) return null;
  return (
    <Button
      icon="merge"
      label={`Add to ${target.title}`}
      onPress={() => moveCreatedRow(change, target, canEditLots)}
    />
  );
}
