import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { removeRows, restoreRows } from "@lotwright/core/dictation/edit-rows";
import { type ReviewedRow, reviewRows } from "@lotwright/core/dictation/review";
import { listVisibleRows } from "@lotwright/core/dictation/rows";
import type { Dictation, DraftRow } from "@lotwright/core/dictation/types";
import { formatCount } from "@lotwright/core/text";
import { requestMergeMode } from "@/components/voice/request-merge-mode";
import { getEngine } from "@/lib/session/workspace";
import { useRows } from "@/lib/sync/hooks";
import { showUndoToast } from "@/lib/toast";
import {
  type MergeMode,
  type SavedChange,
  saveRow,
} from "@/lib/voice/row-actions";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

type SavedRow = SavedChange & { row: DraftRow };

type RowReview = {
  reviewedRows: ReviewedRow[];
  confirmRows(): Promise<void>;
  /** The lots that the last confirmation created or updated. */
  savedLotIds: string[];
  clearSavedLotIds(): void;
};

/** Reviews `dictation` again, since speech and sync continue while a prompt is open. */
async function saveSelectedRows(
  auctionId: string,
  dictation: Dictation,
  rowIds: number[],
  mergeMode: MergeMode,
): Promise<SavedRow[]> {
  const { replica } = getEngine();
  const selectedRows = reviewRows(
    listVisibleRows(dictation),
    replica.listRows("lot", "auctionId", auctionId),
    replica.listRows("consigner", "auctionId", auctionId),
  ).filter(({ row, isSelected }) => isSelected && rowIds.includes(row.id));

  const results = await Promise.all(
    selectedRows.map(async reviewedRow => {
      const change = await saveRow(auctionId, reviewedRow, mergeMode);
      return change && { ...change, row: reviewedRow.row };
    }),
  );
  return results.filter(result => result !== null);
}

export function useRowReview(auctionId: string, batch: VoiceBatch): RowReview {
  const dictation = useStore(batch.store, state => state.dictation);
  const lots = useRows("lot", "auctionId", auctionId);
  const consigners = useRows("consigner", "auctionId", auctionId);
  const [savedLotIds, setSavedLotIds] = useState<string[]>([]);
  const reviewedRows = useMemo(
    () => reviewRows(listVisibleRows(dictation), lots, consigners),
    [dictation, lots, consigners],
  );

  async function undoConfirmation(savedRows: SavedRow[]): Promise<void> {
    setSavedLotIds([]);
    await batch.updateDictation(current =>
      restoreRows(
        current,
        savedRows.map(({ row }) => row),
      ),
    );
    await Promise.all(savedRows.map(savedRow => savedRow.revert()));
  }

  async function confirmRows(): Promise<void> {
    const selectedRows = reviewedRows.filter(row => row.isSelected);
    const mergeMode = await requestMergeMode(selectedRows);
    if (!mergeMode) return;

    const rowIds = selectedRows.map(({ row }) => row.id);
    await batch.updateDictation(async current => {
      const savedRows = await saveSelectedRows(
        auctionId,
        current,
        rowIds,
        mergeMode,
      );
      if (savedRows.length === 0) return current;
      setSavedLotIds(savedRows.map(({ lotId }) => lotId));
      showUndoToast(`${formatCount(savedRows.length, "lot")} saved`, () =>
        undoConfirmation(savedRows),
      );
      return removeRows(
        current,
        savedRows.map(({ row }) => row.id),
      );
    });
  }

  return {
    reviewedRows,
    confirmRows,
    savedLotIds,
    clearSavedLotIds: () => setSavedLotIds([]),
  };
}
