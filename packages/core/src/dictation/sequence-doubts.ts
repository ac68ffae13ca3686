import { getLotSortKey } from "../lot-number";
import { createRenumberDoubt } from "./match-lot";
import { updateRow } from "./rows";
import type { Dictation, Doubt } from "./types";

/** A larger step between consecutive lots suggests a misrecognized number. */
const MAX_EXPECTED_STEP = 20;

/** True for pairs such as 13 and 30, or 115 and 150. */
function isTeenTensPair(left: number, right: number): boolean {
  const smaller = Math.min(left, right);
  const teen = smaller % 100;
  return (
    teen >= 13 &&
    teen <= 19 &&
    Math.max(left, right) === smaller - teen + (teen - 10) * 10
  );
}

/** Checks a spoken `lotNumber` against the sequence dictated so far. */
export function findSequenceDoubt(
  { cursor }: Dictation,
  lotNumber: string,
): Doubt | undefined {
  if (cursor.isProvisional) return undefined;
  const actual = getLotSortKey(lotNumber);
  const expected = cursor.nextLotNumber;
  // "Lot seven, two chairs" can be transcribed as "Lot 72 chairs".
  if (
    actual > expected + MAX_EXPECTED_STEP &&
    lotNumber.startsWith(`${expected}`)
  ) {
    const addedPrefix = lotNumber.slice(`${expected}`.length);
    if (/^[1-9]\d*$/.test(addedPrefix))
      return createRenumberDoubt(expected, { addedPrefix });
  }
  return isTeenTensPair(actual, expected)
    ? createRenumberDoubt(expected)
    : undefined;
}

/** Adds a doubt to the middle row of a sequence such as 11, 47, 13. */
export function flagSequenceOutlier(dictation: Dictation): Dictation {
  const [first, middle, last] = dictation.rows.slice(-3);
  if (!first || !middle || !last || middle.doubts.length > 0) return dictation;
  const expected = getLotSortKey(first.lotNumber) + 1;
  const isOutlier =
    getLotSortKey(last.lotNumber) === expected + 1 &&
    Math.abs(getLotSortKey(middle.lotNumber) - expected) > 1;
  return isOutlier
    ? updateRow(dictation, middle.id, {
        doubts: [createRenumberDoubt(expected)],
      })
    : dictation;
}
