import {
  addCaptureTime,
  renderEmptyScene,
  renderMarkerScene,
  renderTextScene,
} from "@lotwright/dev/testing/test-photos";

import {
  chooseFiles,
  chooseMenuItem,
  countUploadedPhotos,
  getButton,
  getVisibleText,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

async function createPhotoFile(
  seconds,
  scene = renderEmptyScene(),
  name = `IMG_${9000 - seconds}.jpg`,
) {
  return {
    name,
    mimeType: "image/jpeg",
    buffer: await addCaptureTime(await scene, seconds),
  };
}

async function choosePhotos(page, files) {
  await chooseFiles(
    page,
    () => pressButton(page, "Choose photos"),
    await Promise.all(files),
  );
}

async function confirmAfterScan(page, buttonName) {
  await expect(getButton(page, buttonName)).toBeVisible();
  await expect(page.getByText(/^Looking for markers/)).toBeHidden();
  await pressButton(page, buttonName);
}

async function openBulkUpload(admin, openDevice) {
  const { id } = await admin.api.auction.create({ title: "Sale" });
  return { id, page: await openDevice(admin, `/auction/${id}/upload`) };
}

test("six photos with one long pause upload as two lots of three @phone", async ({
  admin,
  openDevice,
}) => {
  const { id, page } = await openBulkUpload(admin, openDevice);
  await choosePhotos(
    page,
    [210, 0, 220, 10, 200, 20].map(seconds => createPhotoFile(seconds)),
  );
  await expect(getVisibleText(page, /· 3 photos$/)).toHaveCount(2);
  await pressButton(page, "Create 2 lots from 6 photos");
  await expect
    .poll(() => countUploadedPhotos(admin, id))
    .toEqual({ 1: 3, 2: 3 });
});

test("a QR marker is read offline, and its lot uploads later @phone", async ({
  admin,
  openDevice,
}) => {
  const { id, page } = await openBulkUpload(admin, openDevice);
  await expect(getButton(page, "Choose photos")).toBeVisible();
  await choosePhotos(page, [
    createPhotoFile(0, renderMarkerScene("40")),
    createPhotoFile(5),
  ]);
  await expect(getButton(page, "Create 1 lot from 1 photo")).toBeVisible();

  await page.context().setOffline(true);
  const files = await Promise.all([
    createPhotoFile(10, renderMarkerScene("41", 10)),
    createPhotoFile(15),
  ]);
  await chooseFiles(
    page,
    () => chooseMenuItem(page, "Upload options", "Choose photos"),
    files,
  );
  await confirmAfterScan(page, "Create 2 lots from 2 photos");
  await expect(getVisibleText(page, "Upload paused at 0 of 2")).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect
    .poll(() => countUploadedPhotos(admin, id))
    .toEqual({ 40: 1, 41: 1 });
});

test("a card without a QR code starts its lot @desktop", async ({
  admin,
  openDevice,
}) => {
  const { id, page } = await openBulkUpload(admin, openDevice);
  await choosePhotos(page, [
    createPhotoFile(0),
    createPhotoFile(5, renderTextScene("Lot 27")),
    createPhotoFile(10),
  ]);
  await confirmAfterScan(page, "Create 2 lots from 2 photos");
  await expect
    .poll(() => countUploadedPhotos(admin, id))
    .toEqual({ 1: 1, 27: 1 });
});

test("filenames choose the lots, and an unreadable file is left out @desktop", async ({
  admin,
  openDevice,
}) => {
  const { id, page } = await openBulkUpload(admin, openDevice);
  await choosePhotos(page, [
    ...["12_1.jpg", "12-10.jpg", "12A (2).jpg"].map(name =>
      createPhotoFile(0, renderEmptyScene(), name),
    ),
    { name: "13_1.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") },
  ]);
  await expect(getVisibleText(page, /^Left out: 13_1.jpg/)).toBeVisible();
  await pressButton(page, "Create 2 lots from 3 photos");
  await expect
    .poll(() => countUploadedPhotos(admin, id))
    .toEqual({ 12: 2, "12A": 1 });
});

test("a photo that is already in the auction is pointed out @desktop", async ({
  admin,
  openDevice,
}) => {
  const { id, page } = await openBulkUpload(admin, openDevice);
  await choosePhotos(page, [createPhotoFile(0)]);
  await pressButton(page, "Create 1 lot from 1 photo");
  await expect.poll(() => countUploadedPhotos(admin, id)).toEqual({ 1: 1 });

  await pressButton(page, "Bulk upload");
  await choosePhotos(page, [createPhotoFile(0), createPhotoFile(5)]);
  await expect(
    getVisibleText(page, "1 photo is already in this auction"),
  ).toBeVisible();
});
