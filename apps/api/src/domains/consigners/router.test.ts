import { afterAll, expect, test } from "vitest";

import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
const admin = await createAdmin(server);
const { api } = admin;
afterAll(() => server.close());

async function createAuctionWithDefaults() {
  const { id: auctionId } = await api.auction.create({
    title: "Sale",
    defaultStartingBid: "5",
  });
  const { id: consignerId } = await api.consigner.create({
    auctionId,
    name: "Mill House",
    code: "MIL",
  });
  await api.auction.update({
    id: auctionId,
    baseVersion: 0,
    defaultConsignerId: consignerId,
  });
  return { auctionId, consignerId };
}

test("a new lot gets the auction's consigner and starting bid", async () => {
  const { auctionId, consignerId } = await createAuctionWithDefaults();
  expect(await api.lot.create({ auctionId })).toMatchObject({
    consignerId,
    startingBid: "5.00",
  });
});

test("a library copy gets the starting bid but no consigner", async () => {
  const { auctionId } = await createAuctionWithDefaults();
  const savedLot = await api.savedLot.save({
    lotId: (await createTestLot(admin)).id,
  });
  const { items } = await api.savedLot.copy({
    auctionId,
    savedLotIds: [savedLot.id],
  });
  expect(items).toMatchObject([{ consignerId: null, startingBid: "5.00" }]);
});

test("deleting a consigner unlinks their lots", async () => {
  const { auctionId, consignerId } = await createAuctionWithDefaults();
  const { id } = await api.lot.create({ auctionId });
  await api.consigner.delete({ id: consignerId });
  expect(await api.lot.get({ id })).toMatchObject({ consignerId: null });
});

test("a code is unique in its auction", async () => {
  const { auctionId } = await createAuctionWithDefaults();
  await expect(
    api.consigner.create({ auctionId, name: "Miller", code: "mil" }),
  ).rejects.toMatchObject({ status: 409 });
});

test("a consigner of several auctions is listed once", async () => {
  await createAuctionWithDefaults();
  await createAuctionWithDefaults();
  expect((await api.consigner.list({ query: "mill" })).items).toHaveLength(1);
});
