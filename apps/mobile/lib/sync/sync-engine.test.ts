import { afterAll, expect, onTestFinished, test } from "vitest";

import {
  createJpegUri,
  createTestLot,
} from "@lotwright/dev/testing/test-catalog";
import { TestDevice } from "@lotwright/dev/testing/test-device";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createColleague,
  TEST_PASSWORD,
} from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);
const admin = await createAdmin(server);
const cataloger = await createColleague(server, admin, "cataloger", "Maya");
const photoUri = await createJpegUri();

async function startDevice(user, auctionId) {
  const device = new TestDevice(server.url, user);
  onTestFinished(() => device.engine.stop());
  await device.openAuction(auctionId);
  return device;
}

async function startOfflineDeviceWithLot(user = admin) {
  const lot = await createTestLot(admin, { title: "Chair" });
  const device = await startDevice(user, lot.auctionId);
  device.setNetworkState("offline");
  return {
    device,
    lot,
    auctionId: lot.auctionId,
    mutations: device.engine.mutations,
  };
}

async function reconnectAndFlush(device) {
  device.setNetworkState("online");
  await expect
    .poll(() => device.listChanges().filter(change => !change.refusal))
    .toEqual([]);
}

async function listServerLots(auctionId) {
  return (await admin.api.lot.list({ id: auctionId })).items;
}

test("keystrokes in one field coalesce into one pending change", async () => {
  const { device, lot, mutations } = await startOfflineDeviceWithLot();
  for (const title of ["O", "Oa", "Oak"])
    await mutations.updateRow("lot", lot.id, { title });

  expect(await device.storage.outboxStorage.loadChanges()).toMatchObject([
    { patch: { title: "Oak" } },
  ]);
});

test("an offline edit survives a restart", async () => {
  const { device, lot, mutations } = await startOfflineDeviceWithLot();
  await mutations.updateRow("lot", lot.id, { title: "Oak chair" });

  await device.restart();
  await device.engine.openScope(lot.auctionId);

  expect(device.engine.replica.findRow("lot", lot.id).title).toBe("Oak chair");
});

test("a create whose response was lost is applied once", async () => {
  const { device, auctionId, mutations } = await startOfflineDeviceWithLot();
  await reconnectAndFlush(device);
  await expect
    .poll(() => device.engine.replica.store.getState().isOnline)
    .toBe(true);
  await mutations.createRow("lot", {
    auctionId,
    lotNumber: "2",
    fallbackLotNumber: 3,
  });
  device.setNetworkState("losingResponses");
  await expect.poll(() => listServerLots(auctionId)).toHaveLength(2);

  await reconnectAndFlush(device);

  expect(await listServerLots(auctionId)).toHaveLength(2);
  expect(device.notices).toEqual([]);
});

test("a taken provisional number moves only that lot, above the outbox's numbers", async () => {
  const { device, auctionId, mutations } = await startOfflineDeviceWithLot();
  for (const number of [2, 3, 4]) {
    await mutations.createRow("lot", {
      auctionId,
      lotNumber: String(number),
      fallbackLotNumber: number + 1,
    });
  }
  await cataloger.api.lot.create({ auctionId });

  await reconnectAndFlush(device);

  const lots = await listServerLots(auctionId);
  expect(lots.map(lot => [lot.lotNumber, lot.renumberedFrom])).toEqual([
    ["1", null],
    ["2", null],
    ["3", null],
    ["4", null],
    ["5", "2"],
  ]);
});

test("a stale edit reports the other editor and the replaced value", async () => {
  const { device, lot, mutations } = await startOfflineDeviceWithLot();
  await mutations.updateRow("lot", lot.id, { title: "Mine" });
  await cataloger.api.lot.update({
    id: lot.id,
    baseVersion: lot.version,
    title: "Theirs",
  });

  await reconnectAndFlush(device);

  expect(device.notices).toMatchObject([
    {
      conflicts: [{ field: "title", editor: "Maya", replacedValue: "Theirs" }],
    },
  ]);
});

test("a forbidden edit is rolled back and its text is kept", async () => {
  const photographer = await createColleague(server, admin, "photographer");
  const { device, lot, mutations } =
    await startOfflineDeviceWithLot(photographer);
  await mutations.updateRow("lot", lot.id, { title: "Forbidden" });

  await reconnectAndFlush(device);

  expect(device.engine.replica.findRow("lot", lot.id).title).toBe("Chair");
  expect(device.listChanges()).toMatchObject([
    { patch: { title: "Forbidden" }, refusal: { code: "FORBIDDEN" } },
  ]);
});

