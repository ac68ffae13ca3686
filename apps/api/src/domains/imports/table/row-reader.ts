import { decodeHTMLStrict } from "entities";
import type { z } from "zod";

import type { ImportProblem } from "@lotwright/core/contract/imports";
import { unescapeFormula } from "@lotwright/core/csv";
import { lotFieldsSchema } from "@lotwright/core/entities/lot";
import {
  IMPORT_FIELD_LABELS,
  type ImportField,
} from "@lotwright/core/imports/fields";
import { lotNumberSchema } from "@lotwright/core/lot-number";
import { AMOUNT_FIELDS, CATALOG_FORMATS } from "@lotwright/core/platforms";
import { sanitizeText } from "@lotwright/core/text";

import { hasDecimalComma, parseNumberCell } from "./numbers";
import type { TableRow } from "./read-rows";
import type { ImportTable } from "./table";

const MAX_QUOTED_LENGTH = 40;
const MONEY_FIELDS: (ImportField | null | undefined)[] = [
  ...AMOUNT_FIELDS,
  "hammerPrice",
];
const SUMMARY_LABEL = /^(sum|(sub|grand )?totals?):?$/i;
const LINE_BREAK_TAG = /<br\s*\/?>|<\/(?:p|div|li)>/gi;
const FORMATTING_TAG =
  /<\/?(?:p|div|span|b|i|u|em|strong|ul|ol|li|a|font)(?:\s[^<>]*)?>/gi;

/** Rejects one row. `message` is user-facing. */
export class RowError extends Error {}

function convertHtmlToText(markup: string): string {
  return decodeHTMLStrict(
    markup.replace(LINE_BREAK_TAG, "\n").replace(FORMATTING_TAG, ""),
  );
}

/** Parses `value` with `schema`, and throws the first issue as a RowError. */
export function validateValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new RowError(result.error.issues[0]?.message);
  return result.data;
}

/** Reads one row's cells by field. An empty or unmapped cell is undefined. */
export class RowReader {
  constructor(
    private readonly table: ImportTable,
    private readonly row: TableRow,
    private readonly usesDecimalComma: boolean,
  ) {}

  get rowNumber(): number {
    return this.row.rowNumber;
  }

  listCells(field: ImportField): string[] {
    return this.row.cells
      .filter((_cell, index) => this.table.mapping[index] === field)
      .map(cell => unescapeFormula(sanitizeText(cell)));
  }

  /** Reads a trimmed value, without the `="007"` wrapper that preserves zeros in Excel. */
  readValue(field: ImportField): string | undefined {
    return (
      this.listCells(field)[0]
        ?.trim()
        .replace(/^="(\w*)"$/, "$1") || undefined
    );
  }

  readText(field: ImportField): string | undefined {
    const { formatName } = this.table;
    const [cell = ""] = this.listCells(field);
    if (formatName === "standard") return cell || undefined;
    const text = CATALOG_FORMATS[formatName].hasHtmlText
      ? convertHtmlToText(cell)
      : cell;
    return text.replace(/\r+\n?/g, "\n").trim() || undefined;
  }

  readLotNumber(): string {
    const value = this.readValue("lotNumber");
    if (!value) throw new RowError("There is no lot number");
    if (SUMMARY_LABEL.test(value))
      throw new RowError("This row is a total, not a lot");
    const { data } = lotNumberSchema.safeParse(value);
    if (!data)
      throw this.createError(
        "lotNumber",
        "is not up to 10 digits and letters, such as 12A",
      );
    return data;
  }

  readAmount(
    field: ImportField,
    expectedKind = "an amount",
  ): string | undefined {
    const value = this.readValue(field);
    if (!value) return undefined;
    const result = parseNumberCell(value, this.usesDecimalComma);
    if ("amount" in result) return result.amount;
    throw this.createError(
      field,
      result.error === "ambiguous"
        ? "could be thousands or decimals. Write it as 1200 or 1.20."
        : `is not ${expectedKind}`,
    );
  }

  readQuantity(field: ImportField): number | undefined {
    const amount = this.readAmount(field, "a whole number");
    return amount
      ? validateValue(lotFieldsSchema.shape.quantity, Number(amount))
      : undefined;
  }

  createError(field: ImportField, reason: string): RowError {
    const value = sanitizeText(
      this.readValue(field)?.slice(0, MAX_QUOTED_LENGTH) ?? "",
    );
    return new RowError(`${IMPORT_FIELD_LABELS[field]} “${value}” ${reason}`);
  }
}

/** Calls `visitRow` for each row, and returns the RowErrors as problems. */
export function visitRows(
  table: ImportTable,
  visitRow: (row: RowReader) => void,
): ImportProblem[] {
  const usesDecimalComma = table.rows.some(({ cells }) =>
    cells.some(
      (cell, index) =>
        MONEY_FIELDS.includes(table.mapping[index]) && hasDecimalComma(cell),
    ),
  );
  const problems: ImportProblem[] = [];
  for (const row of table.rows) {
    try {
      if (row.cells.slice(table.headers.length).some(cell => cell.trim()))
        throw new RowError(
          "There are more cells than columns. Put quotes around text that contains a separator.",
        );
      visitRow(new RowReader(table, row, usesDecimalComma));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ rowNumber: row.rowNumber, message: error.message });
    }
  }
  return problems;
}
