import { applyCommand, undoLastCommand } from "./apply-command";
import { checkContinuation } from "./continuation";
import { parseUtterance } from "./parse-utterance";
import { fitTitle, formatQuestion, listVisibleRows } from "./rows";
import type { DictatedFields, Dictation, Utterance } from "./types";

export function createDictation(nextLotNumber: number): Dictation {
  return {
    rows: [],
    cursor: { rowId: null, field: "title", nextLotNumber, isProvisional: true },
    lastRowId: 0,
    undoSteps: [],
    lastCommand: null,
    isPaused: false,
    pausedUtterances: [],
  };
}

export function applyUtterance(
  dictation: Dictation,
  { text, clipId }: Utterance,
): Dictation {
  const { lastCommand } = dictation;
  // A silence can separate a keyword from its value: "Estimate." "40 to 60."
  if (lastCommand?.type === "text" && lastCommand.isIncomplete) {
    return applyUtterance(
      { ...undoLastCommand(dictation), lastCommand: null },
      { text: `${lastCommand.text} ${text}`, clipId },
    );
  }

  const { commands, pausedTexts, isPaused } = parseUtterance(text, dictation);
  let result = dictation;
  for (const [index, parsedCommand] of commands.entries()) {
    const command =
      index === 0 ? checkContinuation(dictation, parsedCommand) : parsedCommand;
    result = { ...applyCommand(result, command, clipId), lastCommand: command };
  }
  return {
    ...result,
    isPaused,
    pausedUtterances: [
      ...dictation.pausedUtterances,
      ...pausedTexts.map(pausedText => ({ text: pausedText, clipId })),
    ],
  };
}

/** Ends the pause and parses what was said during it. */
export function applyPausedUtterances(dictation: Dictation): Dictation {
  return dictation.pausedUtterances.reduce(applyUtterance, {
    ...dictation,
    isPaused: false,
    pausedUtterances: [],
  });
}

type ParsedRow = DictatedFields & {
  lotNumber: string;
  title: string;
  /** A question for the user, present if the row has two readings. */
  doubt?: string;
};

/** Parses transcripts, in spoken order, into one row per lot. */
export function parseDictation(
  utterances: string[],
  { nextLotNumber }: { nextLotNumber: number },
): ParsedRow[] {
  const dictation = utterances
    .map(text => ({ text }))
    .reduce(applyUtterance, createDictation(nextLotNumber));
  return listVisibleRows(dictation).map(row => ({
    lotNumber: row.lotNumber,
    title: "",
    ...fitTitle(row.fields),
    ...(row.doubts[0] && { doubt: formatQuestion(row, row.doubts[0]) }),
  }));
}
