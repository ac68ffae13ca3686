import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { createColleague } from "@lotwright/dev/testing/test-users";

import {
  getField,
  getLotPath,
  getVisibleText,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test("an offline edit shows as 1 pending change, then reaches a second device", async ({
  server,
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin);
  const page = await openDevice(admin, getLotPath(lot));
  const secondPage = await openDevice(
    await createColleague(server, admin, "cataloger"),
    getLotPath(lot),
  );
  await expect(getField(page, "Title")).toBeVisible();

  await page.context().setOffline(true);
  await getField(page, "Title").pressSequentially("Oak dresser", { delay: 40 });
  await expect(
    getVisibleText(page, "Offline · 1 pending change"),
  ).toBeVisible();
  await page.context().setOffline(false);

  await expect(getField(secondPage, "Title")).toHaveValue("Oak dresser");
});

test("an incoming update does not move the caret", { tag: "@desktop" }, async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin, { title: "chair" });
  const page = await openDevice(admin, `/auction/${lot.auctionId}`);
  await getField(page, "Title").press("Home");
  await page.keyboard.type("Oa");

  await admin.api.lot.update({
    id: lot.id,
    baseVersion: lot.version,
    title: "Other",
    description: "Arrived",
  });
  await expect(getField(page, "Description")).toHaveValue("Arrived");
  await page.keyboard.type("k ");

  await expect(getField(page, "Title")).toHaveValue("Oak chair");
});

test("a low estimate above the high one is saved once the high one is raised", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin, {
    estimateLow: "60",
    estimateHigh: "90",
  });
  const page = await openDevice(admin, getLotPath(lot));

  await getField(page, "Estimate low").fill("$1,200");
  await getField(page, "Estimate high").fill("1500.5");
  await expect(
    page.getByText("The low estimate is above the high estimate"),
  ).toBeVisible();
  await getField(page, "Estimate high").blur();

  await expect
    .poll(() => admin.api.lot.get({ id: lot.id }))
    .toMatchObject({ estimateLow: "1200.00", estimateHigh: "1500.50" });
});

test("a typed number that a colleague took offline can be added to their lot", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const { id: auctionId } = await admin.api.auction.create({ title: "Sale" });
  const page = await openDevice(admin, `/auction/${auctionId}`);
  await pressButton(page, "New lot");
  await page.context().setOffline(true);
  await getField(page, "Lot number").fill("14");
  await pressButton(page, "Create lot");
  await getField(page, "Description").fill("Typed offline");
  const { id } = await createTestLot(admin, {
    auctionId,
    lotNumber: "14",
    title: "Theirs",
  });
  await page.context().setOffline(false);

  await pressButton(page, "Review");
  await pressButton(page, "Same item: add to lot 14");

  await expect
    .poll(() => admin.api.lot.get({ id }))
    .toMatchObject({ title: "Theirs", description: "Typed offline" });
});