test("a refusal does not block later changes", async () => {
  const { device, lot, auctionId, mutations } =
    await startOfflineDeviceWithLot();
  await mutations.createRow("lot", { auctionId, lotNumber: lot.lotNumber });
  await mutations.updateRow("lot", lot.id, { title: "Later edit" });

  await reconnectAndFlush(device);

  expect(await listServerLots(auctionId)).toMatchObject([
    { title: "Later edit" },
  ]);
});

test("resubmitting a refused lot also delivers its photo", async () => {
  const { device, lot, auctionId, mutations } =
    await startOfflineDeviceWithLot();
  const lotId = await mutations.createRow("lot", {
    auctionId,
    lotNumber: lot.lotNumber,
  });
  await mutations.addPhoto(photoUri, { lotId }, auctionId);
  await reconnectAndFlush(device);

  await mutations.resubmitRefusal(device.listChanges()[0].refusal, change =>
    change.entity === "lot"
      ? { ...change, patch: { auctionId, lotNumber: "9" } }
      : change,
  );
  await reconnectAndFlush(device);

  expect((await admin.api.photo.list({ id: lotId })).items).toMatchObject([
    { uploadState: "uploaded" },
  ]);
});

test("a photo's local file is removed only after the server confirms it", async () => {
  const { device, lot, auctionId, mutations } =
    await startOfflineDeviceWithLot();
  const photoId = await mutations.addPhoto(
    photoUri,
    { lotId: lot.id },
    auctionId,
  );
  expect(await device.storage.fileStorage.readFile(photoId)).not.toBeNull();

  await reconnectAndFlush(device);

  await expect
    .poll(() => device.storage.fileStorage.readFile(photoId))
    .toBeNull();
});

test("after a 401 the outbox is sent by the member's next session", async () => {
  const user = await createColleague(server, admin, "cataloger");
  const { device, lot, mutations } = await startOfflineDeviceWithLot(user);
  await mutations.updateRow("lot", lot.id, { title: "Kept" });
  await user.api.auth.logout();
  device.setNetworkState("online");
  await expect
    .poll(() => device.notices)
    .toContainEqual({ type: "unauthorized" });

  device.session = await user.api.auth.login({
    email: user.member.email,
    password: TEST_PASSWORD,
  });
  await device.restart();
  await reconnectAndFlush(device);

  expect((await admin.api.lot.get({ id: lot.id })).title).toBe("Kept");
});

test("entity.changed pulls a colleague's delete", async () => {
  const lot = await createTestLot(admin);
  const device = await startDevice(admin, lot.auctionId);
  await cataloger.api.lot.delete({ id: lot.id });

  device.realtime.emitEvent({
    type: "entity.changed",
    scopes: [lot.auctionId],
  });

  await expect
    .poll(() =>
      device.engine.replica.listRows("lot", "auctionId", lot.auctionId),
    )
    .toEqual([]);
});

test("the rows of an entity.changed event are shown without a pull", async () => {
  const { device, lot } = await startOfflineDeviceWithLot();

  device.realtime.emitEvent({
    type: "entity.changed",
    scopes: [lot.auctionId],
    records: [
      {
        entity: "lot",
        row: { ...lot, version: lot.version + 1, title: "Stool" },
      },
    ],
  });

  expect(device.engine.replica.findRow("lot", lot.id).title).toBe("Stool");
});

test("a refusal in the middle of a batch refuses only that change", async () => {
  const { device, auctionId, mutations } = await startOfflineDeviceWithLot();
  for (const lotNumber of ["2", "1", "3"])
    await mutations.createRow("lot", { auctionId, lotNumber });

  await reconnectAndFlush(device);

  expect(device.listChanges()).toMatchObject([
    { patch: { lotNumber: "1" }, refusal: { code: "LOT_NUMBER_USED" } },
  ]);
  expect(await listServerLots(auctionId)).toHaveLength(3);
});

test("a synchronous bulk edit notifies components twice", async () => {
  const { device, auctionId, mutations } = await startOfflineDeviceWithLot();
  await expect
    .poll(() => device.engine.replica.store.getState().isOnline)
    .toBe(false);
  const notifiedCounts = [];
  device.engine.replica.viewStore.subscribe(state =>
    notifiedCounts.push(state.changes.length),
  );

  await Promise.all(
    Array.from({ length: 50 }, () =>
      mutations.createRow("lot", { auctionId, lotNumber: "9" }),
    ),
  );

  expect(notifiedCounts).toEqual([1, 50]);
});

test("NUL and an unpaired surrogate do not block the outbox", async () => {
  const { device, lot, mutations } = await startOfflineDeviceWithLot();
  await mutations.updateRow("lot", lot.id, { title: "Oak\0 chair\ud83e" });

  await reconnectAndFlush(device);

  expect((await admin.api.lot.get({ id: lot.id })).title).toBe("Oak chair");
});
