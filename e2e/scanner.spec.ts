import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { getChromiumOptions } from "@lotwright/dev/testing/chromium";
import {
  LOOKUP_CODES,
  startLookupServer,
} from "@lotwright/dev/testing/lookup-server";
import { renderBarcodePhoto } from "@lotwright/dev/testing/test-barcodes";
import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";

import { getField, getLotPath, pressButton } from "./support/actions";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend({
  launchOptions: async ({ browserName: _browserName }, use) => {
    const directory = await mkdtemp(join(tmpdir(), "lotwright-camera-"));
    const videoPath = join(directory, "book.mjpeg");
    await writeFile(
      videoPath,
      await renderBarcodePhoto(LOOKUP_CODES.book, "EAN13"),
    );
    await use(
      getChromiumOptions([`--use-file-for-fake-video-capture=${videoPath}`]),
    );
    await rm(directory, { recursive: true });
  },
  server: async ({ browserName: _browserName }, use) => {
    const { environment, close } = await startLookupServer();
    const server = await startTestServer({
      environment,
      webDirectory: "apps/mobile/dist",
    });
    await use(server);
    await server.close().then(close);
  },
});

test("a scanned ISBN's title is offered and applied to the lot @phone", async ({
  admin,
  openDevice,
}) => {
  const lot = await createTestLot(admin, { title: "Old book" });
  const page = await openDevice(admin, getLotPath(lot));
  await pressButton(page, "Scan barcode");
  await expect(page.getByText("Pride and Prejudice")).toBeVisible();
  await pressButton(page, "Apply to lot");
  await pressButton(page, "Replace");

  await expect
    .poll(() => admin.api.lot.get({ id: lot.id }))
    .toMatchObject({
      title: "Pride and Prejudice",
      barcode: LOOKUP_CODES.book,
      barcodeType: "isbn",
    });
});

test("after New lot, the scanner takes the next code @desktop", async ({
  admin,
  openDevice,
}) => {
  const { id } = await admin.api.auction.create({ title: "Books" });
  const page = await openDevice(admin, `/auction/${id}`);
  await pressButton(page, "Scan");
  const result = page.getByRole("region", { name: "Scan result" });
  await pressButton(result, "New lot");
  await expect(getField(page, "Code")).toBeFocused();
  await page.keyboard.type("INV-7\n");
  await expect(result).toContainText("Not found");
  await pressButton(result, "New lot");

  await expect
    .poll(async () => (await admin.api.lot.list({ id })).items)
    .toMatchObject([{ title: "Pride and Prejudice" }, { barcode: "INV-7" }]);
});
