import { parseAmount } from "@lotwright/core/money";

const CURRENCY =
  /^(?:[A-Z]{0,2}[$€£]|USD|CAD|AUD|NZD|EUR|GBP)|(?:[$€£]|USD|CAD|AUD|NZD|EUR|GBP)$/g;
const GROUP_SEPARATOR = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;
const DECIMAL_COMMA_NUMBER =
  /^(?:\d+|\d{1,3}(?:\.\d{3})+),\d{1,2}$|^\d{1,3}(?:\.\d{3}){2}$/;
const SINGLE_GROUP_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

function extractDigits(cell: string): string {
  return cell.trim().replace(CURRENCY, "").trim().replace(GROUP_SEPARATOR, "");
}

export function hasDecimalComma(cell: string): boolean {
  return DECIMAL_COMMA_NUMBER.test(extractDigits(cell));
}

type ParsedNumber = { amount: string } | { error: "ambiguous" | "invalid" };

/**
 * Parses either decimal convention to a decimal string. "1.200" and "1,200" are
 * read as thousands only if `usesDecimalComma` makes that separator a grouping.
 */
export function parseNumberCell(
  cell: string,
  usesDecimalComma: boolean,
): ParsedNumber {
  let digits = extractDigits(cell);
  const separator = SINGLE_GROUP_NUMBER.exec(digits)?.[1];
  if (separator === (usesDecimalComma ? "," : "."))
    return { error: "ambiguous" };

  if (separator) digits = digits.replace(separator, "");
  else if (DECIMAL_COMMA_NUMBER.test(digits))
    digits = digits.replaceAll(".", "").replace(",", ".");

  const amount = parseAmount(digits.replace(/(\.\d\d)0+$/, "$1"));
  return amount ? { amount } : { error: "invalid" };
}
