import { createJoinDoubt, createRenumberDoubt, matchLot } from "./match-lot";
import {
  createWordSet,
  getPreviousWord,
  getSourceText,
  getWord,
  isClauseBoundary,
  isPhraseBoundary,
  type Match,
  matchPhrase,
  type Token,
} from "./tokens";
import type { Command, Doubt } from "./types";

export const DETERMINERS = createWordSet(
  "the a an this that these those its it his her their my our your each some no",
);
/** Words that form a phrase with "next" but can also start a title. */
const NEXT_COLLOCATIONS = createWordSet(
  "to door day week month year time size step level generation gen of best page",
);
const SCRATCH_PHRASES = [
  "scratch that",
  "scratched that",
  "strike that",
  "delete that",
  "cancel that",
  "undo that",
];
const NEW_LOT_PHRASES = ["new lot", "moving on"];
const CORRECTION_PHRASES = ["make that", "change that", "i mean", "never mind"];
const PAUSE_PHRASES = ["pause dictation", "pause recording", "pause"];

function createNextMatch(endIndex: number, doubt?: Doubt): Match<Command> {
  return { value: { type: "next", doubt }, endIndex };
}

/** Matches "next lot", "next item" and "next one", whose noun is at `index`. */
function matchNextNoun(tokens: Token[], index: number): Match<Command> | null {
  const noun = getWord(tokens, index);
  if (!["lot", "item", "one", "up"].includes(noun)) return null;
  if (isClauseBoundary(tokens, index + 1)) return createNextMatch(index + 1);

  const followingWord = getWord(tokens, index + 1);
  const endIndex = index + (followingWord === "is" ? 2 : 1);
  const lotMatch = matchLot(tokens, index);
  if (lotMatch) {
    if (
      followingWord === "number" ||
      isPhraseBoundary(tokens, lotMatch.endIndex)
    )
      return lotMatch;
    const removedPrefix = getSourceText(tokens, endIndex, lotMatch.endIndex);
    return createNextMatch(
      endIndex,
      createRenumberDoubt(lotMatch.value.lotNumber, { removedPrefix }),
    );
  }
  // The noun starts the title in "next lot of spoons" and "next one drawer stand".
  const isTitleStart =
    followingWord === "of" || (noun === "one" && followingWord !== "is");
  return isTitleStart ? null : createNextMatch(endIndex);
}

/** Matches a synonym of "next" that is a whole clause. */
function matchNewLot(tokens: Token[], index: number): Match<Command> | null {
  const endIndex = matchPhrase(tokens, index, NEW_LOT_PHRASES);
  return endIndex !== null &&
    isClauseBoundary(tokens, index) &&
    isClauseBoundary(tokens, endIndex)
    ? createNextMatch(endIndex)
    : null;
}

export function matchNext(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  if (getWord(tokens, index) !== "next") return matchNewLot(tokens, index);
  const endIndex = index + 1;
  const isClauseEnd = isClauseBoundary(tokens, endIndex);
  const nounMatch = isClauseEnd ? null : matchNextNoun(tokens, endIndex);

  // "The next lot is" is a command; "goes with the next lot" is text.
  if (DETERMINERS.has(getPreviousWord(tokens, index)) && !isClauseEnd) {
    if (getWord(tokens, index - 1) !== "the")
      return nounMatch ?? createNextMatch(endIndex, createJoinDoubt("next"));
    return ["", "and", "okay", "so", "now"].includes(
      getPreviousWord(tokens, index - 1),
    )
      ? nounMatch
      : null;
  }
  if (isClauseEnd) return createNextMatch(endIndex);
  if (nounMatch) return nounMatch;

  const followingWord = getWord(tokens, endIndex);
  // At a clause's start, "next to chairs" is probably "next, two chairs".
  const isPreposition =
    followingWord === "to" &&
    (!isClauseBoundary(tokens, index) ||
      DETERMINERS.has(getWord(tokens, endIndex + 1)));
  if (isPreposition) return null;
  if (NEXT_COLLOCATIONS.has(followingWord))
    return createNextMatch(
      endIndex,
      createJoinDoubt(getSourceText(tokens, index, endIndex)),
    );
  return createNextMatch(
    matchPhrase(tokens, endIndex, ["is", "we have"]) ?? endIndex,
  );
}

export function matchScratch(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  const endIndex = matchPhrase(tokens, index, SCRATCH_PHRASES);
  if (endIndex === null) return null;
  if (isPhraseBoundary(tokens, endIndex))
    return { value: { type: "scratch" }, endIndex };
  if (DETERMINERS.has(getPreviousWord(tokens, index))) return null;

  // "Deep scratch that runs across" must not delete anything.
  const text = getSourceText(tokens, index, endIndex);
  const doubt = { question: `Heard “${text}”. Is it part of the text?` };
  return { value: { type: "text", text, doubt }, endIndex };
}

/** Matches a spoken correction. It stays as text with a doubt, since its target is unknown. */
export function matchCorrection(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  const endIndex = matchPhrase(tokens, index, CORRECTION_PHRASES);
  if (endIndex === null) return null;
  const text = getSourceText(tokens, index, endIndex);
  const doubt = { question: `Heard “${text}”. Is this row right?` };
  return { value: { type: "text", text, doubt }, endIndex };
}

export function matchPause(
  tokens: Token[],
  index: number,
): Match<Command> | null {
  const endIndex = matchPhrase(tokens, index, PAUSE_PHRASES);
  if (endIndex === null || !isClauseBoundary(tokens, endIndex)) return null;
  const isLastWord =
    endIndex === tokens.length &&
    !DETERMINERS.has(getPreviousWord(tokens, index));
  if (!isClauseBoundary(tokens, index) && !isLastWord) return null;
  return { value: { type: "pause" }, endIndex };
}

/** Returns the token range of the first "resume" command from `startIndex`. */
export function findResume(
  tokens: Token[],
  startIndex: number,
): { startIndex: number; endIndex: number } | null {
  for (let index = startIndex; index < tokens.length; index += 1) {
    const endIndex = matchPhrase(tokens, index, [
      "resume dictation",
      "resume recording",
      "resume",
      "résumé",
    ]);
    if (
      endIndex !== null &&
      (isClauseBoundary(tokens, index) || isPhraseBoundary(tokens, endIndex))
    )
      return { startIndex: index, endIndex };
  }
  return null;
}
