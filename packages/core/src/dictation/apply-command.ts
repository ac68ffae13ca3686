import { advanceNextLotNumber, findFreeLotNumber } from "../lot-number";
import { createRenumberDoubt } from "./match-lot";
import { findRow, isPlaceholderRow, joinTexts, listVisibleRows } from "./rows";
import { findSequenceDoubt, flagSequenceOutlier } from "./sequence-doubts";
import type {
  Command,
  Cursor,
  Dictation,
  Doubt,
  DraftRow,
  TextField,
} from "./types";

const MAX_UNDO_STEP_COUNT = 20;
/** Fields that take one phrase, after which text goes to the title again. */
const SINGLE_PHRASE_FIELDS: TextField[] = [
  "dimensions",
  "location",
  "consigner",
];

/** Inserts or replaces `row`, moves the cursor to it, and records an undo step. */
function commitRow(
  dictation: Dictation,
  row: DraftRow,
  cursorPatch: Partial<Cursor> = {},
): Dictation {
  const { cursor, rows, undoSteps } = dictation;
  const previousRow = findRow(dictation, row.id) ?? null;
  const updatedRows = previousRow
    ? rows.map(other => (other === previousRow ? row : other))
    : [...rows, row];
  return {
    ...dictation,
    rows: updatedRows.filter(
      other => other === row || !isPlaceholderRow(other),
    ),
    cursor: { ...cursor, ...cursorPatch, rowId: row.id },
    lastRowId: Math.max(dictation.lastRowId, row.id),
    undoSteps: [
      ...undoSteps,
      { cursor, rowId: row.id, row: previousRow },
    ].slice(-MAX_UNDO_STEP_COUNT),
  };
}

function openRow(dictation: Dictation, row: DraftRow): Dictation {
  return commitRow(dictation, row, {
    lotNumber: row.lotNumber,
    field: row.fields.title ? null : "title",
    nextLotNumber: advanceNextLotNumber(1, row.lotNumber),
    isProvisional: row.numberSource === "provisional",
  });
}

function createNextRow({ cursor, rows, lastRowId }: Dictation): DraftRow {
  return {
    id: lastRowId + 1,
    lotNumber: findFreeLotNumber(
      cursor.nextLotNumber,
      rows.map(row => row.lotNumber),
    ),
    numberSource: cursor.isProvisional ? "provisional" : "sequence",
    previousRowId: cursor.rowId,
    fields: {},
    doubts: [],
    clipIds: [],
  };
}

function createNumberedRow(dictation: Dictation, lotNumber: string): DraftRow {
  return { ...createNextRow(dictation), lotNumber, numberSource: "explicit" };
}

function annotateRow(row: DraftRow, doubt?: Doubt, clipId?: string): DraftRow {
  return {
    ...row,
    doubts: doubt ? [...row.doubts, doubt] : row.doubts,
    clipIds: clipId ? [...new Set([...row.clipIds, clipId])] : row.clipIds,
  };
}

export function undoLastCommand(dictation: Dictation): Dictation {
  const step = dictation.undoSteps.at(-1);
  if (!step) return dictation;
  return {
    ...dictation,
    rows: dictation.rows.flatMap(row =>
      row.id === step.rowId ? (step.row ?? []) : row,
    ),
    cursor: step.cursor,
    undoSteps: dictation.undoSteps.slice(0, -1),
  };
}

function applyLot(
  dictation: Dictation,
  { lotNumber, doubt }: Extract<Command, { type: "lot" }>,
  clipId?: string,
): Dictation {
  const existingRow = listVisibleRows(dictation).find(
    row => row.lotNumber === lotNumber,
  );
  // A doubtful number gets its own row, so that resolving it changes no other.
  if (existingRow && !doubt)
    return openRow(dictation, annotateRow(existingRow, undefined, clipId));

  const row = annotateRow(
    createNumberedRow(dictation, lotNumber),
    doubt ?? findSequenceDoubt(dictation, lotNumber),
    clipId,
  );
  return flagSequenceOutlier(openRow(dictation, row));
}

function applyNext(dictation: Dictation, doubt?: Doubt): Dictation {
  const currentRow = findRow(dictation, dictation.cursor.rowId);
  const nextRow = createNextRow(dictation);
  if (!currentRow || !isPlaceholderRow(currentRow))
    return openRow(dictation, annotateRow(nextRow, doubt));
  if (dictation.lastCommand?.type === "scratch") return dictation;
  // A second "next" either skips a lot or repeats the first.
  return openRow(
    dictation,
    annotateRow(nextRow, createRenumberDoubt(currentRow.lotNumber)),
  );
}

/** Opens a separate row for a second title under the number of `row`. */
function openDuplicateRow(dictation: Dictation, row: DraftRow): Dictation {
  return openRow(
    dictation,
    annotateRow(createNumberedRow(dictation, row.lotNumber), {
      question: `Lot ${row.lotNumber} was said twice. Is this another item?`,
      alternative: { type: "join", commandText: "", targetRowId: row.id },
    }),
  );
}

/** Applies one command. `clipId` names the recording that it came from. */
export function applyCommand(
  dictation: Dictation,
  command: Command,
  clipId?: string,
): Dictation {
  if (command.type === "pause") return dictation;
  if (command.type === "scratch") return undoLastCommand(dictation);
  if (command.type === "lot") return applyLot(dictation, command, clipId);
  if (command.type === "next") return applyNext(dictation, command.doubt);

  const { cursor } = dictation;
  const currentRow = findRow(dictation, cursor.rowId);
  if (!currentRow) {
    // The speech may continue a row that was just confirmed or deleted.
    const doubt = cursor.lotNumber
      ? createRenumberDoubt(cursor.lotNumber)
      : undefined;
    return applyCommand(applyNext(dictation, doubt), command, clipId);
  }

  const row = annotateRow(currentRow, command.doubt, clipId);
  if (command.type === "field")
    return commitRow(dictation, row, { field: command.field });
  if (command.type === "values")
    return commitRow(dictation, {
      ...row,
      fields: { ...row.fields, ...command.values },
    });

  const { field } = cursor;
  if (!field)
    return applyCommand(openDuplicateRow(dictation, row), command, clipId);
  const text = joinTexts([row.fields[field], command.text]);
  return commitRow(
    dictation,
    { ...row, fields: { ...row.fields, [field]: text } },
    { field: SINGLE_PHRASE_FIELDS.includes(field) ? "title" : field },
  );
}
