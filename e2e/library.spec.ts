import {
  createJpeg,
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import {
  createTestSavedLot,
  listPulledRows,
} from "@lotwright/dev/testing/test-library";

import {
  chooseFiles,
  chooseMenuItem,
  getButton,
  getField,
  getLotPath,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

function getContents(page) {
  return page.getByRole("region", { name: "Library contents" });
}

async function createFolder(page, name) {
  await pressButton(page, "New folder");
  await getField(page, "Folder name").fill(name);
  await pressButton(page, "Create folder");
}

test("a lot is saved, moved to a nested folder, found and copied", async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin, { title: "Windsor armchair" });
  await uploadTestPhoto(admin, lot.id);
  const auction = await admin.api.auction.create({ title: "Autumn Sale" });
  const page = await openDevice(admin, getLotPath(lot));
  const dialog = page.getByRole("dialog");

  await pressButton(page, "Save to library");
  await createFolder(page, "Furniture");
  await pressButton(page, "Save to Furniture");
  await expect(getButton(page, "Saved to library")).toBeVisible();

  await page.goto("/library");
  await pressButton(getContents(page), "Furniture, 1 saved lot");
  await createFolder(page, "Chairs");
  await page.getByRole("checkbox", { name: "Select Windsor armchair" }).click();
  await pressButton(page, "Move to folder");
  await pressButton(dialog, /^Chairs/);
  await pressButton(page, "Move to Chairs");

  await page
    .getByRole("searchbox", { name: "Search saved lots" })
    .fill("ARMCHAIR winsor");
  await expect(getContents(page)).toContainText("Furniture › Chairs");

  await page.getByRole("checkbox", { name: "Select Windsor armchair" }).click();
  await pressButton(page, "Copy 1 to auction");
  await chooseMenuItem(page, /^Auction\b/, "Autumn Sale");
  await getField(page, "Copies of each").fill("2");
  await expect(page.getByText("1–2")).toBeVisible();
  await pressButton(page, "Add 2 lots");
  await pressButton(page, "Open");
  await expect(page).toHaveURL(new RegExp(auction.id));
  await expect(getButton(page, /^Lot 2, Windsor armchair/)).toBeVisible();
});

test("offline edits to a saved lot sync after reconnecting @phone", async ({
  admin,
  openDevice,
}) => {
  const savedLot = await createTestSavedLot(admin, { title: "Oak chair" });
  const page = await openDevice(admin, `/saved-lot/${savedLot.id}`);
  await expect(getField(page, "Title")).toHaveValue("Oak chair");

  await page.context().setOffline(true);
  await getField(page, "Title").fill("Elm chair");
  await chooseFiles(page, () => pressButton(page, "Add photos"), {
    name: "back.jpg",
    mimeType: "image/jpeg",
    buffer: await createJpeg("blue"),
  });
  await pressButton(page, "Photo 2");
  await pressButton(page, /Right$/i);
  await pressButton(page, "Done");
  await page.context().setOffline(false);

  await expect
    .poll(() => listPulledRows(admin, "savedPhoto"))
    .toMatchObject([
      { rotation: 0 },
      { rotation: 90, uploadState: "uploaded" },
    ]);
  expect(await listPulledRows(admin, "savedLot")).toMatchObject([
    { title: "Elm chair" },
  ]);
});

test("dragging a saved lot onto a folder moves it @desktop", async ({
  admin,
  openDevice,
}) => {
  await createTestSavedLot(admin, { title: "Oak chair" });
  const folder = await admin.api.folder.create({ name: "Chairs" });
  const page = await openDevice(admin, "/library");

  await getButton(page, "Oak chair").dragTo(
    getButton(
      page.getByRole("navigation", { name: "Folder tree" }),
      "Chairs, 0 saved lots",
    ),
  );
  await expect
    .poll(() => listPulledRows(admin, "savedLot"))
    .toMatchObject([{ folderId: folder.id }]);
});

test("an opened folder has no gap between its rows @desktop", async ({
  admin,
  openDevice,
}) => {
  await admin.api.folder.create({ name: "Tables" });
  const { id: folderId } = await admin.api.folder.create({ name: "Chairs" });
  await createTestSavedLot(admin, { title: "Lamp" });
  for (let count = 0; count < 4; count++)
    await createTestSavedLot(admin, { title: "Oak chair", folderId });
  const page = await openDevice(admin, "/library");
  await pressButton(getContents(page), "Chairs, 4 saved lots");

  const cards = getButton(page, "Oak chair");
  await expect(cards).toHaveCount(4);
  await expect(async () => {
    const boxes = await Promise.all(
      (await cards.all()).map(card => card.boundingBox()),
    );
    const offsets = boxes.map(box => box.y);
    expect(Math.max(...offsets) - Math.min(...offsets)).toBeLessThan(
      1.5 * boxes[0].width,
    );
  }).toPass({ timeout: 5000 });
});

test("a library suggestion fills an empty lot @phone", async ({
  admin,
  openDevice,
}) => {
  await createTestSavedLot(admin, {
    title: "Portable typewriter",
    description: "With its case.",
  });
  const page = await openDevice(admin, getLotPath(await createTestLot(admin)));

  await getField(page, "Title").fill("typew");
  await pressButton(page, "Use Portable typewriter");
  await expect(getField(page, "Title")).toHaveValue("Portable typewriter");
  await expect(getField(page, "Description")).toHaveValue("With its case.");
});
