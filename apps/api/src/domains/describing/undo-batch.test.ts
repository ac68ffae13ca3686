import { afterAll, beforeEach, expect, test } from "vitest";

import { getBatchProgress } from "@lotwright/core/describing";
import {
  blockReplies,
  DEFAULT_MODEL_ANSWER,
  startModelServer,
} from "@lotwright/dev/testing/model-server";
import {
  createPhotographedAuction,
  listAiStatuses,
} from "@lotwright/dev/testing/test-auction";
import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const model = await startModelServer();
const server = await startTestServer({ environment: model.environment });
afterAll(() => server.close().then(model.close));
beforeEach(model.reset);
const admin = await createAdmin(server);
const { api } = admin;

const OWN_TEXT = { title: "Oak chair", description: "Carved back." };

/** Describes a lot that has OWN_TEXT. `undoBatch` resolves to the lot afterwards. */
async function describeWrittenLot({ overwrite, isApproved = false }) {
  const { id, auctionId } = await createTestLot(admin, OWN_TEXT);
  await api.lot.update({ id, baseVersion: 0, isApproved });
  await uploadTestPhoto(admin, id);
  const selection = { id: auctionId, lotIds: [id] };
  const { baseVersion } = await api.describing.describeAll({
    ...selection,
    overwrite,
  });
  await expect.poll(() => listAiStatuses(admin, auctionId)).toEqual(["done"]);

  async function undoBatch() {
    await api.describing.undoBatch({
      ...selection,
      baseVersion,
      approvedLotIds: isApproved ? [id] : [],
    });
    return api.lot.get({ id });
  }
  return { id, undoBatch };
}

test("Undo restores replaced text and its approval", async () => {
  const { undoBatch } = await describeWrittenLot({
    overwrite: true,
    isApproved: true,
  });

  expect(await undoBatch()).toMatchObject({
    ...OWN_TEXT,
    aiFields: [],
    aiStatus: "none",
    isApproved: true,
  });
});

test("Undo removes a suggestion", async () => {
  const { undoBatch } = await describeWrittenLot({ overwrite: false });

  expect(await undoBatch()).toMatchObject({ ...OWN_TEXT, aiSuggestion: null });
});

test("Undo keeps a lot that was edited after its answer", async () => {
  const { id, undoBatch } = await describeWrittenLot({ overwrite: true });
  await api.lot.update({ id, baseVersion: 0, title: "Walnut chair" });

  expect(await undoBatch()).toMatchObject({
    ...DEFAULT_MODEL_ANSWER,
    title: "Walnut chair",
  });
});

test("Undo takes only its own lots out of a running batch", async () => {
  const { id, lots } = await createPhotographedAuction(admin, 2);
  const unblockReplies = blockReplies(model);
  await api.describing.describeAll({ id, lotIds: [lots[0].id] });
  const selection = { id, lotIds: [lots[1].id] };
  const { baseVersion } = await api.describing.describeAll(selection);

  await api.describing.undoBatch({ ...selection, baseVersion });
  unblockReplies();

  await expect.poll(() => listAiStatuses(admin, id)).toEqual(["done", "none"]);
  const { aiBatch } = await api.auction.get({ id });
  const { items } = await api.lot.list({ id });
  expect(getBatchProgress(aiBatch, items)).toMatchObject({
    totalCount: 1,
    retryableLots: [],
  });
});
