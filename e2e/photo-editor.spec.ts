import {
  createCoordinateImage,
  EXIF_ORIENTATIONS,
  measureRegionError,
} from "@lotwright/dev/testing/coordinate-image";
import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { createColleague } from "@lotwright/dev/testing/test-users";

import {
  chooseFiles,
  chooseMenuItem,
  getButton,
  getLotPath,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { dragByMouse, dragByTouch, getPoint } from "./support/gestures";

const getFrame = page => page.getByRole("group", { name: "Crop frame" });

function expectOutputSize(page, text) {
  return expect(page.getByLabel("Output size")).toHaveValue(text);
}

function expectRegion(locator, uprightCrop, rotation) {
  const measureError = async () => {
    const screenshot = await locator
      .page()
      .screenshot({ clip: await locator.boundingBox() });
    return measureRegionError(screenshot, uprightCrop, rotation);
  };
  return expect.poll(measureError, { intervals: [100] }).toBeLessThan(0.04);
}

async function addLocalPhotos(page, orientations) {
  const files = await Promise.all(
    orientations.map(async orientation => ({
      name: `${orientation}.jpg`,
      mimeType: "image/jpeg",
      buffer: await createCoordinateImage(orientation),
    })),
  );
  await chooseFiles(
    page,
    () => chooseMenuItem(page, "Add photos", "Choose photos"),
    files,
  );
  await getButton(page, `Photo ${files.length}`).waitFor();
}

async function openLotOffline(openDevice, user, lot, contextOptions) {
  const page = await openDevice(user, getLotPath(lot), contextOptions);
  await getButton(page, "Add photos").waitFor();
  await page.context().setOffline(true);
  return page;
}

async function listPhotos(user, lot) {
  return (await user.api.photo.list({ id: lot.id })).items;
}

test("a photographer's offline crop of a new photo reaches a second device", async ({
  server,
  admin,
  openDevice,
  hasTouch,
}) => {
  const lot = await createTestLot(admin);
  const page = await openLotOffline(
    openDevice,
    await createColleague(server, admin, "photographer"),
    lot,
  );
  await addLocalPhotos(page, [6]);
  await pressButton(page, "Photo 1");
  await expectOutputSize(page, "1200 × 900 px");

  const frame = getFrame(page);
  const cornerPath = [
    await getPoint(frame, 0, 0),
    await getPoint(frame, 0.25, 1 / 3),
  ];
  const edgePath = [
    await getPoint(frame, 1, 0.6),
    await getPoint(frame, 0.75, 0.6),
  ];
  for (const path of [cornerPath, edgePath])
    await (hasTouch ? dragByTouch(page, [path]) : dragByMouse(page, ...path));
  await expectOutputSize(page, /Too small to list/);
  await pressButton(page, "Right");
  await pressButton(page, "Done");
  await page.context().setOffline(false);

  const secondPage = await openDevice(admin, getLotPath(lot));
  await pressButton(secondPage, "Photo 1");
  await expectRegion(
    getButton(secondPage, "Edit photo 1"),
    { x: 0.25, y: 1 / 3, w: 0.5, h: 2 / 3 },
    90,
  );
});

test("the frame and the device's thumbnail show the same region in every orientation and rotation @phone", async ({
  admin,
  openDevice,
}) => {
  // A square, so that the filmstrip's square tile shows all of it.
  const crop = { x: 0.025, y: 0, w: 0.75, h: 1 };
  const page = await openLotOffline(
    openDevice,
    admin,
    await createTestLot(admin),
    { reducedMotion: "reduce" },
  );
  await addLocalPhotos(page, EXIF_ORIENTATIONS);
  await pressButton(page, "Photo 1");

  for (const orientation of EXIF_ORIENTATIONS) {
    const thumbnail = getButton(page, `Edit photo ${orientation}`);
    await thumbnail.click();
    await expectOutputSize(page, "1200 × 900 px");
    for (const key of ["3", ...Array(10).fill("ArrowLeft")])
      await page.keyboard.press(key);
    for (const rotation of [90, 180, 270, 0]) {
      await page.keyboard.press("r");
      await expectRegion(getFrame(page), crop, rotation);
      await expectRegion(thumbnail.locator("> div"), crop, rotation);
    }
  }
});

test("Cancel drops a pinch @phone", async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin);
  await uploadTestPhoto(admin, lot.id, await createCoordinateImage());
  const page = await openDevice(admin, getLotPath(lot));
  await pressButton(page, "Photo 1");
  await expectOutputSize(page, "1200 × 900 px");
  const points = await Promise.all(
    [0.45, 0.1, 0.55, 0.9].map(x => getPoint(getFrame(page), x, 0.5)),
  );
  await dragByTouch(page, [points.slice(0, 2), points.slice(2)]);
  await expectOutputSize(page, /Too small to list/);

  await pressButton(page, "Cancel");
  await pressButton(page, "Photo 1");
  await expectOutputSize(page, "1200 × 900 px");
});

test("dragging a photo in the strip reorders the lot", async ({
  admin,
  openDevice,
  hasTouch,
}) => {
  const lot = await createTestLot(admin);
  await uploadTestPhoto(admin, lot.id);
  const secondPhoto = await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, getLotPath(lot));
  const path = [
    await getPoint(getButton(page, "Photo 2"), 0.3, 0.6),
    await getPoint(getButton(page, "Photo 1"), 0.3, 0.6),
  ];

  const waitForDragStart = () =>
    page.locator('[style*="opacity: 0.8"]').waitFor();
  await (hasTouch
    ? dragByTouch(page, [path], waitForDragStart)
    : dragByMouse(page, ...path));
  await expect
    .poll(async () => (await listPhotos(admin, lot))[0].id)
    .toBe(secondPhoto.id);
});

test("the strip scrolls while a dragged photo is at its edge @phone", async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin);
  const firstPhoto = await uploadTestPhoto(admin, lot.id);
  for (let count = 1; count < 8; count++) await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, getLotPath(lot));
  const start = await getPoint(getButton(page, "Photo 1"), 0.3, 0.6);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 10, start.y, { steps: 6 });
  await expect(getButton(page, "Add photos")).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();
  await expect
    .poll(async () => (await listPhotos(admin, lot)).at(-1).id)
    .toBe(firstPhoto.id);
});

test("the Photos view rotates and moves a selection @desktop", async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin);
  const otherLot = await createTestLot(admin, { auctionId: lot.auctionId });
  await uploadTestPhoto(admin, lot.id);
  await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, `/auction/${lot.auctionId}/photos`);
  for (const name of ["Select all", "Rotate left", "Move", "Move to lot 2"])
    await pressButton(page, name);
  await expect
    .poll(() => listPhotos(admin, otherLot))
    .toMatchObject([{ rotation: 270 }, { rotation: 270 }]);
});
