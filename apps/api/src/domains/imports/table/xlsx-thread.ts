import { readSheet } from "read-excel-file/node";

/** Excel displays 15 significant digits; further ones are floating-point noise. */
const SIGNIFICANT_DIGITS = 15;

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString();
  if (typeof value === "number")
    return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return String(value ?? "");
}

/** Reads the first sheet of an XLSX workbook as text. */
export default async function readWorkbook(
  bytes: Uint8Array,
): Promise<string[][]> {
  const rows = await readSheet(Buffer.from(bytes));
  return rows.map(row => row.map(formatCell));
}
