import Papa from "papaparse";

/**
 * Matches a cell that a spreadsheet would evaluate. A leading "+" or "-" is
 * harmless when the cell has no function call, DDE link or sheet reference.
 * Leading apostrophes also match, which makes the escape reversible.
 */
const FORMULA_CELL =
  /^'*(?:\s*[=@]|\s*[+-][\s\S]*[(|!]|\s*[+-](?!\s+[a-z])|[\t\r])/i;

/** Serializes `rows` as RFC 4180 CSV in which no cell is a formula. */
export function formatCsv(rows: readonly (string | number | null)[][]): string {
  return `${Papa.unparse([...rows], { escapeFormulae: FORMULA_CELL })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_CELL.test(cell) ? cell.slice(1) : cell;
}
