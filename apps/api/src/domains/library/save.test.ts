import { afterAll, expect, test } from "vitest";

import {
  createJpeg,
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import {
  createTestSavedLot,
  listPulledRows,
} from "@lotwright/dev/testing/test-library";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createColleague,
} from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);

test("a snapshot has the catalog fields and no private ones", async () => {
  const admin = await createAdmin(server);
  const fields = {
    title: "Oak chair",
    quantity: 2,
    estimateLow: "10.00",
    condition: "Worn",
    barcode: "A-1",
  };
  const { snapshot } = await createTestSavedLot(admin, {
    ...fields,
    privateNotes: "Bought for $5",
  });
  expect(snapshot).toMatchObject(fields);
  expect(snapshot).not.toHaveProperty("privateNotes");
});

test("saved photos keep their order and edits", async () => {
  const admin = await createAdmin(server);
  const lot = await createTestLot(admin);
  await uploadTestPhoto(admin, lot.id);
  const { id } = await uploadTestPhoto(admin, lot.id);
  const edit = { rotation: 90, crop: { x: 0, y: 0, w: 0.5, h: 0.5 } };
  await admin.api.photo.update({ id, baseVersion: 0, sortKey: 0, ...edit });

  await admin.api.savedLot.save({ lotId: lot.id });
  expect(await listPulledRows(admin, "savedPhoto")).toMatchObject([
    { sortKey: 1, ...edit },
    { sortKey: 2, rotation: 0 },
  ]);
});

test("a photo that is uploaded after the save joins the saved lot", async () => {
  const admin = await createAdmin(server);
  const { id: lotId } = await createTestLot(admin);
  const { id } = await admin.api.photo.create({ lotId });
  await admin.api.savedLot.save({ lotId });

  const { storageKey } = await admin.api.photo.upload({
    id,
    lotId,
    file: new File([await createJpeg()], "photo.jpg"),
  });
  await expect
    .poll(() => listPulledRows(admin, "savedPhoto"), { timeout: 15_000 })
    .toMatchObject([
      {
        uploadState: "uploaded",
        storageKey: expect.not.stringContaining(storageKey),
      },
    ]);
});

test("overwriting replaces the snapshot and keeps its folder", async () => {
  const admin = await createAdmin(server);
  const { id: folderId } = await admin.api.folder.create({ name: "Chairs" });
  const { id, sourceLotId } = await createTestSavedLot(admin, { folderId });
  await admin.api.lot.update({
    id: sourceLotId,
    baseVersion: 0,
    title: "Elm chair",
  });

  await admin.api.savedLot.saveBatch({
    lotIds: [sourceLotId],
    overwrite: true,
  });
  expect((await admin.api.savedLot.list({})).items).toMatchObject([
    { id, folderId, title: "Elm chair", photoKeys: [expect.any(String)] },
  ]);
});

test("a duplicate has its own storage keys", async () => {
  const admin = await createAdmin(server);
  const { id } = await createTestSavedLot(admin);
  await admin.api.savedLot.duplicate({ savedLotIds: [id] });
  const { items } = await admin.api.savedLot.list({});
  expect(new Set(items.flatMap(item => item.photoKeys)).size).toBe(2);
});

test.each(["folder", "savedLot", "savedPhoto"])(
  "a photographer pulls no %s",
  async entity => {
    const admin = await createAdmin(server);
    const { id: folderId } = await admin.api.folder.create({ name: "Chairs" });
    await createTestSavedLot(admin, { folderId });
    const photographer = await createColleague(server, admin, "photographer");
    expect(await listPulledRows(admin, entity)).toHaveLength(1);
    expect(await listPulledRows(photographer, entity)).toEqual([]);
  },
);

test("a photographer cannot list the library", async () => {
  const admin = await createAdmin(server);
  const { api } = await createColleague(server, admin, "photographer");
  await expect(api.savedLot.list({})).rejects.toMatchObject({ status: 403 });
});

test("another company's lot cannot be saved", async () => {
  const admin = await createAdmin(server);
  const lot = await createTestLot(await createAdmin(server));
  await expect(
    admin.api.savedLot.save({ lotId: lot.id }),
  ).rejects.toMatchObject({ status: 404 });
});
