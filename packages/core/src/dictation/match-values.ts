import { listIntegerMatches, listNumberMatches, SCALE_VALUES } from "./numbers";
import {
  createWordSet,
  getSourceText,
  getWord,
  isClauseBoundary,
  isPhraseBoundary,
  type Match,
  matchPhrase,
  skipWords,
  type Token,
} from "./tokens";
import type { Command, DictatedFields } from "./types";

const QUANTITY_PHRASES = ["quantity", "qty"];
const ESTIMATE_PHRASES = [
  "estimated value",
  "estimate",
  "estimated",
  "estimates",
];
const STARTING_BID_PHRASES = [
  "starting bid",
  "starting bit",
  "starting price",
  "starting at",
  "start bid",
  "start at",
  "starts at",
  "start it at",
  "opening bid",
  "opening at",
  "open at",
  "minimum bid",
];
const VALUE_LEAD_WORDS = createWordSet("is of at about around from between");
const CURRENCY_WORDS = createWordSet("dollar dollars bucks pounds euro euros");

type AmountMatch = Match<number> & {
  /** The value of a final scale word, as in "three hundred". */
  scale?: number;
  isAmbiguous: boolean;
};

function matchAmount(tokens: Token[], index: number): AmountMatch | null {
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

function formatDecimal(value: number): string {
  return value.toFixed(Number.isInteger(value) ? 0 : 2);
}

/** Adds a doubt if the values are ambiguous or run on into other words. */
function createValuesMatch(
  tokens: Token[],
  index: number,
  { value: values, endIndex }: Match<DictatedFields>,
  isAmbiguous = false,
): Match<Command> {
  const doubt =
    isAmbiguous || !isPhraseBoundary(tokens, endIndex)
      ? {
          question: `Heard “${getSourceText(tokens, index, endIndex)}”. Is the figure right?`,
        }
      : undefined;
  return { value: { type: "values", values, doubt }, endIndex };
}

function findValueIndex(
  tokens: Token[],
  index: number,
  phrases: string[],
): number | null {
  const endIndex = matchPhrase(tokens, index, phrases);
  return endIndex === null
    ? null
    : skipWords(tokens, endIndex, VALUE_LEAD_WORDS);
}

export function matchQuantity(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  const valueIndex = findValueIndex(tokens, index, QUANTITY_PHRASES);
  if (valueIndex === null) return null;
  const [number] = listIntegerMatches(tokens, valueIndex);
  if (!number) return null;
  const { value: quantity, endIndex } = number;
  // "Quantity of 78 records" is a title.
  if (
    getWord(tokens, valueIndex - 1) === "of" &&
    !isPhraseBoundary(tokens, endIndex)
  )
    return null;
  return createValuesMatch(tokens, index, { value: { quantity }, endIndex });
}

export function matchStartingBid(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  const valueIndex = findValueIndex(tokens, index, STARTING_BID_PHRASES);
  const amount = valueIndex === null ? null : matchAmount(tokens, valueIndex);
  if (!amount) return null;
  const value = { startingBid: formatDecimal(amount.value) };
  return createValuesMatch(
    tokens,
    index,
    { value, endIndex: amount.endIndex },
    amount.isAmbiguous,
  );
}

/** Returns the scale that `low` omits in "two to three hundred" or "2-300". */
function inferSharedScale(low: AmountMatch, high: AmountMatch): number {
  if (low.scale) return 1;
  const scale = [high.scale ?? 1, 1000, 100].find(candidate => {
    const ratio = high.value / (low.value * candidate);
    return ratio > 1 && ratio <= 5;
  });
  return scale ?? 1;
}

export function matchEstimate(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  const valueIndex = findValueIndex(tokens, index, ESTIMATE_PHRASES);
  const low = valueIndex === null ? null : matchAmount(tokens, valueIndex);
  if (!low) return null;

  const isAdjacent =
    tokens[low.endIndex - 1]?.hasDash ||
    !isClauseBoundary(tokens, low.endIndex);
  const highIndex =
    matchPhrase(tokens, low.endIndex, [
      "to",
      "too",
      "and",
      "or",
      "through",
      "up to",
    ]) ?? (isAdjacent ? low.endIndex : null);
  const high =
    (highIndex === null ? null : matchAmount(tokens, highIndex)) ?? low;

  const scale = inferSharedScale(low, high);
  const lowValue = low.value * scale;
  const value = {
    estimateLow: formatDecimal(Math.min(lowValue, high.value)),
    estimateHigh: formatDecimal(Math.max(lowValue, high.value)),
  };
  const isAmbiguous =
    low.isAmbiguous ||
    high.isAmbiguous ||
    lowValue > high.value ||
    (scale > 1 && scale !== high.scale);
  return createValuesMatch(
    tokens,
    index,
    { value, endIndex: high.endIndex },
    isAmbiguous,
  );
}

/** Matches a keyword that starts a clause but has no parsable value. */
export function matchMissingValue(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  if (!isClauseBoundary(tokens, index)) return null;
  const endIndex = matchPhrase(tokens, index, [
    "lot number",
    "lot",
    "quantity",
    "estimate",
    "starting bid",
    "opening bid",
  ]);
  if (endIndex === null || getWord(tokens, endIndex) === "of") return null;

  const text = getSourceText(tokens, index, endIndex);
  const doubt = {
    question: `No number was heard after “${text}”. Is this right?`,
  };
  const isIncomplete = endIndex === tokens.length;
  return { value: { type: "text", text, doubt, isIncomplete }, endIndex };
}
