import JSZip from "jszip";
import writeXlsxFile from "write-excel-file/node";

import { createJpeg } from "@lotwright/dev/testing/test-catalog";

import {
  chooseFiles,
  getField,
  getVisibleText,
  pressButton,
  readDownload,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

const PLATFORM_CASES = [
  {
    platform: "HiBid",
    tag: "@phone",
    lotsCsv:
      'Lot Number,Title,Start Bid Each\n1,Cup & Saucer,"$1,200.00"\n2,Lamp,5',
    expectedRow: "1,1,Cup & Saucer,,1,,,,1200.00,",
    createResults: () =>
      Buffer.from(
        "Lot Number,Clerk Status,Hammer Price,Bidder Number\n1,SOLD,1350,007\n2,SOLD,9,112",
      ),
  },
  {
    platform: "LiveAuctioneers",
    tag: "@desktop",
    lotsCsv: "Lot,Title,Start Price\n001,Cup &amp; Saucer,1200\n2,Lamp,5",
    expectedRow: "1,Cup & Saucer,,,,1200.00,,,1,,1_1.jpg",
    createResults: () =>
      writeXlsxFile([
        ["Lot Number", "Sale Price", "Paddle Number"],
        [1, 1350, "007"],
        [2, 9, 112],
      ]).toBuffer(),
  },
];

function chooseFile(page, buttonName, name, buffer) {
  return chooseFiles(page, () => pressButton(page, buttonName), {
    name,
    buffer,
    mimeType: "application/octet-stream",
  });
}

async function confirmImport(page) {
  await pressButton(page, "Preview");
  await pressButton(page, "Import 2 lots");
  await expect(getVisibleText(page, "Import complete")).toBeVisible();
}

for (const {
  platform,
  tag,
  lotsCsv,
  expectedRow,
  createResults,
} of PLATFORM_CASES) {
  test(`a ${platform} sale goes from import to pick sheet ${tag}`, async ({
    admin,
    openDevice,
  }) => {
    const page = await openDevice(admin);

    await test.step("import the catalog", async () => {
      await page.getByRole("button", { name: "Import" }).first().click();
      await page.getByRole("radio", { name: platform }).click();
      await pressButton(page, "Next");
      await chooseFile(page, /Choose a file/, "lots.csv", Buffer.from(lotsCsv));
      await chooseFile(page, /Add photos/, "1_1.jpg", await createJpeg());
      await getField(page, "Auction title").fill("Spring Sale");
      await confirmImport(page);
      await pressButton(page, "Open auction");
    });

    await test.step("export it", async () => {
      await pressButton(page, "Export");
      const csv = await readDownload(page, () => pressButton(page, /Lots CSV/));
      expect(csv.toString()).toContain(expectedRow);
      const zip = await readDownload(page, () =>
        pressButton(page, /Photos ZIP/),
      );
      expect(Object.keys((await JSZip.loadAsync(zip)).files)).toEqual([
        "1_1.jpg",
      ]);
    });

    await test.step("import the results", async () => {
      await pressButton(page, /Import results/);
      await chooseFile(page, /Choose a file/, "results", await createResults());
      await confirmImport(page);
    });

    await test.step("pick and print one bidder's lots", async () => {
      await pressButton(page, "Pick lots");
      await page.getByLabel("Find a bidder").fill("7");
      await page.getByRole("checkbox", { name: /Cup & Saucer/ }).click();
      await expect(getVisibleText(page, "1 of 1 picked")).toBeVisible();
      await pressButton(page, "Print pick sheets");
      await pressButton(page, "Save as PDF");
      const sheets = page.frameLocator("iframe").locator("section");
      await expect(sheets).toContainText([/Bidder 007.*✓.*Cup & Saucer/s]);
    });
  });
}
