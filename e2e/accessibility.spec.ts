import { AxeBuilder } from "@axe-core/playwright";

import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";

import { getButton, getField, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("the lot list and editor have no serious axe violation", {
  tag: "@desktop",
}, async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin, { title: "Oak chair" });
  await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, `/auction/${lot.auctionId}`);
  await expect(getField(page, "Title")).toBeVisible();

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();

  expect(
    violations.filter(
      ({ impact }) => impact === "serious" || impact === "critical",
    ),
  ).toEqual([]);
});

test("the rail opens the sheet of shortcuts", { tag: "@desktop" }, async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin);
  await pressButton(page, "Keyboard shortcuts");
  await expect(page.getByRole("dialog")).toContainText("Approve and next");
});

test.describe("by keyboard", { tag: "@desktop" }, () => {
  async function openAuction(admin, openDevice) {
    const { auctionId } = await createTestLot(admin);
    return openDevice(admin, `/auction/${auctionId}`);
  }

  test("Space ticks a checkbox", async ({ admin, openDevice }) => {
    const page = await openAuction(admin, openDevice);
    await pressButton(page, "Select lots");
    const checkbox = page.getByRole("checkbox", { name: "Select all" });
    await checkbox.press("Space");
    await expect(checkbox).toBeChecked();
  });

  test("an arrow key moves through a menu", async ({ admin, openDevice }) => {
    const page = await openAuction(admin, openDevice);
    await pressButton(page, "Auction actions");
    await page.getByRole("menuitem").first().press("ArrowDown");
    await expect(page.getByRole("menuitem").nth(1)).toBeFocused();
  });

  test("closing a dialog returns the focus to the menu button that led to it", async ({
    admin,
    openDevice,
  }) => {
    const page = await openAuction(admin, openDevice);
    await getButton(page, "Auction actions").press("Enter");
    await page.getByRole("menuitem", { name: "Edit auction" }).press("Enter");
    await getButton(
      page.getByRole("dialog", { name: "Edit auction" }),
      "Close",
    ).press("Enter");
    await expect(getButton(page, "Auction actions")).toBeFocused();
  });
});
