import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { afterAll, expect, test } from "vitest";

import { buildMediaPath } from "@lotwright/core/media";
import { signPath } from "@lotwright/core/signed-url";
import {
  createJpeg,
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);
const admin = await createAdmin(server);

async function uploadToNewLot(image) {
  return uploadTestPhoto(admin, (await createTestLot(admin)).id, image);
}

function signPhotoUrl(user, photo, expiresAt = Date.now() + 60_000) {
  return (
    server.url +
    signPath(buildMediaPath(photo, "full"), user.signingKey, expiresAt)
  );
}

async function downloadPhoto(photo) {
  return sharp(await (await fetch(signPhotoUrl(admin, photo))).arrayBuffer());
}

test("uploading the same photo id twice stores it once", async () => {
  const lot = await createTestLot(admin);
  const input = {
    id: randomUUID(),
    lotId: lot.id,
    file: new File([await createJpeg()], "photo.jpg"),
  };
  const [first, second] = await Promise.all([
    admin.api.photo.upload(input),
    admin.api.photo.upload(input),
  ]);

  expect(second.storageKey).toBe(first.storageKey);
  expect((await admin.api.photo.list({ id: lot.id })).items).toHaveLength(1);
});

test("a served photo is upright", async () => {
  const sidewaysJpeg = await sharp(await createJpeg("red", 64, 48))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const image = await downloadPhoto(await uploadToNewLot(sidewaysJpeg));
  expect(await image.metadata()).toMatchObject({ width: 48, height: 64 });
});

test("a served photo has no EXIF", async () => {
  const taggedJpeg = await sharp(await createJpeg())
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .toBuffer();
  const image = await downloadPhoto(await uploadToNewLot(taggedJpeg));
  expect((await image.metadata()).exif).toBeUndefined();
});

test("transparency is served as white", async () => {
  const png = await sharp({
    create: { width: 8, height: 8, channels: 4, background: "#0000" },
  })
    .png()
    .toBuffer();
  const image = await downloadPhoto(await uploadToNewLot(png));
  expect([...(await image.raw().toBuffer()).subarray(0, 3)]).toEqual([
    255, 255, 255,
  ]);
});

test.each([
  ["text", "not a photo"],
  ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
])("%s is rejected with the accepted formats", async (_name, content) => {
  await expect(uploadToNewLot(Buffer.from(content))).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining("JPEG, PNG, WebP or HEIC"),
  });
});

test("the 25th photo of a lot is rejected", async () => {
  const lot = await createTestLot(admin);
  for (let count = 0; count < 24; count += 1)
    await admin.api.photo.create({ lotId: lot.id });
  await expect(uploadTestPhoto(admin, lot.id)).rejects.toMatchObject({
    code: "PHOTO_LIMIT",
  });
});

test("a photo that arrives for a deleted lot is restored with it", async () => {
  const { id } = await createTestLot(admin);
  await admin.api.lot.delete({ id });
  await uploadTestPhoto(admin, id);
  await admin.api.lot.restore({ id });
  expect((await admin.api.photo.list({ id })).items).toHaveLength(1);
});

test("an expired link is rejected", async () => {
  const response = await fetch(
    signPhotoUrl(admin, await uploadToNewLot(), Date.now() - 1),
  );
  expect(response.status).toBe(401);
});

test("a link cannot be altered to name another photo", async () => {
  const [photo, otherPhoto] = [await uploadToNewLot(), await uploadToNewLot()];
  const response = await fetch(
    signPhotoUrl(admin, photo).replace(photo.storageKey, otherPhoto.storageKey),
  );
  expect(response.status).toBe(401);
});

test("another company cannot read a photo by its storage key", async () => {
  const response = await fetch(
    signPhotoUrl(await createAdmin(server), await uploadToNewLot()),
  );
  expect(response.status).toBe(404);
});
