import { afterAll, beforeEach, expect, test } from "vitest";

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
  createJpeg,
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
const { describing } = admin.api;

function waitForStatuses(auctionId, expected, user = admin) {
  return expect.poll(() => listAiStatuses(user, auctionId)).toEqual(expected);
}

async function startBlockedBatch(lotCount) {
  const auction = await createPhotographedAuction(admin, lotCount);
  const unblockReplies = blockReplies(model);
  await describing.describeAll({ id: auction.id });
  await expect.poll(() => model.requests.length).toBe(3);
  return { ...auction, unblockReplies };
}

test("described lots and lots without photos are not queued", async () => {
  const { id, lots } = await createPhotographedAuction(admin, 2);
  await createTestLot(admin, { auctionId: id });
  await describing.describeLot({ id: lots[0].id });
  await waitForStatuses(id, ["done", "none", "none"]);

  expect(await describing.describeAll({ id })).toMatchObject({
    queuedCount: 1,
  });
  await waitForStatuses(id, ["done", "done", "none"]);
});

test("Stop cancels queued and running lots", async () => {
  const { id, unblockReplies } = await startBlockedBatch(5);
  await describing.stopBatch({ id });
  unblockReplies();

  const countRunningJobs = async () =>
    (
      await server.context.pool.query(
        "select from graphile_worker.jobs where locked_by is not null",
      )
    ).rowCount;
  await expect.poll(countRunningJobs).toBe(0);
  expect(await listAiStatuses(admin, id)).toEqual(Array(5).fill("none"));
  expect(model.requests).toHaveLength(3);
});

test("a single request goes ahead of its auction's batch", async () => {
  const { id, lots, unblockReplies } = await startBlockedBatch(8);
  await describing.describeLot({ id: lots[7].id });
  const unblockLaterReplies = blockReplies(model);
  unblockReplies();

  await waitForStatuses(id, [
    "done",
    "done",
    "done",
    "running",
    "running",
    "queued",
    "queued",
    "running",
  ]);
  unblockLaterReplies();
  await waitForStatuses(id, Array(8).fill("done"));
});

test("one company's batch does not block another's", async () => {
  const { id, unblockReplies } = await startBlockedBatch(4);
  const otherAdmin = await createAdmin(server);
  const otherAuction = await createPhotographedAuction(otherAdmin, 1);
  model.reset();

  await otherAdmin.api.describing.describeAll({ id: otherAuction.id });
  await waitForStatuses(otherAuction.id, ["done"], otherAdmin);
  unblockReplies();
  await waitForStatuses(id, Array(4).fill("done"));
});

test("a lot waits for a photo that is still uploading", async () => {
  const { id, lots } = await createPhotographedAuction(admin, 2);
  const lotId = lots[0].id;
  const photo = await admin.api.photo.create({ lotId });
  await describing.describeAll({ id });
  await waitForStatuses(id, ["queued", "done"]);

  const file = new File([await createJpeg()], "photo.jpg");
  await admin.api.photo.upload({ id: photo.id, lotId, file });
  await waitForStatuses(id, ["done", "done"]);
});

test("an outage ends the batch with one message", async () => {
  const { id } = await createPhotographedAuction(admin, 8);
  model.handleRequest = () =>
    new Response("", { status: 503, headers: { "retry-after": "0" } });
  await describing.describeAll({ id });

  await expect
    .poll(async () => (await admin.api.auction.get({ id })).aiBatch.error)
    .toBe("The AI server is busy or down.");
  expect((await listAiStatuses(admin, id)).sort()).toEqual([
    "failed",
    ...Array(7).fill("none"),
  ]);
});

async function shootTwoLots(firstLotFields) {
  const { id } = await admin.api.auction.create({
    title: "Sale",
    isAutoDescribeEnabled: true,
  });
  const firstLot = await createTestLot(admin, {
    ...firstLotFields,
    auctionId: id,
  });
  await uploadTestPhoto(admin, firstLot.id);
  await uploadTestPhoto(
    admin,
    (await createTestLot(admin, { auctionId: id })).id,
  );
  await waitForStatuses(id, ["done", "none"]);
  return admin.api.lot.get({ id: firstLot.id });
}

test("auto-describe drafts a lot once the photographer has moved on", async () => {
  expect(await shootTwoLots()).toMatchObject(DEFAULT_MODEL_ANSWER);
});

test("auto-describe keeps a person's title", async () => {
  expect((await shootTwoLots({ title: "Mine" })).title).toBe("Mine");
});

test("auto-describe drafts the last lot after the idle timeout", async () => {
  const { auctionId } = await shootTwoLots();
  await server.context.pool.query(`
    update photos set updated_at = now() - interval '2 minutes';
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`);
  await waitForStatuses(auctionId, ["done", "done"]);
});

test("auto-describe drafts the last lot when the camera is closed", async () => {
  const { auctionId } = await shootTwoLots();
  await describing.finishShooting({ id: auctionId });
  await waitForStatuses(auctionId, ["done", "done"]);
});
