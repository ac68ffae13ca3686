import { formatCsv } from "@lotwright/core/csv";
import type { Auction } from "@lotwright/core/entities/auction";
import type { Lot } from "@lotwright/core/entities/lot";
import { buildFilename } from "@lotwright/core/text";
import { shareCsv } from "@/lib/device/share-csv";
import { getEngine } from "@/lib/session/workspace";
import type { Replica } from "@/lib/sync/replica";

type MovedLot = { lot: Lot; oldLotNumber: string };

/** Finds the auction that now holds the lots of `auctionId`, through any number of merges. */
export function findMergeTarget(
  replica: Replica,
  auctionId: string,
): Auction | undefined {
  const mergedIntoId = replica.findRow("auction", auctionId)?.mergedIntoId;
  return mergedIntoId
    ? findMergeTarget(replica, mergedIntoId)
    : replica.findLiveRow("auction", auctionId);
}

export function listMovedLots(
  lots: readonly Lot[],
  sourceId: string,
): MovedLot[] {
  return lots.flatMap(lot =>
    lot.origins
      .filter(origin => origin.auctionId === sourceId && !origin.relistedLotId)
      .map(origin => ({ lot, oldLotNumber: origin.lotNumber })),
  );
}

/** Shares the old and new numbers of the lots in `target` that came from `sources`. */
export function shareNumberChanges(
  target: Auction,
  sources: readonly Auction[],
): Promise<void> {
  const targetLots = getEngine().replica.listRows(
    "lot",
    "auctionId",
    target.id,
  );
  const rows = sources.flatMap(source =>
    listMovedLots(targetLots, source.id).map(({ lot, oldLotNumber }) => [
      source.title,
      oldLotNumber,
      lot.lotNumber,
      lot.title,
      lot.location,
    ]),
  );
  return shareCsv(
    formatCsv([
      ["OldAuction", "OldLotNumber", "NewLotNumber", "Title", "Location"],
      ...rows,
    ]),
    buildFilename(target.title, "new-numbers.csv"),
  );
}
