import { applyUtterance, createDictation } from "@lotwright/core/dictation";
import { listVisibleRows } from "@lotwright/core/dictation/rows";
import type { Dictation } from "@lotwright/core/dictation/types";

/** A clip or typed line that is not yet applied. A clip's `id` is its file's id. */
export type QueueEntry = { id: string; text?: string; error?: string };

export type BatchState = {
  dictation: Dictation;
  /** In spoken order. */
  queue: QueueEntry[];
  /** The ids of the stored clip files. */
  fileIds: string[];
  lastEntry: QueueEntry | null;
};

export const INITIAL_BATCH_STATE: BatchState = {
  dictation: createDictation(1),
  queue: [],
  fileIds: [],
  lastEntry: null,
};

export function countUnconfirmedItems({
  dictation,
  queue,
}: BatchState): number {
  return (
    listVisibleRows(dictation).length +
    dictation.pausedUtterances.length +
    queue.length
  );
}

/** Advances a sequence that no spoken number has set to the auction's `nextLotNumber`. */
export function alignSequence(
  dictation: Dictation,
  nextLotNumber: number,
): Dictation {
  const { cursor } = dictation;
  return cursor.isProvisional
    ? { ...dictation, cursor: { ...cursor, nextLotNumber } }
    : dictation;
}

/** Replaces the queued entry with the same id, if another tab has not applied it. */
export function replaceEntry(state: BatchState, entry: QueueEntry): BatchState {
  return {
    ...state,
    queue: state.queue.map(other => (other.id === entry.id ? entry : other)),
  };
}

/** Applies queued entries up to the first one that has no text yet. */
export function applyReadyEntries(
  state: BatchState,
  nextLotNumber: number,
): BatchState {
  const [entry, ...queue] = state.queue;
  if (entry?.text === undefined) return state;

  const dictation = applyUtterance(
    alignSequence(state.dictation, nextLotNumber),
    {
      text: entry.text,
      clipId: state.fileIds.find(fileId => fileId === entry.id),
    },
  );
  const lastEntry = entry.text ? entry : state.lastEntry;
  return applyReadyEntries(
    { ...state, dictation, queue, lastEntry },
    nextLotNumber,
  );
}

export function listUnusedFileIds({
  dictation,
  queue,
  fileIds,
}: BatchState): string[] {
  const usedIds = new Set([
    ...queue.map(entry => entry.id),
    ...dictation.rows.flatMap(row => row.clipIds),
    ...dictation.pausedUtterances.map(utterance => utterance.clipId),
  ]);
  return fileIds.filter(fileId => !usedIds.has(fileId));
}
