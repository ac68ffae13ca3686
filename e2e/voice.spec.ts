import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";

import { getButton, getField, pressButton } from "./support/actions";
import { expect } from "./support/fixtures";
import { test } from "./support/voice-fixtures";

async function openVoiceBatch(admin, openDevice, contextOptions) {
  const { id } = await admin.api.auction.create({ title: "Sale" });
  return {
    id,
    page: await openDevice(admin, `/auction/${id}/voice`, contextOptions),
  };
}

async function typeLine(page, text) {
  await pressButton(page, "Type instead");
  await getField(page, "Type a line").fill(text);
  await pressButton(page, "Add line");
}

async function listLotTitles({ api }, id) {
  const { items } = await api.lot.list({ id });
  return items.map(lot => `${lot.lotNumber} ${lot.title}`);
}

test("hands-free dictation creates lots 7 and 8", { tag: "@phone" }, async ({
  admin,
  openDevice,
}) => {
  const { id, page } = await openVoiceBatch(admin, openDevice);
  await pressButton(page, "Start listening");
  await expect(getButton(page, "Lot 7, oak dresser, New")).toBeVisible();
  await expect(getButton(page, "Lot 8, brass lamp, New")).toBeVisible();
  await pressButton(page, "Confirm 2 lots");

  await expect
    .poll(() => listLotTitles(admin, id))
    .toEqual(["7 oak dresser", "8 brass lamp"]);
});

test("clips recorded offline survive a reload", { tag: "@phone" }, async ({
  admin,
  openDevice,
}) => {
  const { page } = await openVoiceBatch(admin, openDevice);
  await expect(getButton(page, "Start listening")).toBeVisible();
  await page.route(/\/(changes|transcribe)/, route => route.abort());
  await pressButton(page, "Start listening");
  await expect(page.getByText("2 lines kept on this device")).toBeVisible();

  await page.reload();
  await expect(page.getByText("2 lines kept on this device")).toBeVisible();
  await page.unrouteAll();

  await expect(getButton(page, "Lot 8, brass lamp, New")).toBeVisible();
});

test("a dictated title replaces the old one and survives AI description", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin, { title: "Jar" });
  await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, `/auction/${lot.auctionId}/voice`);
  await typeLine(page, "Lot 1, bud vase");
  await pressButton(page, "Confirm 1 lot");
  await pressButton(page, "Replace");
  await pressButton(page, "Describe");

  await expect
    .poll(() => admin.api.lot.get({ id: lot.id }))
    .toMatchObject({ title: "bud vase", aiStatus: "done" });
});

test("Undo deletes confirmed lots and restores their rows", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const { id, page } = await openVoiceBatch(admin, openDevice);
  await typeLine(page, "Lot 3, sled");
  await pressButton(page, "Confirm 1 lot");
  await expect.poll(() => listLotTitles(admin, id)).toEqual(["3 sled"]);
  await pressButton(page, "Undo");

  await expect(getButton(page, "Lot 3, sled, New")).toBeVisible();
  await expect.poll(() => listLotTitles(admin, id)).toEqual([]);
});

test("hold to talk fills the lot in the editor", { tag: "@phone" }, async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin);
  const page = await openDevice(admin, `/auction/${lot.auctionId}/voice`);
  await page.getByRole("radio", { name: "Hold to talk" }).click();
  await pressButton(page, "Back");
  await pressButton(page, /^Lot 1,/);
  await pressButton(page, "Dictate");
  await getButton(page, "Hold to talk").hover();
  await page.mouse.down();
  await expect(page.getByText(/Listening · 0:(?!00)/)).toBeVisible();
  await page.mouse.up();
  await pressButton(page, "Apply to lot");

  await expect(getField(page, "Title")).toHaveValue(/^oak dresser/);
});
