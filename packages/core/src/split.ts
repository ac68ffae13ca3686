import { lotNumberSchema } from "./lot-number";

export const MIN_SPLIT_PARTS = 2;
export const MAX_SPLIT_PARTS = 20;
export const SPLIT_NUMBERS_MESSAGE =
  "This lot number has no room for that many letters. Give the lot another number first.";

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
/** Z is followed by ZA, because AA would sort before B. */
const SUFFIXES = [...LETTERS, ...LETTERS.map(letter => `Z${letter}`)];
const SUFFIXED_NUMBER = /^(.*\d)(Z?[A-Z])$/;

/**
 * Returns the number of each part, or null if there are too few valid ones.
 * A lot that already has a suffix keeps its number as the first part.
 */
export function getSplitLotNumbers(
  lotNumber: string,
  partCount: number,
  usedLotNumbers: readonly string[],
): string[] | null {
  const [, baseNumber = lotNumber, ownSuffix = ""] =
    SUFFIXED_NUMBER.exec(lotNumber) ?? [];
  const usedNumbers = new Set(usedLotNumbers);
  const freeNumbers = SUFFIXES.slice(SUFFIXES.indexOf(ownSuffix) + 1)
    .map(suffix => baseNumber + suffix)
    .filter(
      candidate =>
        !usedNumbers.has(candidate) &&
        lotNumberSchema.safeParse(candidate).success,
    );
  const partNumbers = ownSuffix ? [lotNumber, ...freeNumbers] : freeNumbers;
  return partNumbers.length >= partCount
    ? partNumbers.slice(0, partCount)
    : null;
}
