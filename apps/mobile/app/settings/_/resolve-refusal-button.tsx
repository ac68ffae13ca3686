import { type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { MoveToMergedButton } from "@/components/auctions/move-to-merged-button";
import { LotNumberDialog } from "@/components/lots/lot-number-dialog";
import { PhotoOverflowDialog } from "@/components/photos/photo-overflow-dialog";
import { Button } from "@/components/ui/button";
import { findLotByNumber } from "@/lib/catalog/lot-actions";
import {
  mergeRefusedLot,
  resubmitWithValues,
} from "@/lib/catalog/refusal-actions";
import { useReplica, useRow } from "@/lib/sync/hooks";
import type { RefusedChange } from "@/lib/sync/outbox-summary";

function UsedNumberButtons({ change }: { change: RefusedChange }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const auctionId = useReplica(
    replica =>
      replica.findRow("lot", change.entityId)?.auctionId ??
      String(change.patch.auctionId),
  );
  const existingLot = useReplica(() =>
    findLotByNumber(auctionId, String(change.patch.lotNumber)),
  );
  const mergeIntoLot =
    change.operation === "create"
      ? (lot: Lot) => mergeRefusedLot(change, lot)
      : undefined;

  return (
    <>
      {existingLot && mergeIntoLot && (
        <Button
          label={`Same item: add to lot ${existingLot.lotNumber}`}
          onPress={() => mergeIntoLot(existingLot)}
        />
      )}
      <Button
        label="Use another number"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <LotNumberDialog
          auctionId={auctionId}
          title="Use another number"
          submitLabel="Use this number"
          onSelectNumber={({ lotNumber }) =>
            resubmitWithValues(change, { lotNumber })
          }
          onSelectLot={mergeIntoLot}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function FullLotButton({ lot }: { lot: Lot }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Choose where it goes"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PhotoOverflowDialog lot={lot} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

/** Offers the remedy that fits the reason for the refusal. */
export function ResolveRefusalButton({
  change,
}: {
  change: RefusedChange;
}): ReactNode {
  const targetLot = useRow("lot", String(change.patch.lotId));

  if (change.refusal.code === "LOT_NUMBER_USED")
    return <UsedNumberButtons change={change} />;
  if (change.refusal.code === "AUCTION_MERGED" && change.patch.auctionId)
    return <MoveToMergedButton change={change} />;
  if (change.refusal.code === "PHOTO_LIMIT" && targetLot)
    return <FullLotButton lot={targetLot} />;
  return (
    <Button
      icon="refresh-cw"
      label="Retry"
      onPress={() => resubmitWithValues(change, {})}
    />
  );
}
