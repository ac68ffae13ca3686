import { z } from "zod";

const TYPED_AMOUNT =
  /^(?:[A-Z]{0,2}[$€£])?\s*(\d{1,3}(?:,\d{3}){1,2}|\d{0,9})(?:\.(\d{0,2}))?$/;

/** In many regions a phone's decimal keypad has only a comma. Two digits cannot be a thousands group. */
const DECIMAL_COMMA = /^([^,]*),(\d\d)$/;

/** Parses "$1,200", "1200.5" or "12,50" to a decimal string; null if it is invalid. */
export function parseAmount(text: string): string | null {
  const [, integerPart = "", fractionPart = ""] =
    TYPED_AMOUNT.exec(text.trim().replace(DECIMAL_COMMA, "$1.$2")) ?? [];
  if (integerPart === "" && fractionPart === "") return null;
  return `${Number(integerPart.replaceAll(",", ""))}.${fractionPart.padEnd(2, "0")}`;
}

const AMOUNT_MESSAGE = "Enter an amount such as 1,200 or 12.50";

export const amountSchema = z
  .string(AMOUNT_MESSAGE)
  .refine(text => parseAmount(text) !== null, AMOUNT_MESSAGE)
  .overwrite(text => parseAmount(text) ?? text);

const CURRENCY_SYMBOLS = {
  USD: "$",
  CAD: "$",
  AUD: "$",
  NZD: "$",
  EUR: "€",
  GBP: "£",
};

export type Currency = keyof typeof CURRENCY_SYMBOLS;

export const currencySchema = z.enum(
  Object.keys(CURRENCY_SYMBOLS) as Currency[],
);

function groupThousands(amount: string): string {
  return amount.replace(/\B(?=(\d{3})+\.)/g, ",");
}

/** Formats "1200.00" as "$1,200.00", for columns of amounts. */
export function formatExactAmount(amount: string, currency: Currency): string {
  return `${CURRENCY_SYMBOLS[currency]}${groupThousands(amount)}`;
}

function formatDigits(amount: string): string {
  return groupThousands(amount).replace(/\.00$/, "");
}

/** Formats "1200.00" as "$1,200" and "12.50" as "$12.50". */
export function formatAmount(amount: string, currency: Currency): string {
  return `${CURRENCY_SYMBOLS[currency]}${formatDigits(amount)}`;
}

type Estimate = { estimateLow: string | null; estimateHigh: string | null };

export function formatEstimate(
  { estimateLow, estimateHigh }: Estimate,
  currency: Currency,
): string | null {
  if (estimateLow && estimateHigh && estimateLow !== estimateHigh) {
    return `${formatAmount(estimateLow, currency)}–${formatDigits(estimateHigh)}`;
  }
  const amount = estimateLow ?? estimateHigh;
  return amount && formatAmount(amount, currency);
}

export function getEstimateError({
  estimateLow,
  estimateHigh,
}: Partial<Estimate>): string | null {
  return estimateLow &&
    estimateHigh &&
    Number(estimateLow) > Number(estimateHigh)
    ? "The low estimate is above the high estimate"
    : null;
}
