import { createTestLot } from "@lotwright/dev/testing/test-catalog";

import { pressButton, readDownload } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("the CSV of 5 lots has a header and 5 rows with quotes escaped", async ({
  admin,
  openDevice,
}) => {
  const { id: auctionId } = await admin.api.auction.create({ title: "Sale" });
  const lotNumbers = ["1", "2", "3", "4", "5"];
  for (const lotNumber of lotNumbers)
    await admin.api.lot.create({
      auctionId,
      lotNumber,
      title: "Bowl",
      description: 'Marked "925"',
    });
  const page = await openDevice(admin, `/auction/${auctionId}`);

  await pressButton(page, "Export");
  const csv = await readDownload(page, () => pressButton(page, /Lots CSV/));

  expect(csv.toString().trimEnd().split("\r\n")).toEqual([
    "LotNumber,Title,Description,Quantity,StartingBid,EstimateLow,EstimateHigh,Consigner,ImageFilenames",
    ...lotNumbers.map(lotNumber => `${lotNumber},Bowl,"Marked ""925""",1,,,,,`),
  ]);
});

test("titles over HiBid's limit are shortened at once @phone", async ({
  admin,
  openDevice,
}) => {
  const { id } = await admin.api.auction.create({
    title: "Sale",
    platform: "hibid",
  });
  await admin.api.lot.create({
    auctionId: id,
    title:
      "Carved Mahogany Side Chair with Needlepoint Seat, Chippendale Style",
  });
  const page = await openDevice(admin, `/auction/${id}/export`);

  await pressButton(page, /a title over 50 characters/);
  await pressButton(page, "Shorten 1 title");

  await expect
    .poll(async () => (await admin.api.lot.list({ id })).items[0].title)
    .toBe("Carved Mahogany Side Chair Chippendale Style");
});

test("a lot that is already relisted names its copy @phone", async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin, { saleResult: "unsold" });
  const { id } = await admin.api.auction.create({ title: "Fall Sale" });
  await admin.api.importJob.relistLots({ auctionId: id, lotIds: [lot.id] });
  const page = await openDevice(admin, `/auction/${lot.auctionId}/export`);
  await pressButton(page, /^Relist unsold lots/);
  await expect(page.getByText("Lot 1 in Fall Sale")).toBeVisible();
});
