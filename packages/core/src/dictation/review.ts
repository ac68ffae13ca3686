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

function hasNumberingDoubt(row: DraftRow): boolean {
  return row.doubts.some(
    doubt => doubt.alternative || "affectsNumbering" in doubt,
  );
}

/** `doubtfulRow` is the doubtful row from which this one's number is counted. */
function findQuestion(
  row: DraftRow,
  lot?: Lot,
  doubtfulRow?: DraftRow,
): string | undefined {
  const [doubt] = row.doubts;
  if (doubt) return formatQuestion(row, doubt);
  if (doubtfulRow)
    return `Counted from lot ${doubtfulRow.lotNumber}. Is that one right?`;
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
  const doubtfulRowsById = new Map<number | null, DraftRow | undefined>();

  return rows.map(row => {
    const lot = lotsByNumber.get(row.lotNumber);
    const { patch, error: fieldError } = buildLotPatch(row.fields, consigners);
    const error = usedNumbers.has(row.lotNumber)
      ? `Lot ${row.lotNumber} is already in this list`
      : fieldError;
    usedNumbers.add(row.lotNumber);

    const doubtfulRow =
      row.numberSource === "explicit"
        ? undefined
        : doubtfulRowsById.get(row.previousRowId);
    doubtfulRowsById.set(row.id, hasNumberingDoubt(row) ? row : doubtfulRow);

    const question = findQuestion(row, lot, doubtfulRow);
    const hasContent = lot ? Object.keys(patch).length > 0 : !!patch.title;
    const isComplete = !question && hasContent;
    const isSelected = !error && (row.isSelected ?? isComplete);
    return { row, lot, patch, question, error, isSelected };
  });
}
