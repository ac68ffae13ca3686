import { FIELD_PHRASES } from "./match-fields";
import { listNumberMatches } from "./numbers";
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
import type { Command } from "./types";

const AXIS_WORDS = createWordSet("wide deep high tall long across");
const MEASUREMENT_WORDS = new Set([
  ...AXIS_WORDS,
  ...createWordSet(
    `inch inches foot feet ft yards cm centimeters centimetres mm millimeters
    meters metres`,
  ),
]);
const FRACTIONS = {
  "and a half": 0.5,
  "and a quarter": 0.25,
  "and three quarters": 0.75,
};

/** Matches "forty two and a half inches wide" as "42.5 inches wide". */
function matchMeasurement(
  tokens: Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
  // Typed shorthand, such as 8' or 60W.
  if (/^\d+(\.\d+)?['’wdhl]$/.test(word))
    return {
      value: word.toUpperCase().replace(/['’]/, " ft"),
      endIndex: index + 1,
    };
  const [number] = listNumberMatches(tokens, index);
  if (!number && !/^\d+(x\d+)+$/.test(word)) return null;

  let text = number ? `${number.value}` : word.replaceAll("x", " by ");
  let unitIndex = number?.endIndex ?? index + 1;
  for (const [phrase, fraction] of Object.entries(FRACTIONS)) {
    const fractionEnd = matchPhrase(tokens, unitIndex, [phrase]);
    if (!number || fractionEnd === null) continue;
    text = `${number.value + fraction}`;
    unitIndex = fractionEnd;
  }
  if (/^\d\/\d+$/.test(getWord(tokens, unitIndex))) {
    text += ` ${getWord(tokens, unitIndex)}`;
    unitIndex += 1;
  }
  if (/\d["”]/.test(tokens[unitIndex - 1]?.source ?? "")) text += " inches";

  const isInchAbbreviation =
    getWord(tokens, unitIndex) === "in" &&
    isClauseBoundary(tokens, unitIndex + 1);
  const endIndex = isInchAbbreviation
    ? unitIndex + 1
    : skipWords(tokens, unitIndex, MEASUREMENT_WORDS);
  return {
    value: `${text} ${getSourceText(tokens, unitIndex, endIndex)}`.trim(),
    endIndex,
  };
}

/** Matches "42 by 18 by 34 inches", but not the size in "8 by 10 photograph". */
export function matchDimensions(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  const labelEnd = matchPhrase(tokens, index, [
    "dimensions are",
    ...FIELD_PHRASES.dimensions,
    "it measures",
    "measures",
    "measuring",
    "size",
  ]);
  const measurements: string[] = [];
  let endIndex = labelEnd ?? index;
  let measurement = matchMeasurement(tokens, endIndex);
  while (measurement) {
    measurements.push(measurement.value);
    endIndex = measurement.endIndex;
    // Named axes need no separator: "42 inches wide, 18 deep".
    const isAxisNamed = AXIS_WORDS.has(getWord(tokens, endIndex - 1));
    const nextIndex =
      matchPhrase(tokens, endIndex, ["by", "x", "×"]) ??
      (isAxisNamed ? endIndex : null);
    measurement =
      nextIndex === null ? null : matchMeasurement(tokens, nextIndex);
  }

  const dimensions = measurements.join(" by ");
  const axes = dimensions.split(" by ");
  const hasUnit = axes.some(axis => /[a-z]/i.test(axis));
  const hasLabel = labelEnd !== null;
  const isDimensions =
    axes.length > 2 ||
    (axes.length === 2 ? hasUnit || hasLabel : hasUnit && hasLabel);
  return isDimensions && isPhraseBoundary(tokens, endIndex)
    ? { value: { type: "values", values: { dimensions } }, endIndex }
    : null;
}
