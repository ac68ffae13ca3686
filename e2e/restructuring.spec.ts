import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";

import {
  chooseMenuItem,
  countUploadedPhotos,
  getButton,
  getField,
  getLotPath,
  getVisibleText,
  pressButton,
  readDownload,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

async function createAuctionWithLots({ api }, title, lotCount) {
  const auction = await api.auction.create({ title });
  for (let index = 1; index <= lotCount; index += 1)
    await api.lot.create({
      auctionId: auction.id,
      title: `${title} item ${index}`,
    });
  return auction;
}

test("splitting lot 12 in three assigns its photos by tap and drag @desktop", async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin, { lotNumber: "12" });
  for (let index = 0; index < 4; index += 1)
    await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, getLotPath(lot));
  await chooseMenuItem(page, "Lot actions", "Split lot");
  await pressButton(page, "More parts");
  await pressButton(page, "Photo 2, in lot 12A");
  const target = await page.getByRole("radio", { name: /12C/ }).boundingBox();
  await getButton(page, "Photo 3, in lot 12A").hover();
  await page.mouse.down();
  await page.mouse.move(target.x + 30, target.y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(getButton(page, "Photo 3, in lot 12C")).toBeVisible();
  await pressButton(page, "Split into 3 lots");

  await expect
    .poll(() => countUploadedPhotos(admin, lot.auctionId))
    .toEqual({ "12A": 2, "12B": 1, "12C": 1 });
});

test("merging 3 and 4 lots gives lots 1 to 7 and read-only sources @phone", async ({
  admin,
  openDevice,
}) => {
  const source = await createAuctionWithLots(admin, "Barn", 4);
  await createAuctionWithLots(admin, "Attic", 3);
  const page = await openDevice(admin);
  await chooseMenuItem(page, "More for auctions", "Merge auctions");
  await page.getByRole("checkbox", { name: /Barn/ }).click();
  await page.getByRole("checkbox", { name: /Attic/ }).click();
  await pressButton(page, "Continue");
  await pressButton(page, "Move Attic earlier");
  await getField(page, "Title").fill("Farm Sale");
  await pressButton(page, "Merge 7 lots");
  await pressButton(page, "Merge auctions");
  await expect(page.getByLabel(/^Lot 1, Attic item 1/)).toBeVisible();
  await expect(page.getByLabel(/^Lot 7, Barn item 4/)).toBeAttached();

  await page.goto(`/auction/${source.id}`);
  await expect(
    page.getByText(/read-only. Its lots moved to Farm Sale/),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Export" })).toBeHidden();
  const csv = await readDownload(page, () =>
    pressButton(page, "Old and new numbers"),
  );
  expect(csv.toString()).toContain("Barn,1,4,Barn item 1");
});

test("a hammer price reaches the consigner's statement @desktop", async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin);
  const page = await openDevice(admin, `/auction/${lot.auctionId}`);
  await page.getByRole("button", { name: /^Consigner\b/ }).click();
  await page.getByRole("menuitem", { name: "New consigner" }).click();
  await getField(page, "Name").fill("Mill House");
  await getField(page, "Code").fill("mil");
  await getField(page, "Commission %").fill("12.5");
  await pressButton(page, "Add consigner");
  await expect(page.getByRole("dialog")).toBeHidden();
  await getField(page, "Hammer price").fill("$1,200.20");
  await pressButton(page, "Consigners");
  await page.getByRole("button", { name: /^Mill House/ }).click();
  await expect(getVisibleText(page, "$1,050.17")).toBeVisible();

  const csv = await readDownload(page, () =>
    chooseMenuItem(page, "Share statement", "CSV"),
  );
  expect(csv.toString()).toContain(",Net due,,,1050.17");
});

test("a deleted lot whose number was taken restores under another @phone", async ({
  admin,
  openDevice,
}) => {
  const { id, auctionId } = await createTestLot(admin);
  await uploadTestPhoto(admin, id);
  await admin.api.lot.delete({ id });
  await admin.api.lot.create({ auctionId, lotNumber: "1" });
  const page = await openDevice(admin, `/auction/${auctionId}`);
  await chooseMenuItem(page, "Auction actions", "Deleted lots");
  await pressButton(page, "Restore lot 1");
  await pressButton(page, "Restore lot");

  await expect
    .poll(() => countUploadedPhotos(admin, auctionId))
    .toEqual({ 1: 0, 2: 1 });
});
