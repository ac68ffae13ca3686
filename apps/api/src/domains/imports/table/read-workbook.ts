import readXlsxFile from "read-excel-file/node";

type Worksheet = { name: string; rows: string[][] };

/** Excel displays 15 significant digits; further ones are floating-point noise. */
const SIGNIFICANT_DIGITS = 15;

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString();
  if (typeof value === "number")
    return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return String(value ?? "");
}

/** Reads the non-empty sheets of an XLSX workbook as text. */
export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  const sheets = await readXlsxFile(Buffer.from(bytes));
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(formatCell)),
    }));
}
