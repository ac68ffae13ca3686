import { afterAll, expect, onTestFinished, test } from "vitest";

import { purgeDeletedJob } from "@/api/domains/purge/purge-job";

import { createJpegUri, createTestLot } from "../testing/test-catalog";
import { TestDevice } from "../testing/test-device";
import { startTestServer } from "../testing/test-server";
import { createTeam } from "../testing/test-users";

const server = await startTestServer();
afterAll(server.close);
const [admin] = await createTeam(server, ["admin"]);

async function startDeviceThatMissedPurge(tableName = "lots") {
  const lot = await createTestLot(admin);
  const device = new TestDevice(server.url, admin);
  onTestFinished(() => device.engine.stop());
  await device.openAuction(lot.auctionId);
  device.setNetworkState("offline");

  await server.context.pool.query(
    `update ${tableName} set deleted_at = now() - interval '1 year' where id in ($1, $2)`,
    [lot.id, lot.auctionId],
  );
  await purgeDeletedJob.run(server.context);
  return { device, lot };
}

test("a device that never saw a tombstone drops the purged lot", async () => {
  const { device, lot } = await startDeviceThatMissedPurge();

  device.setNetworkState("online");

  await expect
    .poll(() => device.storage.rowStorage.loadScope(lot.auctionId))
    .toEqual([]);
});

test("a device drops the stored lots of a purged auction", async () => {
  const { device, lot } = await startDeviceThatMissedPurge("auctions");

  device.setNetworkState("online");

  await expect
    .poll(() => device.storage.rowStorage.loadScope(lot.auctionId))
    .toEqual([]);
});

test("a photo of a purged lot is kept on the device as refused", async () => {
  const { device, lot } = await startDeviceThatMissedPurge();
  const photoUri = await createJpegUri();
  const photoId = await device.engine.mutations.addPhoto(
    photoUri,
    { lotId: lot.id },
    lot.auctionId,
  );

  device.setNetworkState("online");

  await expect
    .poll(() => device.notices)
    .toMatchObject([{ refusal: { code: "NOT_FOUND" } }]);
  expect(await device.storage.fileStorage.readFile(photoId)).not.toBeNull();
});
