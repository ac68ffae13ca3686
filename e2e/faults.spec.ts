import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";

import {
  countUploadedPhotos,
  getField,
  getLotPath,
  getVisibleText,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

const DAY_MS = 24 * 60 * 60 * 1000;
const SYNC_URL_PATTERN = /\/(changes|photos)/;

test("photos from a tab that closed are sent once by the two other tabs", {
  tag: "@desktop",
}, async ({ admin, openDevice }) => {
  const { id } = await admin.api.auction.create({ title: "Sale" });
  const cameraTab = await openDevice(admin, `/auction/${id}/camera`);
  const context = cameraTab.context();
  for (const path of ["/", `/auction/${id}`])
    await (await context.newPage()).goto(path);
  await cameraTab.bringToFront();
  await pressButton(cameraTab, "Take photo");
  await expect.poll(() => countUploadedPhotos(admin, id)).toEqual({ 1: 1 });
  await context.route(SYNC_URL_PATTERN, route => route.abort());
  await pressButton(cameraTab, "Next lot");
  await pressButton(cameraTab, "Take photo");
  await pressButton(cameraTab, "Take photo");
  await expect(getVisibleText(cameraTab, "2 waiting")).toBeVisible();

  await cameraTab.close();
  await context.unroute(SYNC_URL_PATTERN);

  await expect
    .poll(() => countUploadedPhotos(admin, id))
    .toEqual({ 1: 1, 2: 2 });
});

for (const clockOffsetDays of [-1, 1]) {
  test(`a device whose clock is off by ${clockOffsetDays} day loads photos and saves edits`, {
    tag: "@phone",
  }, async ({ admin, openDevice }) => {
    const lot = await createTestLot(admin, { title: "Chair" });
    await uploadTestPhoto(admin, lot.id);
    const page = await openDevice(admin, "/health", {
      serviceWorkers: "block",
    });
    await page.clock.setSystemTime(Date.now() + clockOffsetDays * DAY_MS);

    const [photoResponse] = await Promise.all([
      page.waitForResponse(/\/media\//),
      page.goto(getLotPath(lot)),
    ]);
    await getField(page, "Title").fill("Oak chair");

    expect(photoResponse.status()).toBe(200);
    await expect
      .poll(() => admin.api.lot.get({ id: lot.id }))
      .toMatchObject({ title: "Oak chair" });
  });
}
