import { MAX_SEQUENTIAL_LOT_NUMBER, normalizeLotNumber } from "../lot-number";
import { listIntegerMatches, type NumberMatch } from "./numbers";
import {
  createWordSet,
  getPreviousWord,
  getSourceText,
  getWord,
  isClauseBoundary,
  isPhraseBoundary,
  type Match,
  skipWords,
  type Token,
} from "./tokens";
import type { Command, Doubt } from "./types";

type LotMatch = Match<Extract<Command, { type: "lot" }>>;

const NUMBER_LEAD_WORDS = createWordSet("number no num is");
const NUMBER_HOMOPHONES = new Map(
  Object.entries({
    won: 1,
    to: 2,
    too: 2,
    tree: 3,
    free: 3,
    for: 4,
    fore: 4,
    sex: 6,
    ate: 8,
  }),
);
/** Words that a recognizer substitutes for "lot": "lock", "love", "plot", "bought". */
const LOT_SUBSTITUTE_PATTERN =
  /^([bfps]?l[aeiou][a-z]{0,3}|locked|all|not|got|what|while|bought|number|item)$/;
/** Words that make "lot" a noun of the text: "box lot", "matches lot 4". */
const LOT_MODIFIERS = createWordSet(
  `box job mixed tray shelf group large small bulk parking a the this that
  with as to from of in see like matches matching`,
);

function createLotMatch(
  lotNumber: string | number,
  endIndex: number,
  doubt?: Doubt,
): LotMatch {
  return {
    value: {
      type: "lot",
      lotNumber: normalizeLotNumber(`${lotNumber}`),
      doubt,
    },
    endIndex,
  };
}

export function createRenumberDoubt(
  lotNumber: string | number,
  prefixes: { addedPrefix?: string; removedPrefix?: string } = {},
): Doubt {
  return {
    alternative: {
      type: "renumber",
      lotNumber: normalizeLotNumber(`${lotNumber}`),
      ...prefixes,
    },
  };
}

export function createJoinDoubt(commandText: string): Doubt {
  return { alternative: { type: "join", commandText } };
}

/** Matches the letter of "12 B", but not that of "12 T-shirts". */
function matchSuffix(
  tokens: Token[],
  { value, endIndex }: NumberMatch,
): LotMatch | null {
  const letter = getWord(tokens, endIndex);
  if (!/^[a-z]$/.test(letter)) return null;
  if (isClauseBoundary(tokens, endIndex + 1))
    return createLotMatch(value + letter, endIndex + 1);
  if (tokens[endIndex]?.hasDash) return null;

  const prefix = getSourceText(tokens, endIndex, endIndex + 1);
  return /[b-f]/.test(letter)
    ? createLotMatch(
        value + letter,
        endIndex + 1,
        createRenumberDoubt(value, { addedPrefix: prefix }),
      )
    : createLotMatch(
        value,
        endIndex,
        createRenumberDoubt(value + letter, { removedPrefix: prefix }),
      );
}

/** Matches "for" as 4, added to the `tens` of "twenty for". */
function matchHomophone(
  tokens: Token[],
  index: number,
  tens = 0,
): LotMatch | null {
  const word = getWord(tokens, index);
  const digit = NUMBER_HOMOPHONES.get(word);
  if (!digit) return null;
  return createLotMatch(tens + digit, index + 1, {
    question: `Heard “${word}”. Is this lot ${tens + digit}?`,
    affectsNumbering: true,
  });
}

function matchLotNumber(tokens: Token[], index: number): LotMatch | null {
  const word = getWord(tokens, index);
  // "1950s" is a decade, not lot 1950 with a suffix.
  if (/^\d{1,6}[a-z]$/.test(word) && !word.endsWith("0s"))
    return createLotMatch(word, index + 1);

  const [longest, ...shorterMatches] = listIntegerMatches(tokens, index).filter(
    match => match.value < MAX_SEQUENTIAL_LOT_NUMBER,
  );
  if (!longest) return null;
  const { value, endIndex } = longest;
  if (isPhraseBoundary(tokens, endIndex))
    return createLotMatch(value, endIndex);

  const canTakeUnit =
    value >= 20 &&
    value % 10 === 0 &&
    // Unlike "tree" or "free", these words do not start a title.
    (isClauseBoundary(tokens, endIndex + 1) ||
      ["to", "too", "for"].includes(getWord(tokens, endIndex)));
  const extendedMatch =
    matchSuffix(tokens, longest) ??
    (canTakeUnit ? matchHomophone(tokens, endIndex, value) : null);
  if (extendedMatch) return extendedMatch;

  // The last words of the number may be a count: "twenty two chairs".
  const shorter = shorterMatches.find(
    match => !tokens[match.endIndex - 1]?.hasDash,
  );
  if (!shorter) return createLotMatch(value, endIndex);
  const addedPrefix = getSourceText(tokens, shorter.endIndex, endIndex);
  return createLotMatch(
    value,
    endIndex,
    createRenumberDoubt(shorter.value, { addedPrefix }),
  );
}

/** Adds a doubt that reverts `match`, which starts at `index`, to text. */
function markAsPossibleText(
  tokens: Token[],
  index: number,
  { value, endIndex }: LotMatch,
): LotMatch {
  return createLotMatch(
    value.lotNumber,
    endIndex,
    createJoinDoubt(getSourceText(tokens, index, endIndex)),
  );
}

/** Matches "lot 7" or "lot number twelve B". */
export function matchLot(tokens: Token[], index: number): LotMatch | null {
  if (getWord(tokens, index) !== "lot") return null;
  const isClauseStart = isClauseBoundary(tokens, index);
  if (!isClauseStart && isClauseBoundary(tokens, index + 1)) return null;

  const numberIndex = skipWords(tokens, index + 1, NUMBER_LEAD_WORDS);
  const match = matchLotNumber(tokens, numberIndex);
  if (!match) return isClauseStart ? matchHomophone(tokens, numberIndex) : null;
  return LOT_MODIFIERS.has(getPreviousWord(tokens, index))
    ? markAsPossibleText(tokens, index, match)
    : match;
}

/** Matches an utterance whose "lot" is missing ("12, lamp") or misrecognized ("lock 12 lamp"). */
export function matchProbableLot(
  tokens: Token[],
  index: number,
): LotMatch | null {
  if (index > 0) return null;
  const bareMatch = matchLotNumber(tokens, 0);
  if (bareMatch) {
    const { endIndex } = bareMatch;
    const isOwnClause =
      endIndex < tokens.length && isClauseBoundary(tokens, endIndex);
    return isOwnClause ? markAsPossibleText(tokens, 0, bareMatch) : null;
  }

  const word = getWord(tokens, 0);
  if (!LOT_SUBSTITUTE_PATTERN.test(word) || isClauseBoundary(tokens, 1))
    return null;
  const match = matchLotNumber(tokens, 1);
  return match && markAsPossibleText(tokens, 0, match);
}
