import { randomUUID } from "node:crypto";

import { expect, onTestFinished, test, vi } from "vitest";

import { createApiError } from "@lotwright/core/errors";
import { createMemoryStorage } from "@lotwright/dev/testing/memory-storage";
import { ConnectionError } from "@/lib/api/errors";
import { createTabChannel } from "@/lib/sync/adapters/tab-channel";

import { VoiceBatch } from "./voice-batch";

vi.mock("@react-native-async-storage/async-storage", () => {
  const items = new Map();
  return {
    default: {
      getItem: async key => items.get(key),
      setItem: async (key, value) => items.set(key, value),
      removeItem: async key => items.delete(key),
    },
  };
});

/** A test clip's content is its transcript. */
async function echoClip(_path, { file }) {
  return { text: await file.text() };
}

function createDevice() {
  const postMultipart = vi.fn(echoClip);
  const { fileStorage } = createMemoryStorage();
  const options = {
    adapters: {
      fileStorage,
      transport: { postMultipart },
      tabs: createTabChannel(),
      createId: randomUUID,
    },
    storageKey: randomUUID(),
    getNextLotNumber: () => 1,
    onRequestError: vi.fn(),
    onStorageError: vi.fn(),
  };
  async function startBatch() {
    const batch = new VoiceBatch(options);
    onTestFinished(() => batch.stop());
    await batch.start();
    return batch;
  }
  return { postMultipart, fileStorage, startBatch };
}

async function recordTwoClips(batch) {
  await batch.addClip("data:,lot 3 gate");
  await batch.addClip("data:,next sled");
}

function summarizeRows(batch) {
  return batch.store
    .getState()
    .dictation.rows.map(row => `${row.lotNumber} ${row.fields.title}`);
}

async function startBatchWithFailedClip() {
  const { postMultipart, startBatch } = createDevice();
  postMultipart.mockRejectedValueOnce(createApiError("MODEL_FAILED"));
  const batch = await startBatch();
  await recordTwoClips(batch);
  await expect.poll(() => batch.store.getState().queue[0].error).toBeDefined();
  return { batch, clipId: batch.store.getState().queue[0].id };
}

test("a slow transcript is applied before later input", async () => {
  const { postMultipart, startBatch } = createDevice();
  const resolvers = [];
  postMultipart.mockReturnValueOnce(
    new Promise(resolve => resolvers.push(resolve)),
  );
  const batch = await startBatch();
  await recordTwoClips(batch);
  await batch.addText("next sign");

  resolvers[0]({ text: "lot 3 gate" });

  await expect
    .poll(() => summarizeRows(batch))
    .toEqual(["3 gate", "4 sled", "5 sign"]);
});

test("offline clips are transcribed in order after a restart", async () => {
  const { postMultipart, startBatch } = createDevice();
  postMultipart.mockRejectedValue(new ConnectionError());
  const offlineBatch = await startBatch();
  await recordTwoClips(offlineBatch);
  offlineBatch.stop();

  postMultipart.mockImplementation(echoClip);
  const batch = await startBatch();

  await expect.poll(() => summarizeRows(batch)).toEqual(["3 gate", "4 sled"]);
});

test("a retry applies a failed clip in its original position", async () => {
  const { batch, clipId } = await startBatchWithFailedClip();
  await batch.retryClip(clipId);
  await expect.poll(() => summarizeRows(batch)).toEqual(["3 gate", "4 sled"]);
});

test("typed text can replace a failed clip", async () => {
  const { batch, clipId } = await startBatchWithFailedClip();
  await batch.setClipText(clipId, "lot 9 anvil");
  await expect.poll(() => summarizeRows(batch)).toEqual(["9 anvil", "10 sled"]);
});

test("two tabs do not overwrite each other's rows", async () => {
  const { startBatch } = createDevice();
  const [first, second] = [await startBatch(), await startBatch()];
  await first.addText("lot 3 gate");
  await second.addText("next sled");
  expect(summarizeRows(second)).toEqual(["3 gate", "4 sled"]);
});

test("the file of a silent clip is deleted at the next start", async () => {
  const { fileStorage, startBatch } = createDevice();
  const batch = await startBatch();
  await batch.addClip("data:,");
  const [fileId] = batch.store.getState().fileIds;
  await expect.poll(() => batch.store.getState().queue).toEqual([]);

  await startBatch();

  expect(await fileStorage.readFile(fileId)).toBeNull();
});
