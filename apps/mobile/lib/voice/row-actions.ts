import { removeRows, restoreRows } from "@lotwright/core/dictation/edit-rows";
import type { LotPatch } from "@lotwright/core/dictation/lot-patch";
import {
  convertToAppendPatch,
  getLotPatchError,
} from "@lotwright/core/dictation/lot-patch";
import type { ReviewedRow } from "@lotwright/core/dictation/review";
import type { DraftRow } from "@lotwright/core/dictation/types";
import type { Lot } from "@lotwright/core/entities/lot";
import { createLot, updateLot } from "@/lib/catalog/lot-actions";
import { getEngine } from "@/lib/session/workspace";
import { showToast, showUndoToast } from "@/lib/toast";

import type { VoiceBatch } from "./voice-batch";

/** How dictated text combines with a lot's existing text. */
export type MergeMode = "append" | "replace";

export type SavedChange = { lotId: string; revert(): Promise<void> };

/** Resolves to null, after showing the reason, if the merged text is invalid. */
export async function saveToLot(
  lot: Lot,
  dictatedPatch: LotPatch,
  mergeMode: MergeMode,
): Promise<SavedChange | null> {
  const patch =
    mergeMode === "append"
      ? convertToAppendPatch(lot, dictatedPatch)
      : dictatedPatch;
  const error = getLotPatchError(patch);
  if (error) {
    showToast({ message: `Lot ${lot.lotNumber}: ${error}`, isError: true });
    return null;
  }

  const previousValues: LotPatch = Object.fromEntries(
    Object.entries(lot).filter(
      ([field]) => field in patch || field === "isApproved",
    ),
  );
  await updateLot(lot, patch);
  return {
    lotId: lot.id,
    revert: () =>
      getEngine().mutations.updateRow("lot", lot.id, previousValues),
  };
}

/** Updates the row's existing lot, or creates one. */
export async function saveRow(
  auctionId: string,
  { row, lot, patch }: ReviewedRow,
  mergeMode: MergeMode,
): Promise<SavedChange | null> {
  if (lot) return saveToLot(lot, patch, mergeMode);
  const isProvisional = row.numberSource === "provisional";
  const lotId = await createLot(
    auctionId,
    { lotNumber: row.lotNumber, isProvisional },
    patch,
  );
  return { lotId, revert: () => getEngine().mutations.deleteRow("lot", lotId) };
}

export async function deleteRows(
  batch: VoiceBatch,
  rows: DraftRow[],
  undoMessage: string,
): Promise<void> {
  const rowIds = rows.map(row => row.id);
  await batch.updateDictation(dictation => removeRows(dictation, rowIds));
  showUndoToast(undoMessage, () =>
    batch.updateDictation(dictation => restoreRows(dictation, rows)),
  );
}
