import { DETERMINERS } from "./match-control";
import {
  createWordSet,
  getPreviousWord,
  getWord,
  isClauseBoundary,
  type Match,
  matchPhrase,
  type Token,
} from "./tokens";
import { type Command, TEXT_FIELDS, type TextField } from "./types";

export const FIELD_PHRASES: Record<TextField, string[]> = {
  title: ["title"],
  description: ["description", "desc"],
  condition: ["condition report", "condition", "cond"],
  dimensions: ["dimensions", "dimension", "dims", "measurements"],
  location: ["location", "located in", "located at", "located on", "loc"],
  consigner: ["consigner", "consignor", "cosigner", "consigned by"],
};
/** Words that make a field's name a noun of the text: "good condition". */
const FIELD_MODIFIERS = createWordSet(
  `good great fair poor excellent mint fine nice rough used new original working
  running perfect bad decent unknown found vintage restored same with without
  of and or in on by for`,
);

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
