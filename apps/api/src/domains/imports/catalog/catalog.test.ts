import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";

import { FORMAT_NAMES } from "@lotwright/core/platforms";
import { startHttpServer } from "@lotwright/dev/testing/http-server";
import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import {
  buildImportInput,
  runTestImport,
} from "@lotwright/dev/testing/test-imports";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const feedServer = await startHttpServer(
  ({ url }) => new Response(`Lot,Title\n1,${new URL(url).pathname}`),
);
const server = await startTestServer({
  environment: { HIBID_FEED_URL: `${feedServer.url}/{id}/{type}` },
});
afterAll(() => server.close().then(feedServer.close));
const admin = await createAdmin(server);
const { api } = admin;

async function importLots(content, overrides) {
  const { auctionId } = await runTestImport(admin, content, overrides);
  return (await api.lot.list({ id: auctionId })).items;
}

async function createAuctionWithLotDefaults() {
  const { id, version } = await api.auction.create({ title: "Sale" });
  const consigner = await api.consigner.create({
    auctionId: id,
    code: "MIL",
    name: "Mill House",
  });
  return api.auction.update({
    id,
    baseVersion: version,
    defaultConsignerId: consigner.id,
    defaultStartingBid: "5",
  });
}

async function listConsignerCodes(lots) {
  const { items } = await api.consigner.list({ id: lots[0].auctionId });
  return lots.map(lot => items.find(({ id }) => id === lot.consignerId)?.code);
}

test("a HiBid quantity makes the amounts per item", async () => {
  expect(await importLots("Lot,Quantity,Start Bid Each\n1,6,2")).toMatchObject([
    { quantity: 6, startingBid: "2.00", isPricedPerItem: true },
  ]);
});

test("LiveAuctioneers HTML becomes text", async () => {
  const [lot] = await importLots(
    "Lot,Description\n1,Cup &amp; lid<br>9&quot;",
    { platform: "liveauctioneers" },
  );
  expect(lot.description).toBe('Cup & lid\n9"');
});

test("consigner codes match case-insensitively", async () => {
  const [first, second] = await importLots("Lot,Seller Code\n1,MIL\n2,mil");
  expect(first.consignerId).toEqual(expect.any(String));
  expect(second.consignerId).toBe(first.consignerId);
});

test("long consigner names with the same initials stay distinct", async () => {
  const lots = await importLots(
    "Lot,Consignor\n1,Estate of Margaret Whitfield\n2,Estate of Margaret Wood",
  );
  expect(new Set(lots.map(lot => lot.consignerId)).size).toBe(2);
});

test("a long title is cut at a word and kept in the description", async () => {
  const title = "Walnut ".repeat(15).trim();
  expect(await importLots(`Lot,Title\n1,${title}`)).toMatchObject([
    { title: "Walnut ".repeat(11).trim(), description: title },
  ]);
});

test("valid rows are imported and the others are listed by row", async () => {
  const { id, counts } = await runTestImport(
    admin,
    "Lot,LowEst\n1,50\n1,20\n2,ask\n,5\n3,5",
  );
  const errorsCsv = await (await api.importJob.getErrorsCsv({ id })).text();
  expect(counts).toEqual({ lots: 2, photos: 0, errors: 3 });
  expect(errorsCsv.trim().split("\r\n")).toEqual([
    "Row,Problem",
    "3,Lot number 1 is already used in row 2",
    "4,Low estimate “ask” is not an amount",
    "5,There is no lot number",
  ]);
});

test("a total row is not imported as a lot", async () => {
  expect(await importLots("Lot,LowEst\n1,50\nTotal,50")).toHaveLength(1);
});

test("the preview names the columns that it skips", async () => {
  const { notes } = await api.importJob.preview(
    buildImportInput("Lot,Maker\n1,Stickley"),
  );
  expect(notes).toEqual(["Skipped columns: Maker."]);
});

test("the preview names the sheets that it skips", async () => {
  const workbook = await writeXlsxFile([
    { sheet: "Day 1", data: [["Lot"], ["1"]] },
    { sheet: "Day 2", data: [["Lot"], ["2"]] },
    { sheet: "Empty", data: [] },
  ]).toBuffer();
  const { notes } = await api.importJob.preview(buildImportInput(workbook));
  expect(notes).toEqual([expect.stringContaining("Skipped sheets: Day 2.")]);
});

test("a new lot takes the auction's defaults for its empty cells", async () => {
  const { id, defaultConsignerId } = await createAuctionWithLotDefaults();
  expect(
    await importLots("Lot,StartingBid,Seller Code\n1,,", { auctionId: id }),
  ).toMatchObject([{ startingBid: "5.00", consignerId: defaultConsignerId }]);
});

