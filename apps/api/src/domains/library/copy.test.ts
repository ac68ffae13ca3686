import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";

import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { createTestSavedLot } from "@lotwright/dev/testing/test-library";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";
import { auctions } from "@/api/db/schema/auctions";

const server = await startTestServer();
afterAll(server.close);
const { database, media } = server.context;

/** Creates a saved lot, and a target auction whose only lot is number 7. */
async function createFixture() {
  const admin = await createAdmin(server);
  const { api, member } = admin;
  const savedLot = await createTestSavedLot(admin, {
    title: "Oak chair",
    isApproved: true,
  });
  const { auctionId } = await createTestLot(admin, { lotNumber: "7" });
  return {
    api,
    savedLot,
    input: { auctionId, savedLotIds: [savedLot.id] },
    readMaster: storageKey =>
      media.readObject(`${member.companyId}/${storageKey}/master`),
    getCounts: async () => ({
      lotCount: (await api.lot.list({ id: auctionId })).items.length,
      fileCount: (await media.listObjects(member.companyId)).length,
    }),
  };
}

test("copies get the next numbers, no approval and no consigner", async () => {
  const { api, input } = await createFixture();
  const { items } = await api.savedLot.copy({ ...input, copyCount: 2 });
  const expected = {
    title: "Oak chair",
    isApproved: false,
    isLibraryCopy: true,
    consignerId: null,
  };
  expect(items).toMatchObject([
    { ...expected, lotNumber: "8" },
    { ...expected, lotNumber: "9" },
  ]);
});

test("each copy counts as a use", async () => {
  const { api, input } = await createFixture();
  await api.savedLot.copy({ ...input, copyCount: 3 });
  expect((await api.savedLot.list({})).items).toMatchObject([{ useCount: 3 }]);
});

test("a copied photo has the same bytes under a new key", async () => {
  const { api, input, savedLot, readMaster } = await createFixture();
  const [lot] = (await api.savedLot.copy(input)).items;
  const [{ storageKey }] = (await api.photo.list({ id: lot.id })).items;
  expect(savedLot.photoKeys).not.toContain(storageKey);
  expect(
    (await readMaster(storageKey)).equals(
      await readMaster(savedLot.photoKeys[0]),
    ),
  ).toBe(true);
});

test("a retry creates no lots or files", async () => {
  const { api, input, getCounts } = await createFixture();
  const options = { context: { idempotencyKey: randomUUID() } };
  await api.savedLot.copy(input, options);
  const expected = await getCounts();
  await api.savedLot.copy(input, options);
  expect(await getCounts()).toEqual(expected);
});

test("one failed image copy leaves no lots or files", async () => {
  const { api, input, getCounts } = await createFixture();
  const expected = await getCounts();
  vi.spyOn(media, "listObjects").mockRejectedValueOnce(
    new Error("Read failed"),
  );
  await expect(
    api.savedLot.copy({ ...input, copyCount: 3 }),
  ).rejects.toMatchObject({ status: 500 });
  expect(await getCounts()).toEqual(expected);
});

test("a merged auction is rejected", async () => {
  const { api, input } = await createFixture();
  await database
    .update(auctions)
    .set({ status: "merged" })
    .where(eq(auctions.id, input.auctionId));
  await expect(api.savedLot.copy(input)).rejects.toMatchObject({
    code: "AUCTION_MERGED",
  });
});

test("a saved lot with a pending upload is rejected", async () => {
  const { api, input, savedLot } = await createFixture();
  await api.savedPhoto.create({ savedLotId: savedLot.id });
  await expect(api.savedLot.copy(input)).rejects.toThrow(
    "“Oak chair” is still uploading",
  );
});
