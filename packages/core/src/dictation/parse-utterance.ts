import {
  findResume,
  matchCorrection,
  matchNext,
  matchPause,
  matchScratch,
} from "./match-control";
import { matchDimensions } from "./match-dimensions";
import { matchFieldLabel } from "./match-fields";
import { matchLot, matchProbableLot } from "./match-lot";
import {
  matchEstimate,
  matchLabeledPrice,
  matchMissingValue,
  matchQuantity,
  matchStartingBid,
} from "./match-values";
import {
  createWordSet,
  getSourceText,
  type Match,
  skipWords,
  type Token,
  tokenizeUtterance,
} from "./tokens";
import type { Command, Dictation } from "./types";

/** In order of precedence. */
const MATCHERS = [
  matchScratch,
  matchCorrection,
  matchPause,
  matchNext,
  matchLot,
  matchQuantity,
  matchLabeledPrice,
  matchEstimate,
  matchStartingBid,
  matchDimensions,
  matchFieldLabel,
  matchMissingValue,
];
/** Words that belong to the command after them: "okay, and the next lot". */
const COMMAND_LEAD_WORDS = createWordSet(
  "okay ok alright um uh and so now then the",
);

function matchCommand(
  tokens: Token[],
  index: number,
  isTextExpected: boolean,
): Match<Command> | null {
  for (const matcher of MATCHERS) {
    const match = matcher(tokens, index);
    if (match) return match;
  }
  return isTextExpected ? null : matchProbableLot(tokens, index);
}

/** Returns the end of the text before `commandIndex`, excluding lead-in clauses. */
function findTextEnd(
  tokens: Token[],
  startIndex: number,
  commandIndex: number,
): number {
  for (let index = startIndex; index < commandIndex; index += 1) {
    const isClauseStart =
      index === startIndex || tokens[index - 1]?.isClauseEnd;
    if (
      isClauseStart &&
      skipWords(tokens, index, COMMAND_LEAD_WORDS) >= commandIndex
    )
      return index;
  }
  return commandIndex;
}

/** Matches the text from `startIndex`, if any, and the command that ends it. */
function matchStatement(
  tokens: Token[],
  startIndex: number,
  previousCommand: Command | null,
): Match<Command[]> {
  const isFieldValue = previousCommand?.type === "field";
  const isTextExpected = isFieldValue || previousCommand?.type === "lot";
  for (let index = startIndex; index < tokens.length; index += 1) {
    const match = matchCommand(tokens, index, isTextExpected);
    if (!match) continue;
    const leadIndex = findTextEnd(tokens, startIndex, index);
    // "Okay" is the value in "condition okay, next".
    const textEnd =
      isFieldValue && leadIndex === startIndex ? index : leadIndex;
    const text = getSourceText(tokens, startIndex, textEnd);
    return {
      value: text ? [{ type: "text", text }, match.value] : [match.value],
      endIndex: match.endIndex,
    };
  }
  const text = getSourceText(tokens, startIndex, tokens.length);
  return { value: [{ type: "text", text }], endIndex: tokens.length };
}

type ParsedUtterance = {
  commands: Command[];
  /** The passages between "pause" and "resume". */
  pausedTexts: string[];
  isPaused: boolean;
};

export function parseUtterance(
  text: string,
  dictation: Dictation,
): ParsedUtterance {
  // A typed "#15" is a lot number, unless a command awaits text such as "#8 skillet".
  const isTextExpected = ["lot", "next", "field"].includes(
    dictation.lastCommand?.type ?? "",
  );
  const tokens = tokenizeUtterance(
    isTextExpected ? text : text.replace(/^#(?=\d)/, "Lot "),
  );
  const commands: Command[] = [];
  const pausedTexts: string[] = [];
  let { isPaused } = dictation;
  let index = 0;

  while (index < tokens.length) {
    if (isPaused) {
      const resume = findResume(tokens, index);
      const textEnd = resume
        ? findTextEnd(tokens, index, resume.startIndex)
        : tokens.length;
      if (textEnd > index)
        pausedTexts.push(getSourceText(tokens, index, textEnd));
      index = resume?.endIndex ?? tokens.length;
      isPaused = !resume;
    } else {
      const statement = matchStatement(
        tokens,
        index,
        commands.at(-1) ?? dictation.lastCommand,
      );
      commands.push(...statement.value);
      index = statement.endIndex;
      isPaused = commands.at(-1)?.type === "pause";
    }
  }
  return { commands, pausedTexts, isPaused };
}
