import { afterAll, expect, test } from "vitest";

import { createTestSavedLot } from "@lotwright/dev/testing/test-library";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);

/** Creates Furniture › Chairs, with one saved lot in Chairs. */
async function createFixture() {
  const admin = await createAdmin(server);
  const { api } = admin;
  const parent = await api.folder.create({ name: "Furniture" });
  const child = await api.folder.create({
    name: "Chairs",
    parentId: parent.id,
  });
  const savedLot = await createTestSavedLot(admin, { folderId: child.id });
  const moveFolder = ({ id }, target) =>
    api.folder.update({ id, baseVersion: 0, parentId: target.id });
  return { api, parent, child, savedLot, moveFolder };
}

test("siblings cannot share a name in any letter case", async () => {
  const { api } = await createFixture();
  await expect(
    api.folder.create({ name: " FURNITURE " }),
  ).rejects.toMatchObject({ status: 409 });
});

test("a folder cannot move into its descendant", async () => {
  const { parent, child, moveFolder } = await createFixture();
  await expect(moveFolder(parent, child)).rejects.toThrow("inside itself");
});

test("of two concurrent moves that would form a cycle, one is rejected", async () => {
  const { api, parent, moveFolder } = await createFixture();
  const sibling = await api.folder.create({ name: "Cameras" });
  const results = await Promise.allSettled([
    moveFolder(parent, sibling),
    moveFolder(sibling, parent),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);
});

test("deleting a folder moves its saved lots up by default", async () => {
  const { api, parent, child } = await createFixture();
  await api.folder.delete({ id: child.id });
  expect((await api.savedLot.list({})).items).toMatchObject([
    { folderId: parent.id },
  ]);
});

test("a folder that moves up gets a suffix if its name is taken", async () => {
  const { api, parent, child } = await createFixture();
  await api.folder.create({ name: "Chairs" });
  await api.folder.delete({ id: parent.id });
  expect((await api.folder.list({})).items).toMatchObject([
    { name: "Chairs" },
    { id: child.id, name: "Chairs (2)", parentId: null },
  ]);
});

test("deleting with contents deletes the whole subtree", async () => {
  const { api, parent } = await createFixture();
  await api.folder.delete({ id: parent.id, contents: "delete" });
  expect((await api.folder.list({})).items).toEqual([]);
  expect((await api.savedLot.list({})).items).toEqual([]);
});

test("restoring a folder restores only the rows that were deleted with it", async () => {
  const { api, parent, child, savedLot } = await createFixture();
  const [duplicate] = (
    await api.savedLot.duplicate({ savedLotIds: [savedLot.id] })
  ).items;
  await api.savedLot.delete({ id: duplicate.id });
  await api.folder.delete({ id: parent.id, contents: "delete" });

  await api.folder.restore({ id: parent.id });
  expect((await api.folder.list({})).items).toHaveLength(2);
  expect((await api.savedLot.list({})).items).toMatchObject([
    { id: savedLot.id, folderId: child.id },
  ]);
});

test("a saved lot whose folder was deleted is restored to the top level", async () => {
  const { api, child, savedLot } = await createFixture();
  await api.folder.delete({ id: child.id, contents: "delete" });
  expect(await api.savedLot.restore({ id: savedLot.id })).toMatchObject({
    folderId: null,
  });
});
