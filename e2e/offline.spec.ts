import JSZip from "jszip";

import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { createColleague } from "@lotwright/dev/testing/test-users";

import {
  getButton,
  getField,
  getVisibleText,
  pressButton,
  readDownload,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test("an assigned auction opens with no network, and an edit survives a reload", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin);
  await uploadTestPhoto(admin, lot.id);
  await admin.api.auction.update({
    id: lot.auctionId,
    baseVersion: 0,
    assignedMemberIds: [admin.member.id],
  });
  const page = await openDevice(admin, "/", { serviceWorkers: "allow" });
  await expect(page.getByText("Available offline")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  // A week later the URL signatures differ, so the HTTP cache cannot supply the photo.
  await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
  await page.goto(`/auction/${lot.auctionId}`);
  await expect(getButton(page, /^Lot 1,/).locator("img")).toHaveJSProperty(
    "naturalWidth",
    64,
  );
  await pressButton(page, /^Lot 1,/);
  await getField(page, "Title").fill("Oak dresser");
  await expect(
    getVisibleText(page, "Offline · 1 pending change"),
  ).toBeVisible();
  await page.reload();

  await expect(getField(page, "Title")).toHaveValue("Oak dresser");
});

test("a removed member is signed out and can still save waiting photos", {
  tag: "@phone",
}, async ({ server, admin, openDevice }) => {
  const { id } = await admin.api.auction.create({ title: "Barn" });
  const photographer = await createColleague(server, admin, "photographer");
  const page = await openDevice(photographer, `/auction/${id}/camera`);
  await page.route(`${server.url}/photos`, route => route.abort());
  await pressButton(page, "Take photo");
  await expect(page.getByText(/^1 (uploading|waiting)/)).toBeVisible();

  await admin.api.team.removeMember({ id: photographer.member.id });

  const archive = await JSZip.loadAsync(
    await readDownload(page, () => pressButton(page, "Save waiting photos")),
  );
  expect(Object.keys(archive.files)).toContain("barn-photos/1_1.jpeg");
});
