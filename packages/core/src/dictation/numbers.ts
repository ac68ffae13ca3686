import { createWordSet, getWord, type Match, type Token } from "./tokens";

const SMALL_NUMBER_WORDS = [
  ...createWordSet(
    `zero one two three four five six seven eight nine ten eleven twelve
    thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
  ),
];
const TENS_WORDS = [
  ...createWordSet("twenty thirty forty fifty sixty seventy eighty ninety"),
];
const WORD_VALUES = new Map([
  ...SMALL_NUMBER_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + index * 10] as const),
]);
const ZERO_WORDS = createWordSet("oh o zero");
const DECADE_WORDS = createWordSet(
  "hundreds twenties thirties forties fifties sixties seventies eighties nineties",
);
const MAX_NUMBER_TOKEN_COUNT = 12;

/** In descending order of value. */
export const SCALE_VALUES = new Map([
  ["million", 1_000_000],
  ["thousand", 1000],
  ["grand", 1000],
  ["hundred", 100],
]);

function parseUnscaledNumber(words: string[]): number | null {
  const text = words.join(" ");
  if (/^\d[\d,]*(\.\d+)?$/.test(text)) return Number(text.replaceAll(",", ""));

  const [first, second] = words.map(word => WORD_VALUES.get(word));
  if (first === undefined || words.length > 2) return null;
  if (words.length === 1) return first;
  return first >= 20 && second && second < 10 ? first + second : null;
}

/** Parses "forty two", "a hundred and five" or "twelve hundred". */
function parseCardinal(words: string[]): number | null {
  for (const [scaleWord, scale] of SCALE_VALUES) {
    const scaleIndex = words.indexOf(scaleWord);
    if (scaleIndex < 0) continue;

    const leadingWords = words.slice(0, scaleIndex);
    const multiplier = ["", "a"].includes(leadingWords.join(" "))
      ? 1
      : parseCardinal(leadingWords);
    if (!multiplier || multiplier >= scale) return null;
    if (scaleIndex === words.length - 1) return multiplier * scale;

    const hasConjunction = words[scaleIndex + 1] === "and";
    const remainder = parseCardinal(
      words.slice(scaleIndex + (hasConjunction ? 2 : 1)),
    );
    return remainder && remainder < scale
      ? multiplier * scale + remainder
      : null;
  }
  return parseUnscaledNumber(words);
}

/** Parses digits read singly or in pairs: "one oh five", "two fifteen". */
function parseDigitGroups(words: string[]): number | null {
  const groups: number[] = [];
  for (const word of words) {
    const value = ZERO_WORDS.has(word) ? 0 : WORD_VALUES.get(word);
    if (value === undefined) return null;
    const previous = groups.at(-1) ?? 0;
    const isUnitOfTens =
      previous >= 20 && previous % 10 === 0 && value > 0 && value < 10;
    if (isUnitOfTens) groups[groups.length - 1] = previous + value;
    else groups.push(value);
  }
  const isValid = /^(\d( \d){1,4}|\d\d? (\d\d|0 \d))$/.test(groups.join(" "));
  return isValid ? Number(groups.join("")) : null;
}

export type NumberMatch = Match<number> & { isCardinal: boolean };

/** Lists every number that starts at `index` within its clause, longest first. */
export function listNumberMatches(
  tokens: Token[],
  index: number,
): NumberMatch[] {
  const matches: NumberMatch[] = [];
  const words: string[] = [];
  for (const token of tokens.slice(index, index + MAX_NUMBER_TOKEN_COUNT)) {
    words.push(token.word);
    const endIndex = index + words.length;
    const isDecadeStart =
      token.word.endsWith("teen") &&
      !token.isClauseEnd &&
      DECADE_WORDS.has(getWord(tokens, endIndex));
    if (isDecadeStart && matches.length > 0) break;

    const cardinal = parseCardinal(words);
    const value = cardinal ?? parseDigitGroups(words);
    if (value !== null)
      matches.unshift({ value, endIndex, isCardinal: cardinal !== null });
    if (token.isClauseEnd) break;
  }
  return matches;
}

/** Like `listNumberMatches`, without fractions and the "grand" of "grand piano". */
export function listIntegerMatches(
  tokens: Token[],
  index: number,
): NumberMatch[] {
  return listNumberMatches(tokens, index).filter(
    ({ value, endIndex }) =>
      Number.isInteger(value) &&
      !tokens.slice(index, endIndex).some(token => token.word === "grand"),
  );
}
