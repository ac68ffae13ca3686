import { createJpeg, createTestLot } from "@lotwright/dev/testing/test-catalog";
import { createColleague } from "@lotwright/dev/testing/test-users";

import {
  chooseFiles,
  chooseMenuItem,
  countUploadedPhotos,
  getButton,
  getField,
  getVisibleText,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

async function takePhotos(page, count) {
  for (let index = 0; index < count; index += 1)
    await pressButton(page, "Take photo");
}

async function openEmptyAuctionCamera(admin, openDevice, contextOptions) {
  const { id } = await admin.api.auction.create({ title: "Sale" });
  return {
    id,
    page: await openDevice(admin, `/auction/${id}/camera`, contextOptions),
  };
}

test("three shots, Next lot and two shots make lots 1 and 2", async ({
  admin,
  openDevice,
}) => {
  const { id, page } = await openEmptyAuctionCamera(admin, openDevice);
  await takePhotos(page, 3);
  await pressButton(page, "Next lot");
  await takePhotos(page, 2);
  await pressButton(page, "Next lot");
  await pressButton(page, "Close camera");

  await expect(getButton(page, "Lot 2, Untitled lot, 2 photos")).toBeVisible();
  await expect
    .poll(() => countUploadedPhotos(admin, id))
    .toEqual({ 1: 3, 2: 2 });
});

test("Space and Enter shoot a range that starts at a typed number", {
  tag: "@desktop",
}, async ({ admin, openDevice }) => {
  const { id, page } = await openEmptyAuctionCamera(admin, openDevice);
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await chooseMenuItem(page, "Camera options", "Start at lot…");
  await getField(page, "Lot number").fill("100");
  await pressButton(page, "Start here");

  for (const key of ["Space", "Enter", "Space"]) await page.keyboard.press(key);

  await expect
    .poll(() => countUploadedPhotos(admin, id))
    .toEqual({ 100: 1, 101: 1 });
});

test("photos shot offline survive a reload and arrive once", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const { id, page } = await openEmptyAuctionCamera(admin, openDevice);
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await page.route(/\/(changes|lots|photos)/, route => route.abort());
  await takePhotos(page, 2);
  await expect(page.getByText("2 waiting")).toBeVisible();

  await page.reload();
  await expect(page.getByText("2 waiting")).toBeVisible();
  await page.unrouteAll();

  await expect.poll(() => countUploadedPhotos(admin, id)).toEqual({ 1: 2 });
});

test("two offline devices that both make lot 5 end with two lots", {
  tag: "@phone",
}, async ({ server, admin, openDevice }) => {
  const { auctionId } = await createTestLot(admin, { lotNumber: "4" });
  const users = [admin, await createColleague(server, admin, "photographer")];
  const pages = [];
  for (const [index, user] of users.entries()) {
    const page = await openDevice(user, `/auction/${auctionId}/camera`);
    await expect(getButton(page, "Take photo")).toBeEnabled();
    await page.context().setOffline(true);
    await takePhotos(page, index + 1);
    await pressButton(page, "Close camera");
    await expect(getButton(page, /^Lot 5,/)).toBeVisible();
    pages.push(page);
  }

  await pages[0].context().setOffline(false);
  await expect
    .poll(() => countUploadedPhotos(admin, auctionId))
    .toEqual({ 4: 0, 5: 1 });
  await pages[1].context().setOffline(false);

  await expect
    .poll(() => countUploadedPhotos(admin, auctionId))
    .toEqual({ 4: 0, 5: 1, 6: 2 });
  await expect(getButton(pages[1], /^Lot 6,/)).toContainText("Was 5");
});

test("with the camera denied, picked photos act as shots", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const { id, page } = await openEmptyAuctionCamera(admin, openDevice, {
    permissions: [],
  });
  await expect(page.getByText("Camera access is off")).toBeVisible();

  await chooseFiles(page, () => pressButton(page, "Choose photos"), [
    { name: "a.jpg", mimeType: "image/jpeg", buffer: await createJpeg() },
  ]);

  await expect.poll(() => countUploadedPhotos(admin, id)).toEqual({ 1: 1 });
});

test("the camera steps through lots that have no photos", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const { auctionId } = await createTestLot(admin, { title: "Oak dresser" });
  await createTestLot(admin, { auctionId, title: "Brass lamp" });
  const page = await openDevice(admin, `/auction/${auctionId}/camera`);

  await chooseMenuItem(page, "Camera options", "Shoot 2 lots with no photos");
  for (const title of ["Oak dresser", "Brass lamp"]) {
    await expect(getVisibleText(page, title)).toBeVisible();
    await takePhotos(page, 1);
    await pressButton(page, "Next lot");
  }

  await expect
    .poll(() => countUploadedPhotos(admin, auctionId))
    .toEqual({ 1: 1, 2: 1 });
});

test("a 25th shot can start the next lot", { tag: "@phone" }, async ({
  admin,
  openDevice,
}) => {
  const { id: lotId, auctionId } = await createTestLot(admin);
  for (let count = 0; count < 24; count += 1)
    await admin.api.photo.create({ lotId });
  const page = await openDevice(
    admin,
    `/auction/${auctionId}/camera?lotId=${lotId}`,
  );

  await takePhotos(page, 1);
  await pressButton(page, "Put in the next lot");

  await expect
    .poll(() => countUploadedPhotos(admin, auctionId))
    .toEqual({ 1: 0, 2: 1 });
});
