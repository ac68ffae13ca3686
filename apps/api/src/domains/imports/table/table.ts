import type { ImportRequest } from "@lotwright/core/contract/imports";
import { createApiError } from "@lotwright/core/errors";
import {
  type ColumnMapping,
  MAX_IMPORT_ROWS,
} from "@lotwright/core/imports/fields";
import { CATALOG_FORMATS, type FormatName } from "@lotwright/core/platforms";
import { formatCount } from "@lotwright/core/text";
import { createThreadTask } from "@/api/threads/thread-task";

import {
  countKnownHeaders,
  HEADER_SEARCH_ROW_COUNT,
  matchHeaders,
} from "./headers";
import type { TableRow } from "./read-rows";
import type { RowsRequest, RowsResult } from "./rows-thread";

const MAX_COLUMN_COUNT = 300;

const readFileRows = createThreadTask<RowsRequest, RowsResult>(
  new URL("./rows-thread.ts", import.meta.url),
  1,
);

export type ImportTable = {
  formatName: FormatName;
  /** One per column; empty strings if the file has no header row. */
  headers: string[];
  mapping: ColumnMapping;
  rows: TableRow[];
  sheetNames: string[];
};

/** Returns -1 if the file has no header row. */
function findHeaderIndex(rows: TableRow[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => {
    const knownCount = countKnownHeaders(cells);
    // A data row such as "1,SOLD" can contain one header word.
    return knownCount === 1 && cells.some(cell => /^\s*\d/.test(cell))
      ? 0
      : knownCount;
  });
  return scores.indexOf(Math.max(1, ...scores));
}

function assertWithinLimit(count: number, limit: number, noun: string): void {
  if (count > limit)
    throw createApiError(
      "PAYLOAD_TOO_LARGE",
      `This file is over the limit of ${formatCount(limit, noun)}`,
    );
}

export async function readTable(
  bytes: Buffer,
  {
    platform,
    type,
    encoding,
    columns,
  }: Pick<ImportRequest, "platform" | "type" | "encoding" | "columns">,
): Promise<ImportTable> {
  const result = await readFileRows({ bytes, encoding });
  if ("problem" in result) throw createApiError("BAD_REQUEST", result.problem);
  const { rows: allRows, sheetNames } = result;
  const headerIndex = findHeaderIndex(allRows);
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0)
    throw createApiError("BAD_REQUEST", "This file has no rows to import");
  assertWithinLimit(rows.length, MAX_IMPORT_ROWS, "row");

  const headers =
    allRows[headerIndex]?.cells.map(cell => cell.trim()) ??
    Array<string>(Math.max(...rows.map(row => row.cells.length))).fill("");
  assertWithinLimit(headers.length, MAX_COLUMN_COUNT, "column");

  // A Standard CSV must not be read with a platform's pricing or HTML rules.
  const isStandard = Object.values(CATALOG_FORMATS.standard.lotColumns).every(
    header => headers.some(cell => cell.toLowerCase() === header.toLowerCase()),
  );
  return {
    formatName: isStandard ? "standard" : platform,
    headers,
    mapping: columns
      ? headers.map((_header, index) => columns[index] ?? null)
      : matchHeaders(headers, type),
    rows,
    sheetNames,
  };
}
