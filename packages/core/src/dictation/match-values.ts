import { formatDecimal, inferSharedScale, matchAmount } from "./amounts";
import { listIntegerMatches } from "./numbers";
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
  "valued at",
  "est",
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
  "min bid",
  "opens at",
  "open it at",
  "start bidding",
  "start the bidding",
  "open bidding",
  "open the bidding",
];
const PRICE_FIELDS = [
  "startingBid",
  "reserve",
  "estimateLow",
  "estimateHigh",
] as const;
/** Labels that also occur in titles, so they count only at the start of a phrase. */
const PRICE_LABELS = {
  startingBid: ["start", "starting", "opening"],
  reserve: ["reserve price", "reserve", "with a reserve"],
  estimateLow: ["low estimate", "estimate low"],
  estimateHigh: ["high estimate", "estimate high"],
};
const VALUE_LEAD_WORDS = createWordSet("is of at about around from between");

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

/** Matches a phrase that is only a label and an amount: "reserve 500", "start $25". */
export function matchLabeledPrice(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  if (!isPhraseBoundary(tokens, index)) return null;
  for (const field of PRICE_FIELDS) {
    const valueIndex = findValueIndex(tokens, index, PRICE_LABELS[field]);
    const amount = valueIndex === null ? null : matchAmount(tokens, valueIndex);
    if (!amount || !isPhraseBoundary(tokens, amount.endIndex)) continue;
    const value = { [field]: formatDecimal(amount.value) };
    // Inside a clause, the label may be text: "Special Reserve 1998".
    const isAmbiguous = amount.isAmbiguous || !isClauseBoundary(tokens, index);
    return createValuesMatch(
      tokens,
      index,
      { value, endIndex: amount.endIndex },
      isAmbiguous,
    );
  }
  return null;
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
  // Without a range, "est. 1895" is a founding year.
  if (high === low && getWord(tokens, index) === "est") return null;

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
