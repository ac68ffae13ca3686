import { findRow } from "./rows";
import { CONNECTIVES, getWord, tokenizeUtterance } from "./tokens";
import type { Command, Dictation } from "./types";

/** A misrecognized lot has at least a keyword, a number and a two-word title. */
const MIN_LOT_WORD_COUNT = 4;

/**
 * Checks an utterance's first command if it extends a title. Text that does not
 * read as a continuation gets a doubt, since its "lot" or "next" may be lost.
 */
export function checkContinuation(
  dictation: Dictation,
  command: Command,
): Command {
  const { cursor, lastCommand } = dictation;
  const row = findRow(dictation, cursor.rowId);
  if (command.type !== "text" || command.doubt) return command;
  if (cursor.field !== "title" || !row?.fields.title) return command;

  const tokens = tokenizeUtterance(command.text);
  const firstWord = getWord(tokens, 0);
  const isConnected = CONNECTIVES.has(firstWord);
  // Whisper capitalizes the first word of every clip.
  const text = isConnected
    ? command.text.replace(/^\w+/, firstWord)
    : command.text;
  const isDoubtful =
    lastCommand?.type === "values" ||
    (!isConnected && tokens.length >= MIN_LOT_WORD_COUNT);
  if (!isDoubtful) return { ...command, text };

  const question = `Is “${text}” part of this title?`;
  return { ...command, text, doubt: { question, affectsNumbering: true } };
}
