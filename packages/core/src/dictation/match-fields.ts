import { DETERMINERS } from "./match-control";
import { listNumberMatches } from "./numbers";
import {
  createWordSet,
  getPreviousWord,
  getSourceText,
  getWord,
  isClauseBoundary,
  isPhraseBoundary,
  type Match,
  matchPhrase,
  skipWords,
  type Token,
} from "./tokens";
import { type Command, TEXT_FIELDS, type TextField } from "./types";

const FIELD_PHRASES: Record<TextField, string[]> = {
  title: ["title"],
  description: ["description"],
  condition: ["condition report", "condition"],
  dimensions: ["dimensions", "dimension", "measurements"],
  location: ["location", "located in", "located at", "located on"],
  consigner: ["consigner", "consignor", "cosigner", "consigned by"],
};
/** Words that make a field's name a noun of the text: "good condition". */
const FIELD_MODIFIERS = createWordSet(
  `good great fair poor excellent mint fine nice rough used new original working
  running perfect bad decent unknown found vintage restored same with without
  of and or in on by for`,
);
const MEASUREMENT_WORDS = createWordSet(
  `inch inches foot feet ft yards cm centimeters centimetres mm millimeters
  meters metres wide deep high tall long`,
);
const FRACTIONS = {
  "and a half": 0.5,
  "and a quarter": 0.25,
  "and three quarters": 0.75,
};

function isFieldLabel(
  tokens: Token[],
  field: TextField,
  index: number,
  endIndex: number,
): boolean {
  const isClauseStart = isClauseBoundary(tokens, index);
  const isClauseEnd = isClauseBoundary(tokens, endIndex);
  // Vehicles have titles and books have title pages.
  if (field === "title") return isClauseStart && isClauseEnd;
  // Any adjective can precede a final "condition": "rusty condition, no key".
  if (isClauseEnd && (field === "condition" || endIndex === tokens.length))
    return isClauseStart;
  if (getWord(tokens, endIndex) === "of") return false;

  const previousWord = getPreviousWord(tokens, index);
  const isPrepositionObject =
    field === "condition" &&
    !isClauseStart &&
    getPreviousWord(tokens, index - 1) === "in";
  return (
    !(
      FIELD_MODIFIERS.has(previousWord) ||
      DETERMINERS.has(previousWord) ||
      isPrepositionObject
    ) ||
    // The adjective ends the previous field in "condition good location barn".
    (field !== "condition" && getWord(tokens, index - 2) === "condition")
  );
}

/** Matches the name of a text field, which receives the text that follows. */
export function matchFieldLabel(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  for (const field of TEXT_FIELDS) {
    const endIndex = matchPhrase(tokens, index, FIELD_PHRASES[field]);
    if (endIndex !== null && isFieldLabel(tokens, field, index, endIndex)) {
      return {
        value: { type: "field", field },
        endIndex: matchPhrase(tokens, endIndex, ["is", "are"]) ?? endIndex,
      };
    }
  }
  return null;
}

/** Matches "forty two and a half inches wide" as "42.5 inches wide". */
function matchMeasurement(
  tokens: Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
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
    const nextIndex = matchPhrase(tokens, endIndex, ["by", "x", "×"]);
    measurement =
      nextIndex === null ? null : matchMeasurement(tokens, nextIndex);
  }

  const dimensions = measurements.join(" by ");
  const axes = dimensions.split(" by ");
  const hasUnit = axes.some(axis => /[a-z]/i.test(axis));
  const isDimensions =
    axes.length > 2 || (axes.length === 2 && (hasUnit || labelEnd !== null));
  return isDimensions && isPhraseBoundary(tokens, endIndex)
    ? { value: { type: "values", values: { dimensions } }, endIndex }
    : null;
}
