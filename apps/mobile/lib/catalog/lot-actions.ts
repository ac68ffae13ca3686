import { deriveAuthorshipPatch } from "@lotwright/core/authorship";
import { resolveLotDefaults } from "@lotwright/core/entities/auction";
import type { Lot } from "@lotwright/core/entities/lot";
import {
  advanceNextLotNumber,
  getLotSortKey,
} from "@lotwright/core/lot-number";
import { getEngine } from "@/lib/session/workspace";
import type { ChangePatch } from "@/lib/sync/row-mutations";
import { showUndoToast } from "@/lib/toast";

/** `isProvisional` is true if the app chose the number, so the server may change it. */
export type LotNumberChoice = { lotNumber: string; isProvisional: boolean };

/** Returns the auction's next number, counting the lots that are still unsent. */
export function getNextLotNumber(auctionId: string): string {
  const { replica } = getEngine();
  const confirmedNumber =
    replica.findRow("auction", auctionId)?.nextLotNumber ?? 1;
  const usedNumbers = replica
    .listRows("lot", "auctionId", auctionId)
    .map(lot => lot.lotNumber);
  return String(usedNumbers.reduce(advanceNextLotNumber, confirmedNumber));
}

export function findLotByNumber(
  auctionId: string,
  lotNumber: string,
): Lot | undefined {
  return getEngine()
    .replica.listRows("lot", "auctionId", auctionId)
    .find(lot => lot.lotNumber === lotNumber);
}

/** Resolves to the new lot's id. */
export function createLot(
  auctionId: string,
  { lotNumber, isProvisional }: LotNumberChoice,
  fields: Partial<ChangePatch<"lot", "create">> = {},
): Promise<string> {
  const fallback = isProvisional
    ? { fallbackLotNumber: advanceNextLotNumber(1, lotNumber) }
    : {};
  const auction = getEngine().replica.findRow("auction", auctionId);
  return getEngine().mutations.createRow(
    "lot",
    { ...fields, auctionId, lotNumber, ...fallback },
    {
      sortKey: getLotSortKey(lotNumber),
      ...(auction && resolveLotDefaults(auction, fields)),
    },
  );
}

export function updateLot(
  lot: Lot,
  patch: ChangePatch<"lot", "update">,
): Promise<void> {
  return getEngine().mutations.updateRow(
    "lot",
    lot.id,
    patch,
    deriveAuthorshipPatch(lot, patch),
  );
}

export function deleteLot(lot: Lot): void {
  const { mutations } = getEngine();
  void mutations.deleteRow("lot", lot.id);
  showUndoToast(`Lot ${lot.lotNumber} deleted`, () =>
    mutations.restoreRow("lot", lot.id),
  );
}
