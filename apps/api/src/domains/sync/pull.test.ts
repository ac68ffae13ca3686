import { afterAll, expect, test } from "vitest";

import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";
import { runWrite } from "@/api/db/run-write";

const server = await startTestServer();
afterAll(server.close);
const admin = await createAdmin(server);

test("a reader misses no row during concurrent writes", async () => {
  const { id: auctionId } = await admin.api.auction.create({ title: "Sale" });
  const pulledIds = new Set();
  let cursor = "";
  async function pullOnce() {
    const page = await admin.api.sync.pull({ scope: auctionId, cursor });
    for (const { row } of page.records) pulledIds.add(row.id);
    cursor = page.cursor;
  }

  let isWriting = true;
  Promise.all(
    Array.from({ length: 40 }, () => admin.api.lot.create({ auctionId })),
  ).finally(() => {
    isWriting = false;
  });
  while (isWriting) await pullOnce();
  await pullOnce();

  expect(pulledIds.size).toBe(40);
});

test("a large scope is paged without gaps or repeats", async () => {
  const { id: auctionId, companyId } = await admin.api.auction.create({
    title: "Sale",
  });
  const lots = Array.from({ length: 2001 }, (_lot, index) => ({
    auctionId,
    lotNumber: String(index),
    sortKey: index,
  }));
  await runWrite(
    server.context.database,
    { companyId, memberId: null },
    writer => writer.insertRows("lot", lots),
  );

  const firstPage = await admin.api.sync.pull({ scope: auctionId });
  const secondPage = await admin.api.sync.pull({
    scope: auctionId,
    cursor: firstPage.cursor,
  });

  const pulledNumbers = [...firstPage.records, ...secondPage.records].map(
    ({ row }) => row.lotNumber,
  );
  expect(pulledNumbers).toEqual(lots.map(lot => lot.lotNumber));
});

test.each([
  ["another role", cursor => cursor.replace("admin", "photographer")],
  ["another epoch", cursor => `0${cursor}`],
  ["a future version", cursor => `${cursor}000`],
])("a cursor from %s resets the scope", async (_name, alterCursor) => {
  const { id, auctionId: scope } = await createTestLot(admin);
  const { cursor } = await admin.api.sync.pull({ scope });
  expect(
    await admin.api.sync.pull({ scope, cursor: alterCursor(cursor) }),
  ).toMatchObject({ isReset: true, records: [{ row: { id } }] });
});
