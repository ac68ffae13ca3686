import { AxeBuilder } from "@axe-core/playwright";

import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";

import { getField, pressButton } from "./support/actions";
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
