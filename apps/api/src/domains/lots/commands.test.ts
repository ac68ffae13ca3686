import { afterAll, expect, test } from "vitest";

import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createColleague,
} from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);
const admin = await createAdmin(server);
const cataloger = await createColleague(server, admin, "cataloger");
const photographer = await createColleague(server, admin, "photographer");

function updateLot(user, lot, patch) {
  return user.api.lot.update({
    id: lot.id,
    baseVersion: lot.version,
    ...patch,
  });
}

async function listLotNumbers(auctionId) {
  return (await admin.api.lot.list({ id: auctionId })).items.map(
    lot => lot.lotNumber,
  );
}

test("concurrent creates take consecutive numbers", async () => {
  const { auctionId } = await createTestLot(admin);
  await Promise.all(
    Array.from({ length: 4 }, () => admin.api.lot.create({ auctionId })),
  );
  expect(await listLotNumbers(auctionId)).toEqual(["1", "2", "3", "4", "5"]);
});

test("a duplicate number is rejected after normalization", async () => {
  const { auctionId } = await createTestLot(admin, { lotNumber: "7A" });
  await expect(
    admin.api.lot.create({ auctionId, lotNumber: " 007a " }),
  ).rejects.toMatchObject({ status: 409, message: "Lot number already used" });
});

test("a repeated Idempotency-Key creates one lot", async () => {
  const { id: auctionId } = await admin.api.auction.create({ title: "Sale" });
  const createOnce = () =>
    admin.api.lot.create({ auctionId }, { context: { idempotencyKey: "key" } });
  await Promise.all([createOnce(), createOnce()]);
  expect(await listLotNumbers(auctionId)).toEqual(["1"]);
});

test("stale writes to different fields merge without a conflict", async () => {
  const lot = await createTestLot(admin);
  await updateLot(cataloger, lot, { title: "Chair" });
  expect(await updateLot(admin, lot, { description: "Oak" })).toMatchObject({
    title: "Chair",
    description: "Oak",
    conflicts: [],
  });
});

test("a member's own earlier write is not a conflict", async () => {
  const lot = await createTestLot(admin);
  await updateLot(admin, lot, { title: "First" });
  expect((await updateLot(admin, lot, { title: "Second" })).conflicts).toEqual(
    [],
  );
});

test("changing text clears approval", async () => {
  const lot = await createTestLot(admin, { title: "Chair", isApproved: true });
  expect((await updateLot(admin, lot, { title: "Table" })).isApproved).toBe(
    false,
  );
});

test("a low estimate above the stored high estimate is rejected", async () => {
  const lot = await createTestLot(admin, { estimateHigh: "90" });
  await expect(
    updateLot(admin, lot, { estimateLow: "$1,200" }),
  ).rejects.toMatchObject({
    status: 400,
    message: "The low estimate is above the high estimate",
  });
});

test("NUL and unpaired surrogates are removed from text", async () => {
  expect((await createTestLot(admin, { title: "a\0b\ud83d 🪑" })).title).toBe(
    "ab 🪑",
  );
});

test("deleting a lot lowers the auction's lot count", async () => {
  const lot = await createTestLot(admin);
  await createTestLot(admin, { auctionId: lot.auctionId });
  await admin.api.lot.delete({ id: lot.id });
  expect((await admin.api.auction.get({ id: lot.auctionId })).lotCount).toBe(1);
});

test("a photographer cannot create a lot with text", async () => {
  const { auctionId } = await createTestLot(admin);
  await expect(
    photographer.api.lot.create({ auctionId, title: "Chair" }),
  ).rejects.toMatchObject({ status: 403 });
});

test("a photographer does not receive the reserve", async () => {
  const lot = await createTestLot(admin, { reserve: "500" });
  expect((await photographer.api.lot.get({ id: lot.id })).reserve).toBeNull();
});

test("another company's lot is not found", async () => {
  const lot = await createTestLot(admin);
  await expect(
    updateLot(await createAdmin(server), lot, { title: "Stolen" }),
  ).rejects.toMatchObject({ status: 404 });
});
