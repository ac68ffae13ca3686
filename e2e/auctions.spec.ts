import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import {
  generateEmail,
  TEST_PASSWORD,
} from "@lotwright/dev/testing/test-users";

import {
  chooseMenuItem,
  getButton,
  getField,
  getLotPath,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test("a new company's administrator creates an auction with 0 lots", async ({
  openDevice,
}) => {
  const page = await openDevice(null);
  await pressButton(page, "Create a company");
  await getField(page, "Your name").fill("Ada");
  await getField(page, "Company name").fill("Ada's Auctions");
  await getField(page, "Email").fill(generateEmail());
  await getField(page, "Password").fill(TEST_PASSWORD);
  await pressButton(page, "Sign up");

  await expect(page.getByText("No auctions yet")).toBeVisible();
  await pressButton(page, "Create");
  await getField(page, "Title").fill("Spring Sale");
  await pressButton(page, "Create auction");
  await expect(
    page.getByRole("heading", { name: "Spring Sale" }),
  ).toBeVisible();
  await page.goBack();

  await expect(getButton(page, /Spring Sale/)).toContainText("0 lots");
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByText("Administrator", { exact: true })).toBeVisible();
});

test("the picked sale date is stored unshifted in a distant time zone", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const { id } = await admin.api.auction.create({
    title: "Sale",
    saleDate: "2030-03-01",
  });
  const page = await openDevice(admin, `/auction/${id}`, {
    timezoneId: "Pacific/Auckland",
  });

  await chooseMenuItem(page, "Auction actions", "Edit auction");
  await pressButton(page, /Sale date/);
  await pressButton(page, "March 14, 2030");
  await pressButton(page, "Save");

  await expect
    .poll(() => admin.api.auction.get({ id }))
    .toMatchObject({ saleDate: "2030-03-14" });
});

test("deleting an auction can be undone", { tag: "@desktop" }, async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin);
  const page = await openDevice(admin, `/auction/${lot.auctionId}`);
  await chooseMenuItem(page, "Auction actions", "Delete auction");
  await pressButton(page, "Delete auction");
  await expect(page.getByText("No auctions yet")).toBeVisible();

  await pressButton(page, "Undo");

  await expect(getButton(page, /Spring Sale/)).toContainText("1 lot");
});

test("Back from a linked lot leads to its auction", { tag: "@phone" }, async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin, getLotPath(await createTestLot(admin)));
  await expect(getField(page, "Title")).toBeVisible();
  await pressButton(page, "Back");
  await expect(
    page.getByRole("heading", { name: "Spring Sale" }),
  ).toBeVisible();
});
