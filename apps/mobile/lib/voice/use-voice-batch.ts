import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { getNextLotNumber } from "@/lib/catalog/lot-actions";
import { getWorkspace, useSessionStore } from "@/lib/session/workspace";
import { useIsOnline } from "@/lib/sync/hooks";
import { showToast } from "@/lib/toast";

import { type BatchState, countUnconfirmedItems } from "./batch-state";
import { VoiceBatch } from "./voice-batch";

const FORMAT_VERSION = 1;

/** Batches outlive their screens, so that transcription continues in the background. */
const batchesByKey = new Map<string, VoiceBatch>();

useSessionStore.subscribe((state, previousState) => {
  if (state.status === previousState.status) return;
  for (const batch of batchesByKey.values()) batch.stop();
  batchesByKey.clear();
});

function getKeyPrefix(): string {
  return `voice/v${FORMAT_VERSION}/${getWorkspace().session.member.id}/`;
}

async function loadStoredBatches(): Promise<
  { key: string; state: BatchState }[]
> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(getKeyPrefix()),
  );
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([key, json]) =>
    json ? [{ key, state: JSON.parse(json) }] : [],
  );
}

/** True if any of the member's stored batches has rows or clips to confirm. */
export async function hasUnconfirmedVoiceWork(): Promise<boolean> {
  const batches = await loadStoredBatches();
  return batches.some(({ state }) => countUnconfirmedItems(state) > 0);
}

/** Deletes the member's stored batches and their clips. */
export async function eraseVoiceBatches(): Promise<void> {
  const { fileStorage } = getWorkspace().engine.adapters;
  for (const { key, state } of await loadStoredBatches()) {
    for (const fileId of state.fileIds) await fileStorage.removeFile(fileId);
    await AsyncStorage.removeItem(key);
  }
}

function openBatch(auctionId: string, lotId?: string): VoiceBatch {
  const { engine } = getWorkspace();
  const storageKey = getKeyPrefix() + (lotId ?? auctionId);
  const existingBatch = batchesByKey.get(storageKey);
  if (existingBatch) return existingBatch;

  const batch = new VoiceBatch({
    adapters: engine.adapters,
    storageKey,
    getNextLotNumber: () => Number(getNextLotNumber(auctionId)),
    onRequestError: error => engine.handleRequestError(error),
    onStorageError: () =>
      showToast({
        message:
          "This device could not store that. Free some space, then repeat it.",
        isError: true,
      }),
  });
  batchesByKey.set(storageKey, batch);
  void batch.start();
  return batch;
}

/** Returns the auction's batch, or that of one lot if `lotId` is given. */
export function useVoiceBatch(auctionId: string, lotId?: string): VoiceBatch {
  const batch = useMemo(() => openBatch(auctionId, lotId), [auctionId, lotId]);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) batch.resumeTranscription();
  }, [batch, isOnline]);
  return batch;
}

/** Returns a label suffix such as " (3)" while `batch` has unconfirmed items. */
export function useUnconfirmedSuffix(batch: VoiceBatch): string {
  const itemCount = useStore(batch.store, countUnconfirmedItems);
  return itemCount > 0 ? ` (${itemCount})` : "";
}
