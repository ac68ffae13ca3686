import { listIntegerMatches, listNumberMatches, SCALE_VALUES } from "./numbers";
import {
  createWordSet,
  getWord,
  type Match,
  matchPhrase,
  skipWords,
  type Token,
} from "./tokens";

const CURRENCY_WORDS = createWordSet("dollar dollars bucks pounds euro euros");

type AmountMatch = Match<number> & {
  /** The value of a final scale word, as in "three hundred". */
  scale?: number;
  isAmbiguous: boolean;
};

export function matchAmount(
  tokens: Token[],
  index: number,
): AmountMatch | null {
  const word = getWord(tokens, index);
  if (/^\d+(\.\d)?k$/.test(word)) {
    const value = Number.parseFloat(word) * 1000;
    return { value, endIndex: index + 1, scale: 1000, isAmbiguous: false };
  }
  const [number] = listNumberMatches(tokens, index);
  if (!number) return null;

  const endIndex = skipWords(tokens, number.endIndex, CURRENCY_WORDS);
  const [cents] = listIntegerMatches(
    tokens,
    matchPhrase(tokens, endIndex, ["and"]) ?? endIndex,
  );
  if (cents && getWord(tokens, cents.endIndex) === "cents") {
    const value = number.value + cents.value / 100;
    return { value, endIndex: cents.endIndex + 1, isAmbiguous: false };
  }
  if (getWord(tokens, endIndex) === "cents")
    return {
      value: number.value / 100,
      endIndex: endIndex + 1,
      isAmbiguous: false,
    };
  return {
    value: number.value,
    endIndex,
    scale: SCALE_VALUES.get(getWord(tokens, number.endIndex - 1)),
    // "Twelve fifty" is 1,250 or 12.50.
    isAmbiguous: !number.isCardinal && number.value >= 1000,
  };
}

export function formatDecimal(value: number): string {
  return value.toFixed(Number.isInteger(value) ? 0 : 2);
}

/** Returns the scale that `low` omits in "two to three hundred" or "2-300". */
export function inferSharedScale(low: AmountMatch, high: AmountMatch): number {
  if (low.scale) return 1;
  const scale = [high.scale ?? 1, 1000, 100].find(candidate => {
    const ratio = high.value / (low.value * candidate);
    return ratio > 1 && ratio <= 5;
  });
  return scale ?? 1;
}
