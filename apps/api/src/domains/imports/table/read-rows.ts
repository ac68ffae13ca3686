import Papa from "papaparse";

import { createApiError } from "@lotwright/core/errors";
import {
  ENCODING_LABELS,
  type Encoding,
  MAX_IMPORT_ROWS,
} from "@lotwright/core/imports/fields";

import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT } from "./headers";
import { readWorkbook } from "./read-workbook";

/** `rowNumber` is one-based, as a spreadsheet shows it. */
export type TableRow = { rowNumber: number; cells: string[] };

export type FileContent = {
  rows: TableRow[];
  /** A workbook's non-empty sheets; `rows` are those of the first. Empty for a text file. */
  sheetNames: string[];
};

const DELIMITERS = [",", ";", "\t", "|"];
const DIALECT_SAMPLE_LENGTH = 64_000;
const ZIP_SIGNATURE = "504b0304";
const LEGACY_EXCEL_SIGNATURE = "d0cf11e0";

function hasContent({ cells }: TableRow): boolean {
  return cells.some(cell => cell.trim() !== "");
}

function decodeText(bytes: Buffer, encoding: Encoding): string {
  const decodingError = createApiError(
    "BAD_REQUEST",
    `This file is not valid ${ENCODING_LABELS[encoding]} text. Choose the encoding that it was saved in.`,
  );
  let text: string;
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which loses € and curly quotes.
    const decoder = new TextDecoder(encoding, { fatal: true });
    text = decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw decodingError;
  }
  if (text.includes("\0")) throw decodingError;
  return text;
}

/** Prefers the delimiter that yields known headers, since title rows mislead Papa's detection. */
function detectDialect(text: string): {
  delimiter: string;
  newline: "\r" | "\n";
} {
  const options = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
  const { meta } = Papa.parse(text, {
    ...options,
    delimitersToGuess: DELIMITERS,
  });
  const scores = DELIMITERS.map(delimiter =>
    Math.max(
      0,
      ...Papa.parse<string[]>(text, { ...options, delimiter }).data.map(
        countKnownHeaders,
      ),
    ),
  );
  const bestIndex = scores.indexOf(Math.max(2, ...scores));
  return {
    delimiter: DELIMITERS[bestIndex] ?? meta.delimiter,
    // Splitting at LF also reads a file that mixes LF and CRLF.
    newline: meta.linebreak === "\r" ? "\r" : "\n",
  };
}

function parseDelimitedText(text: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    ...detectDialect(text.slice(0, DIALECT_SAMPLE_LENGTH)),
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0)
        throw createApiError(
          "BAD_REQUEST",
          `Row ${rowNumber} has a quotation mark that is not closed or not doubled`,
        );
      const cells = data.map((cell, index) =>
        index === data.length - 1 ? cell.replace(/\r+$/, "") : cell,
      );
      const row = { rowNumber, cells };
      if (hasContent(row)) rows.push(row);
      if (rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT)
        parser.abort();
    },
  });
  return rows;
}

/** Reads the non-empty rows of an XLSX or delimited file. Text parsing stops past the row limit. */
export async function readRows(
  bytes: Buffer,
  encoding: Encoding = "utf-8",
): Promise<FileContent> {
  const signature = bytes.toString("hex", 0, 4);
  if (signature !== ZIP_SIGNATURE && signature !== LEGACY_EXCEL_SIGNATURE)
    return {
      rows: parseDelimitedText(decodeText(bytes, encoding)),
      sheetNames: [],
    };

  const sheets = await readWorkbook(bytes).catch(() => {
    throw createApiError(
      "BAD_REQUEST",
      "This workbook cannot be read. Save it as XLSX or CSV, without a password.",
    );
  });
  const rows = (sheets[0]?.rows ?? [])
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(hasContent);
  return { rows, sheetNames: sheets.map(sheet => sheet.name) };
}
