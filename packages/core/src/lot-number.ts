import { z } from "zod";

const MAX_LOT_NUMBER_LENGTH = 10;
const NON_NUMERIC_SORT_KEY = 10 ** MAX_LOT_NUMBER_LENGTH;

/** Larger numbers are treated as inventory codes and do not advance the sequence. */
export const MAX_SEQUENTIAL_LOT_NUMBER = 999_999;

export function normalizeLotNumber(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/^0+(?=\d)/, "");
}

// The character set keeps `<lot>_<position>.jpg` safe and unambiguous.
export const lotNumberSchema = z
  .string("Enter a lot number")
  .overwrite(normalizeLotNumber)
  .min(1, "Enter a lot number")
  .max(
    MAX_LOT_NUMBER_LENGTH,
    `A lot number can have up to ${MAX_LOT_NUMBER_LENGTH} characters`,
  )
  .regex(
    /^[A-Z0-9]+([.-][A-Z0-9]+)*$/,
    "Use digits and letters, such as 12 or 12A",
  );

/** Returns the leading integer; numbers without one sort last. */
export function getLotSortKey(lotNumber: string): number {
  const leadingInteger = Number.parseInt(lotNumber, 10);
  return Number.isNaN(leadingInteger) ? NON_NUMERIC_SORT_KEY : leadingInteger;
}

const naturalCollator = new Intl.Collator("en", { numeric: true });

/** Compares runs of digits by value: "a2" before "a10". */
export function compareNaturally(left: string, right: string): number {
  return naturalCollator.compare(left, right);
}

/** Orders naturally: 2, 10, 12A, 12B, 13. */
export function compareLotNumbers(left: string, right: string): number {
  return (
    getLotSortKey(left) - getLotSortKey(right) || compareNaturally(left, right)
  );
}

/** Returns the value of `nextLotNumber` after `usedLotNumber` is taken. */
export function advanceNextLotNumber(
  nextLotNumber: number,
  usedLotNumber: string,
): number {
  const usedInteger = getLotSortKey(usedLotNumber);
  return usedInteger < MAX_SEQUENTIAL_LOT_NUMBER
    ? Math.max(nextLotNumber, usedInteger + 1)
    : nextLotNumber;
}

/** Returns the first integer from `start` that no used number begins with. */
export function findFreeLotNumber(
  start: number,
  usedLotNumbers: readonly string[],
): string {
  const usedIntegers = new Set(usedLotNumbers.map(getLotSortKey));
  let candidate = start;
  while (usedIntegers.has(candidate)) candidate += 1;
  return String(candidate);
}