test("a row's own values override the auction's defaults", async () => {
  const { id } = await createAuctionWithLotDefaults();
  const lots = await importLots("Lot,StartingBid,Seller Code\n1,9,RIV", {
    auctionId: id,
  });
  expect(lots).toMatchObject([{ startingBid: "9.00" }]);
  expect(await listConsignerCodes(lots)).toEqual(["RIV"]);
});

test("the preview names the defaults that new lots take", async () => {
  const { id } = await createAuctionWithLotDefaults();
  const { notes } = await api.importJob.preview(
    buildImportInput("Lot\n1", { auctionId: id }),
  );
  expect(notes).toEqual([
    expect.stringContaining("go to Mill House"),
    expect.stringContaining("start at $5"),
  ]);
});

test("a file without a valid row fails and creates no auction", async () => {
  expect(await runTestImport(admin, "Lot,LowEst\n1,ask")).toMatchObject({
    status: "failed",
    auctionId: null,
  });
});

test("columns map a file that has no header", async () => {
  expect(
    await importLots("Anvil,x,7", { columns: "title,,lotNumber" }),
  ).toMatchObject([{ lotNumber: "7", title: "Anvil" }]);
});

test.each([
  ["keep", "Mine"],
  ["replace", "Theirs"],
])(
  "existingValues=%s fills empty fields and gives the title %j",
  async (existingValues, title) => {
    const { auctionId } = await createTestLot(admin, { title: "Mine" });
    expect(
      await importLots("Lot,Title,LowEst\n1,Theirs,5", {
        auctionId,
        existingValues,
      }),
    ).toMatchObject([{ title, estimateLow: "5.00" }]);
  },
);

test("per-item amounts are not mixed with a lot's own totals", async () => {
  const { auctionId } = await createTestLot(admin, { reserve: "60" });
  expect(
    await importLots("Lot,Quantity,Start Bid Each\n1,6,2", { auctionId }),
  ).toMatchObject([
    { isPricedPerItem: false, reserve: "60.00", startingBid: null },
  ]);
});

test("an auction ID is fetched from the feed", async () => {
  expect(
    await importLots("", { file: undefined, externalId: "42" }),
  ).toMatchObject([{ title: "/42/auction" }]);
});

test("without a feed, the error says how to get the file", async () => {
  await expect(
    api.importJob.start({
      platform: "liveauctioneers",
      type: "auction",
      externalId: "42",
    }),
  ).rejects.toThrow("seller account");
});

test.each(FORMAT_NAMES)(
  "importing an auction's own %s export replaces nothing",
  async format => {
    const fields = { quantity: 6, startingBid: "2", description: "Goblets" };
    const { auctionId } = await createTestLot(admin, fields);
    await createTestLot(admin, { ...fields, auctionId, isPricedPerItem: true });
    const csv = await (
      await api.export.getLotsCsv({ id: auctionId, format })
    ).text();

    const preview = await api.importJob.preview(
      buildImportInput(csv, { auctionId, platform: format }),
    );

    expect(preview).toMatchObject({
      lotCount: 2,
      replacements: [],
      problems: [],
    });
  },
);

test("Standard export then import is the identity", async () => {
  const unit = fc.constantFrom(..."a1 ,;\t\r\n\"'=+-@(|é🪑", "&amp;", "<br>");
  const text = fc.string({ unit, maxLength: 12 });
  const amount = (min, max) =>
    fc.option(fc.integer({ min, max }).map(cents => (cents / 100).toFixed(2)));
  const lotFields = fc.record(
    {
      title: text,
      description: text,
      quantity: fc.integer({ min: 1, max: 1_000_000 }),
      startingBid: amount(0, 1e9),
      estimateLow: amount(0, 1e6),
      estimateHigh: amount(1e6, 1e9),
    },
    { noNullPrototype: true },
  );

  const consignerCode = fc.string({
    unit: fc.constantFrom(..."A07,;\"'=+-@É"),
    minLength: 1,
    maxLength: 6,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(lotFields, { minLength: 12, maxLength: 20 }),
      fc.uniqueArray(consignerCode, { minLength: 6, maxLength: 10 }),
      async (lots, codes) => {
        const { id } = await api.auction.create({ title: "Sale" });
        const consigners = await Promise.all(
          codes.map(code =>
            api.consigner.create({ auctionId: id, code, name: "Mill House" }),
          ),
        );
        for (const [index, lot] of lots.entries())
          await api.lot.create({
            ...lot,
            auctionId: id,
            consignerId: consigners[index]?.id,
          });
        const csv = await (await api.export.getLotsCsv({ id })).text();

        const importedLots = await importLots(csv);

        expect(importedLots).toMatchObject(lots);
        expect(await listConsignerCodes(importedLots)).toEqual(
          lots.map((_lot, index) => codes[index]),
        );
      },
    ),
    { seed: 10, numRuns: 3, endOnFailure: true },
  );
});
