import type { Consigner } from "../entities/consigner";
import type { Lot } from "../entities/lot";
import { buildLotPatch, type LotPatch } from "./lot-patch";
import { formatQuestion } from "./rows";
import type { DraftRow } from "./types";

export type ReviewedRow = {
  row: DraftRow;
  /** The existing lot that the row updates. */
  lot?: Lot;
  patch: LotPatch;
  /** Deselects the row by default. */
  question?: string;
  /** Prevents the row from being confirmed. */
  error?: string;
  isSelected: boolean;
};

function findQuestion(row: DraftRow, lot?: Lot): string | undefined {
  const [doubt] = row.doubts;
  if (doubt) return formatQuestion(row, doubt);
  return lot && row.numberSource === "provisional"
    ? `Lot ${lot.lotNumber} was added since you spoke. Is it the same item?`
    : undefined;
}

/** Works out what confirming each row would do to the auction's `lots`. */
export function reviewRows(
  rows: DraftRow[],
  lots: readonly Lot[],
  consigners: readonly Consigner[],
): ReviewedRow[] {
  const lotsByNumber = new Map(lots.map(lot => [lot.lotNumber, lot]));
  const usedNumbers = new Set<string>();

  return rows.map(row => {
    const lot = lotsByNumber.get(row.lotNumber);
    const { patch, error: fieldError } = buildLotPatch(row.fields, consigners);
    const error = usedNumbers.has(row.lotNumber)
      ? `Lot ${row.lotNumber} is already in this list`
      : fieldError;
    usedNumbers.add(row.lotNumber);

    const question = findQuestion(row, lot);
    const isComplete = !question && Object.keys(patch).length > 0;
    const isSelected = !error && (row.isSelected ?? isComplete);
    return { row, lot, patch, question, error, isSelected };
  });
}
