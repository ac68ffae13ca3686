import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dictation } from "@lotwright/core/dictation/types";
import { isApiError } from "@lotwright/core/errors";
import { ConnectionError, getErrorMessage } from "@/lib/api/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import { BackgroundTask } from "@/lib/sync/background-task";
import type { SyncAdapters } from "@/lib/sync/sync-adapters";

import {
  applyReadyEntries,
  type BatchState,
  countUnconfirmedItems,
  INITIAL_BATCH_STATE,
  listUnusedFileIds,
  type QueueEntry,
  replaceEntry,
} from "./batch-state";

const TRANSIENT_STATUSES = [401, 408, 429, 503];
/** Longer than an Undo toast, which can restore the rows that use the files. */
const PRUNE_DELAY_MS = 30_000;

type BatchOptions = {
  adapters: SyncAdapters;
  storageKey: string;
  getNextLotNumber(): number;
  onRequestError(error: unknown): void;
  onStorageError(): void;
};

/** The durable clips and unconfirmed rows of one auction or lot. */
export class VoiceBatch {
  readonly store: StoreApi<BatchState> = createStore(() => INITIAL_BATCH_STATE);
  private readonly runSerially = createSerialQueue();
  private readonly transcriptionTask: BackgroundTask;
  private pruneTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: BatchOptions) {
    this.transcriptionTask = new BackgroundTask(
      () => this.transcribeQueue(),
      options.onRequestError,
    );
  }

  /** Loads the stored state and resumes transcription. */
  async start(): Promise<void> {
    await this.pruneFiles();
    await this.updateState(state =>
      countUnconfirmedItems(state) > 0 ? state : INITIAL_BATCH_STATE,
    );
    this.resumeTranscription();
  }

  stop(): void {
    this.transcriptionTask.stop();
    clearTimeout(this.pruneTimer);
  }

  /** Skips any backoff delay. */
  resumeTranscription(): void {
    this.transcriptionTask.runNow();
  }

  /** Stores the WAV file at `sourceUri` and queues its transcription. */
  async addClip(sourceUri: string): Promise<void> {
    const { createId, fileStorage } = this.options.adapters;
    // The iOS player selects its decoder by file extension.
    const id = `${createId()}.wav`;
    await this.updateState(async state => {
      await fileStorage.saveFile(id, sourceUri);
      return {
        ...state,
        queue: [...state.queue, { id }],
        fileIds: [...state.fileIds, id],
      };
    });
    this.transcriptionTask.requestRun();
  }

  addText(text: string): Promise<void> {
    const id = this.options.adapters.createId();
    return this.updateState(state => ({
      ...state,
      queue: [...state.queue, { id, text }],
    }));
  }

  async retryClip(id: string): Promise<void> {
    await this.updateState(state => replaceEntry(state, { id }));
    this.resumeTranscription();
  }

  /** Substitutes `text` for the transcript of a clip. "" discards the clip. */
  async setClipText(id: string, text: string): Promise<void> {
    await this.updateState(state => replaceEntry(state, { id, text }));
    this.resumeTranscription();
  }

  updateDictation(
    update: (dictation: Dictation) => Dictation | Promise<Dictation>,
  ): Promise<void> {
    return this.updateState(async state => ({
      ...state,
      dictation: await update(state.dictation),
    }));
  }

  /** Reads, updates and writes the state under a lock that browser tabs share. */
  private updateState(
    update: (state: BatchState) => BatchState | Promise<BatchState>,
  ): Promise<void> {
    const { adapters, storageKey, getNextLotNumber, onStorageError } =
      this.options;
    const runUpdate = async (): Promise<void> => {
      const json = await AsyncStorage.getItem(storageKey);
      const updated = await update(
        json ? JSON.parse(json) : INITIAL_BATCH_STATE,
      );
      const state = applyReadyEntries(updated, getNextLotNumber());
      if (state === INITIAL_BATCH_STATE)
        await AsyncStorage.removeItem(storageKey);
      else await AsyncStorage.setItem(storageKey, JSON.stringify(state));
      this.store.setState(state);

      clearTimeout(this.pruneTimer);
      if (listUnusedFileIds(state).length > 0)
        this.pruneTimer = setTimeout(() => this.pruneFiles(), PRUNE_DELAY_MS);
    };
    return this.runSerially(() =>
      adapters.tabs.runExclusive(storageKey, runUpdate),
    ).catch(onStorageError);
  }

  private pruneFiles(): Promise<void> {
    return this.updateState(async state => {
      const unusedIds = listUnusedFileIds(state);
      if (unusedIds.length === 0) return state;
      for (const id of unusedIds)
        await this.options.adapters.fileStorage.removeFile(id);
      return {
        ...state,
        fileIds: state.fileIds.filter(id => !unusedIds.includes(id)),
      };
    });
  }

  /** Sends one clip at a time. A failed clip blocks the rest, whose numbers depend on it. */
  private async transcribeQueue(): Promise<void> {
    const [entry] = this.store.getState().queue;
    if (!entry || entry.error) return;
    const result = await this.transcribeClip(entry.id);
    await this.updateState(state => replaceEntry(state, result));
    if (this.store.getState().queue[0]?.id !== entry.id)
      this.transcriptionTask.requestRun();
  }

  /** Rejects on a transient failure, which the task then retries with backoff. */
  private async transcribeClip(id: string): Promise<QueueEntry> {
    const { fileStorage, transport } = this.options.adapters;
    const file = await fileStorage.readFile(id);
    if (!file)
      return { id, error: "The recording is no longer on this device" };
    try {
      const { text } = await transport.postMultipart<{ text: string }>(
        "/transcribe",
        { file },
      );
      return { id, text };
    } catch (error) {
      const isTransient =
        error instanceof ConnectionError ||
        (isApiError(error) && TRANSIENT_STATUSES.includes(error.status));
      if (isTransient) throw error;
      return { id, error: getErrorMessage(error) };
    }
  }
}
