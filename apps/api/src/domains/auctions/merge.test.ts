import { afterAll, expect, test } from "vitest";

import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { runTestImport } from "@lotwright/dev/testing/test-imports";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
const admin = await createAdmin(server);
const { api } = admin;
afterAll(() => server.close());

/** Creates an auction with one lot, whose consigner has the code MIL. */
async function createConsignedLot(consignerFields = {}) {
  const { id: auctionId } = await api.auction.create({ title: "Source" });
  const consigner = await api.consigner.create({
    auctionId,
    code: "MIL",
    name: "Mill House",
    ...consignerFields,
  });
  return api.lot.create({ auctionId, consignerId: consigner.id });
}

function mergeAuctionsOf(lots, consignerResolutions) {
  return api.auction.merge({
    title: "Merged",
    auctionIds: lots.map(lot => lot.auctionId),
    consignerResolutions,
  });
}

async function listConsignersByLot(auctionId) {
  const { records } = await api.sync.pull({ scope: auctionId });
  const { items } = await api.lot.list({ id: auctionId });
  return items.map(
    lot => records.find(({ row }) => row.id === lot.consignerId).row,
  );
}

/** Creates an auction whose lot 1 was won by bidder 7. */
async function createWonLot(bidderName) {
  const lot = await createTestLot(admin, { lotNumber: "1" });
  await runTestImport(admin, `Lot,Bidder,Bidder Name\n1,7,${bidderName}`, {
    auctionId: lot.auctionId,
    type: "pickList",
  });
  return lot;
}

test("lots are numbered from 1 in source order, then in sale order", async () => {
  const third = await createTestLot(admin, { lotNumber: "1" });
  const second = await createTestLot(admin, { lotNumber: "10" });
  const first = await api.lot.create({
    auctionId: second.auctionId,
    lotNumber: "2",
  });
  const { id } = await mergeAuctionsOf([first, third]);
  expect((await api.lot.list({ id })).items).toMatchObject([
    { id: first.id, lotNumber: "1", origins: [{ lotNumber: "2" }] },
    { id: second.id, lotNumber: "2" },
    { id: third.id, lotNumber: "3" },
  ]);
});

test("the merged auction takes the first platform that a source names", async () => {
  const { id } = await api.auction.create({
    title: "Source",
    platform: "hibid",
  });
  const merged = await mergeAuctionsOf([
    await createTestLot(admin),
    { auctionId: id },
  ]);
  expect(merged.platform).toBe("hibid");
});

test("pick list items move with their lots", async () => {
  const { id } = await mergeAuctionsOf([
    await createWonLot("Jo"),
    await createWonLot("Jo"),
  ]);
  expect((await api.pickListItem.list({ id })).items).toMatchObject([
    { lotNumber: "1", bidderNumber: "7" },
    { lotNumber: "2", bidderNumber: "7" },
  ]);
});

test("different bidders with one number stay distinct", async () => {
  const { id } = await mergeAuctionsOf([
    await createWonLot("Jo"),
    await createWonLot("Sam"),
  ]);
  expect((await api.pickListItem.list({ id })).items).toMatchObject([
    { bidderName: "Jo", bidderNumber: "7" },
    { bidderName: "Sam", bidderNumber: "7-2" },
  ]);
});

test("a source refuses new lots", async () => {
  const lot = await createTestLot(admin);
  await mergeAuctionsOf([lot, await createTestLot(admin)]);
  await expect(
    api.lot.create({ auctionId: lot.auctionId }),
  ).rejects.toMatchObject({ code: "AUCTION_MERGED" });
});

test("a merge resets the source's scope on devices", async () => {
  const lot = await createTestLot(admin);
  const { cursor } = await api.sync.pull({ scope: lot.auctionId });
  await mergeAuctionsOf([lot, await createTestLot(admin)]);
  expect(await api.sync.pull({ scope: lot.auctionId, cursor })).toMatchObject({
    isReset: true,
    records: [],
  });
});

test("equal consigners become one", async () => {
  const { id } = await mergeAuctionsOf([
    await createConsignedLot(),
    await createConsignedLot(),
  ]);
  const [first, second] = await listConsignersByLot(id);
  expect(second.id).toBe(first.id);
});

test("a late link to a duplicate consigner resolves to the retained one", async () => {
  const [first, second] = [
    await createConsignedLot(),
    await createConsignedLot(),
  ];
  const { id } = await mergeAuctionsOf([first, second]);
  const lot = await api.lot.create({
    auctionId: id,
    consignerId: second.consignerId,
  });
  expect(lot.consignerId).toBe(first.consignerId);
});

test.each([{ name: "Miller" }, { commissionPct: "20" }])(
  "an unresolved difference in %j is refused",
  async fields => {
    const lots = [await createConsignedLot(), await createConsignedLot(fields)];
    await expect(mergeAuctionsOf(lots)).rejects.toMatchObject({
      code: "CONFLICT",
    });
  },
);

test("a chosen consigner gets all lots of the code", async () => {
  const lots = [
    await createConsignedLot(),
    await createConsignedLot({ name: "Miller" }),
  ];
  const { id } = await mergeAuctionsOf(lots, [
    { code: "MIL", consignerId: lots[1].consignerId },
  ]);
  expect(await listConsignersByLot(id)).toMatchObject([
    { name: "Miller" },
    { name: "Miller" },
  ]);
});

test("separate consigners keep their lots under distinct codes", async () => {
  const lots = [
    await createConsignedLot(),
    await createConsignedLot({ name: "Miller" }),
  ];
  const { id } = await mergeAuctionsOf(lots, [
    { code: "MIL", consignerId: null },
  ]);
  expect(await listConsignersByLot(id)).toMatchObject([
    { code: "MIL", name: "Mill House" },
    { code: "MIL-2", name: "Miller" },
  ]);
});
