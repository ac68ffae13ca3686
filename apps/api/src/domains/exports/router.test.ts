import JSZip from "jszip";
import Papa from "papaparse";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";

import {
  createJpeg,
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(() => server.close());
const admin = await createAdmin(server);

async function exportRows(id, format) {
  const file = await admin.api.export.getLotsCsv({ id, format });
  return Papa.parse((await file.text()).trim(), { header: true }).data;
}

async function exportZip(auctionId, format = "standard") {
  const response = await fetch(
    `${server.url}/auctions/${auctionId}/images.zip?format=${format}`,
    { headers: { authorization: `Bearer ${admin.token}` } },
  );
  return JSZip.loadAsync(await response.arrayBuffer(), { checkCRC32: true });
}

async function exportImage(image, { edit, format } = {}) {
  const lot = await createTestLot(admin);
  const { id, version } = await uploadTestPhoto(admin, lot.id, image);
  if (edit) await admin.api.photo.update({ id, baseVersion: version, ...edit });
  return (await exportZip(lot.auctionId, format))
    .file("1_1.jpg")
    .async("nodebuffer");
}

test.each([
  [
    "hibid",
    false,
    {
      Quantity: "1",
      "Start Bid Each": "4.10",
      Description: "6 items, sold as one lot.",
    },
  ],
  ["hibid", true, { Quantity: "6", "Start Bid Each": "4.10" }],
  ["liveauctioneers", true, { Quantity: "6", StartPrice: "24.60" }],
])(
  "%s prices a lot with isPricedPerItem=%s as %j",
  async (format, isPricedPerItem, expected) => {
    const { auctionId } = await createTestLot(admin, {
      quantity: 6,
      startingBid: "4.10",
      isPricedPerItem,
    });
    expect(await exportRows(auctionId, format)).toMatchObject([expected]);
  },
);

test("the ZIP and the CSV use the same filenames", async () => {
  const lot = await createTestLot(admin, { lotNumber: "12a" });
  await uploadTestPhoto(admin, lot.id);
  await uploadTestPhoto(admin, lot.id);
  const [row] = await exportRows(lot.auctionId, "standard");
  expect(row.ImageFilenames).toBe("12A_1.jpg;12A_2.jpg");
  expect(Object.keys((await exportZip(lot.auctionId)).files).join(";")).toBe(
    row.ImageFilenames,
  );
});

test("a crop is applied", async () => {
  const edit = { rotation: 90, crop: { x: 0, y: 0, w: 0.5, h: 0.5 } };
  const jpeg = await exportImage(await createJpeg("red", 64, 48), { edit });
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 24, height: 32 });
});

test("an unedited photo loses its metadata and trailing data, but no pixels", async () => {
  const master = await sharp(await createJpeg())
    .withExif({ IFD0: { Artist: "secret" } })
    .toBuffer();
  const jpeg = await exportImage(
    Buffer.concat([master, Buffer.from("secret")]),
  );
  expect(jpeg.includes("secret")).toBe(false);
  expect(await sharp(jpeg).raw().toBuffer()).toEqual(
    await sharp(master).raw().toBuffer(),
  );
});

test("a photo with an EXIF orientation is exported upright", async () => {
  const master = await sharp(await createJpeg("red", 64, 48))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await sharp(await exportImage(master)).metadata()).toMatchObject({
    width: 48,
    height: 64,
  });
});

test("LiveAuctioneers photos are at most 3,840 px", async () => {
  const jpeg = await exportImage(await createJpeg("red", 4000, 100), {
    format: "liveauctioneers",
  });
  expect((await sharp(jpeg).metadata()).width).toBe(3840);
});
