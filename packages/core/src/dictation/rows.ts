import { MAX_TITLE_LENGTH } from "../entities/lot";
import { findFreeLotNumber } from "../lot-number";
import { truncateAtWord } from "../text";
import type {
  Alternative,
  DictatedFields,
  Dictation,
  Doubt,
  DraftRow,
} from "./types";

const QUESTION_TITLE_LENGTH = 30;

export function joinTexts(
  texts: (string | undefined)[],
  separator = " ",
): string {
  return texts.filter(Boolean).join(separator);
}

/** True for the row that "next" opens, until something is said about it. */
export function isPlaceholderRow(row: DraftRow): boolean {
  return (
    row.numberSource !== "explicit" && Object.keys(row.fields).length === 0
  );
}

export function listVisibleRows({ rows }: Dictation): DraftRow[] {
  return rows.filter(row => !isPlaceholderRow(row));
}

export function findRow(
  { rows }: Dictation,
  rowId: number | null,
): DraftRow | undefined {
  return rows.find(row => row.id === rowId);
}

export function updateRow(
  dictation: Dictation,
  rowId: number,
  patch: Partial<DraftRow>,
): Dictation {
  const rows = dictation.rows.map(row =>
    row.id === rowId ? { ...row, ...patch } : row,
  );
  return { ...dictation, rows };
}

/** Returns the number of the next row that is not given one explicitly. */
export function getUpcomingLotNumber(dictation: Dictation): string {
  const { cursor, rows } = dictation;
  const currentRow = findRow(dictation, cursor.rowId);
  return currentRow && isPlaceholderRow(currentRow)
    ? currentRow.lotNumber
    : findFreeLotNumber(
        cursor.nextLotNumber,
        rows.map(row => row.lotNumber),
      );
}

/** Truncates a long title at a clause or word, and moves its full text to the description. */
export function fitTitle(fields: DictatedFields): DictatedFields {
  const { title = "", description } = fields;
  if (title.length <= MAX_TITLE_LENGTH) return fields;
  const clauses = /^(.+)[,.;:!?] /.exec(title.slice(0, MAX_TITLE_LENGTH + 2));
  return {
    ...fields,
    title: clauses?.[1] ?? truncateAtWord(title, MAX_TITLE_LENGTH),
    description: joinTexts([title, description], ". "),
  };
}

export function getAlternativeTitle(
  { fields: { title = "" } }: DraftRow,
  alternative: Alternative,
): string {
  if (alternative.type === "join")
    return joinTexts([alternative.commandText, title]);
  const { addedPrefix, removedPrefix = "" } = alternative;
  const remainder = title.startsWith(removedPrefix)
    ? title.slice(removedPrefix.length)
    : title;
  return joinTexts([addedPrefix, remainder.trim()]);
}

export function formatQuestion(row: DraftRow, doubt: Doubt): string {
  if (doubt.question !== undefined) return doubt.question;
  const { alternative } = doubt;
  if (alternative.type === "join")
    return `Heard “${alternative.commandText}”. Does lot ${row.lotNumber} start here?`;

  const title = truncateAtWord(
    getAlternativeTitle(row, alternative),
    QUESTION_TITLE_LENGTH,
  );
  const titleClause = alternative.addedPrefix ? ` with ${title}` : "";
  return `Lot ${row.lotNumber}, or lot ${alternative.lotNumber}${titleClause}?`;
}
