import fc from "fast-check";
import { afterAll, expect, onTestFinished, test } from "vitest";

import { createJpeg, createTestLot } from "@lotwright/dev/testing/test-catalog";
import { TestDevice } from "@lotwright/dev/testing/test-device";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
const admin = await createAdmin(server);
const { api } = admin;
afterAll(() => server.close());

const splitLot = (lot, photoIds = []) =>
  api.lot.split({ id: lot.id, parts: [{ photoIds: [] }, { photoIds }] });

async function mergeWithNewAuction(lot) {
  const { auctionId } = await createTestLot(admin);
  return api.auction.merge({
    title: "Merged",
    auctionIds: [auctionId, lot.auctionId],
  });
}

async function pullRows(scope, entity) {
  const { records } = await api.sync.pull({ scope });
  return records
    .filter(record => record.entity === entity)
    .map(({ row }) => row);
}

function ignoreUsedNumber(error) {
  if (error.code !== "LOT_NUMBER_USED") throw error;
}

/** Resolves to the id of the auction that holds the lots afterward. */
async function applyStep(auctionId, { operation, lotIndex, value }) {
  const lots = await pullRows(auctionId, "lot");
  const lot = lots[lotIndex % lots.length];
  const { id } = lot;
  if (operation === "merge") return (await mergeWithNewAuction(lot)).id;
  if (operation === "delete") await api.lot.delete({ id });
  if (operation === "restore")
    await api.lot.restore({ id }).catch(ignoreUsedNumber);
  if (operation === "renumber")
    await api.lot
      .update({ id, baseVersion: 0, lotNumber: String(value) })
      .catch(ignoreUsedNumber);
  if (operation === "split" && !lot.deletedAt) {
    const { items } = await api.photo.list({ id });
    await splitLot(
      lot,
      items.slice(0, value).map(photo => photo.id),
    );
  }
  return auctionId;
}

const stepArbitrary = fc.record({
  operation: fc.constantFrom("split", "merge", "renumber", "delete", "restore"),
  lotIndex: fc.nat(20),
  value: fc.integer({ min: 1, max: 3 }),
});

test("no sequence of operations loses a photo or repeats a lot number", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 12 }),
    async steps => {
      const original = await createTestLot(admin);
      const expectedIds = [];
      while (expectedIds.length < 4)
        expectedIds.push((await api.photo.create({ lotId: original.id })).id);

      let { auctionId } = original;
      for (const step of steps) auctionId = await applyStep(auctionId, step);
      const deletedLots = (await pullRows(auctionId, "lot")).filter(
        lot => lot.deletedAt,
      );
      for (const [index, { id }] of deletedLots.entries())
        await api.lot.restore({ id, lotNumber: `R${index}` });

      const { items: lots } = await api.lot.list({ id: auctionId });
      const photoPages = await Promise.all(
        lots.map(({ id }) => api.photo.list({ id })),
      );
      const photoIds = photoPages.flatMap(({ items }) =>
        items.map(photo => photo.id),
      );
      expect(photoIds.sort()).toEqual(expectedIds.sort());
      expect(new Set(lots.map(lot => lot.lotNumber)).size).toBe(lots.length);
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 8 });
});

test("a split copies the text but not the result", async () => {
  const lot = await createTestLot(admin, {
    title: "Chairs",
    saleResult: "sold",
    hammerPrice: "90",
  });
  expect((await splitLot(lot)).items).toMatchObject([
    { id: lot.id, lotNumber: "1A", hammerPrice: "90.00" },
    { lotNumber: "1B", title: "Chairs", saleResult: null, hammerPrice: null },
  ]);
});

test("a split refuses another lot's photo", async () => {
  const photo = await api.photo.create({
    lotId: (await createTestLot(admin)).id,
  });
  await expect(
    splitLot(await createTestLot(admin), [photo.id]),
  ).rejects.toMatchObject({ status: 400 });
});

test.each([
  ["split", splitLot],
  ["merge", mergeWithNewAuction],
])(
  "a photo taken offline reaches its lot after a %s",
  async (_name, restructureLot) => {
    const lot = await createTestLot(admin);
    const device = new TestDevice(server.url, admin);
    onTestFinished(() => device.engine.stop());
    await device.engine.start();
    await device.engine.openScope(lot.auctionId);
    await expect
      .poll(() => device.engine.replica.findRow("lot", lot.id))
      .toBeDefined();
    device.setNetworkState("offline");
    const uri = `data:image/jpeg;base64,${(await createJpeg()).toString("base64")}`;
    const photoId = await device.engine.mutations.addPhoto(
      uri,
      { lotId: lot.id },
      lot.auctionId,
    );

    await restructureLot(lot);
    device.setNetworkState("online");

    await expect
      .poll(async () => (await api.photo.list({ id: lot.id })).items)
      .toMatchObject([{ id: photoId, uploadState: "uploaded" }]);
  },
);
