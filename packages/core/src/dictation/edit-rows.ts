import { advanceNextLotNumber } from "../lot-number";
import { findRow, getAlternativeTitle, joinTexts, updateRow } from "./rows";
import {
  type DictatedFields,
  type Dictation,
  type DraftRow,
  TEXT_FIELDS,
} from "./types";

/** Prevents a later "scratch that" from reverting a manual edit. */
function clearUndoSteps(dictation: Dictation): Dictation {
  return { ...dictation, undoSteps: [], lastCommand: null };
}

/** Renumbers the run of rows after `rowId` that were numbered by "next". */
function renumberFollowingRows(dictation: Dictation, rowId: number): Dictation {
  const rows = [...dictation.rows];
  let { cursor } = dictation;
  for (
    let index = rows.findIndex(row => row.id === rowId);
    index < rows.length;
    index += 1
  ) {
    const row = rows[index];
    if (!row) break;
    const nextLotNumber = advanceNextLotNumber(1, row.lotNumber);
    const isProvisional = row.numberSource === "provisional";
    if (row.id === cursor.rowId)
      cursor = {
        ...cursor,
        lotNumber: row.lotNumber,
        nextLotNumber,
        isProvisional,
      };

    const followingRow = rows[index + 1];
    if (
      !followingRow ||
      followingRow.numberSource === "explicit" ||
      followingRow.previousRowId !== row.id
    )
      break;
    rows[index + 1] = {
      ...followingRow,
      lotNumber: `${nextLotNumber}`,
      numberSource: isProvisional ? "provisional" : "sequence",
    };
  }
  return { ...dictation, rows, cursor };
}

export function editRow(
  dictation: Dictation,
  rowId: number,
  patch: Pick<DraftRow, "lotNumber" | "fields" | "doubts">,
): Dictation {
  const edited = clearUndoSteps(updateRow(dictation, rowId, patch));
  if (findRow(dictation, rowId)?.lotNumber === patch.lotNumber) return edited;
  return renumberFollowingRows(
    updateRow(edited, rowId, { numberSource: "explicit" }),
    rowId,
  );
}

/** Removes rows. The remaining rows keep their numbers. */
export function removeRows(dictation: Dictation, rowIds: number[]): Dictation {
  const rows = dictation.rows.filter(row => !rowIds.includes(row.id));
  return clearUndoSteps({ ...dictation, rows });
}

export function restoreRows(
  dictation: Dictation,
  removedRows: DraftRow[],
): Dictation {
  const rows = [...dictation.rows, ...removedRows].sort(
    (left, right) => left.id - right.id,
  );
  return clearUndoSteps({ ...dictation, rows });
}

/** Concatenates text fields. For other fields, `later` takes precedence. */
function mergeFields(
  earlier: DictatedFields,
  later: DictatedFields,
): DictatedFields {
  const merged = { ...earlier, ...later };
  for (const field of TEXT_FIELDS) {
    if (field in merged)
      merged[field] = joinTexts([earlier[field], later[field]]);
  }
  return merged;
}

/** Merges a row into `targetRowId`, which defaults to the preceding row. */
export function joinRow(
  dictation: Dictation,
  rowId: number,
  targetRowId?: number,
): Dictation {
  const { rows, cursor } = dictation;
  const index = rows.findIndex(row => row.id === rowId);
  const row = rows[index];
  const target = targetRowId
    ? findRow(dictation, targetRowId)
    : rows[index - 1];
  if (!row || !target) return dictation;

  const relinked = {
    ...dictation,
    rows: rows.map(other =>
      other.previousRowId === rowId
        ? { ...other, previousRowId: target.id }
        : other,
    ),
    cursor: cursor.rowId === rowId ? { ...cursor, rowId: target.id } : cursor,
  };
  const joined = updateRow(removeRows(relinked, [rowId]), target.id, {
    fields: mergeFields(target.fields, row.fields),
    clipIds: [...new Set([...target.clipIds, ...row.clipIds])],
  });
  return renumberFollowingRows(joined, target.id);
}

/** Resolves the row's first doubt with its current or its alternative reading. */
export function resolveDoubt(
  dictation: Dictation,
  rowId: number,
  reading: "current" | "alternative",
): Dictation {
  const row = findRow(dictation, rowId);
  if (!row) return dictation;
  const { lotNumber } = row;
  const [doubt, ...doubts] = row.doubts;
  const alternative = reading === "alternative" && doubt?.alternative;
  if (!alternative)
    return editRow(dictation, rowId, { lotNumber, fields: row.fields, doubts });

  const fields = {
    ...row.fields,
    title: getAlternativeTitle(row, alternative),
  };
  if (alternative.type === "renumber")
    return editRow(dictation, rowId, {
      lotNumber: alternative.lotNumber,
      fields,
      doubts,
    });
  return joinRow(
    editRow(dictation, rowId, { lotNumber, fields, doubts }),
    rowId,
    alternative.targetRowId,
  );
}

/** Merges a dictation about one lot. Doubtful row breaks revert to text. */
export function mergeAllRows({ rows }: Dictation): DictatedFields {
  return rows
    .map(row => {
      const alternative = row.doubts[0]?.alternative;
      return alternative?.type === "join"
        ? { ...row.fields, title: getAlternativeTitle(row, alternative) }
        : row.fields;
    })
    .reduce(mergeFields, {});
}
