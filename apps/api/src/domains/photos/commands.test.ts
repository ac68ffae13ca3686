import { afterAll, expect, test } from "vitest";

import { getReorderPatches } from "@lotwright/core/entities/photo";
import { buildMediaPath } from "@lotwright/core/media";
import { createCoordinateImage } from "@lotwright/dev/testing/coordinate-image";
import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createColleague,
} from "@lotwright/dev/testing/test-users";
import { renderJpeg } from "@/api/images/render";

const server = await startTestServer();
const admin = await createAdmin(server);
const photographer = await createColleague(server, admin, "photographer");
afterAll(() => server.close());

async function downloadFullSize(photo) {
  const response = await fetch(server.url + buildMediaPath(photo, "full"), {
    headers: { authorization: `Bearer ${admin.token}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

test("the tenth edit in a row renders the same bytes as a first edit", async () => {
  const master = await createCoordinateImage();
  let photo = await uploadTestPhoto(
    admin,
    (await createTestLot(admin)).id,
    master,
  );
  let rendition = await downloadFullSize(photo);
  for (let step = 1; step <= 10; step++) {
    const crop = { x: 0.1, y: 0.1, w: step / 12, h: step / 12 };
    photo = await photographer.api.photo.update({
      id: photo.id,
      baseVersion: photo.version,
      rotation: (step * 90) % 360,
      crop,
    });
    rendition = await downloadFullSize(photo);
  }
  expect(rendition.equals(await renderJpeg(master, photo))).toBe(true);
});

test("concurrent reorders lose no photo and repeat no position", async () => {
  const lot = await createTestLot(admin);
  const photos = [];
  while (photos.length < 4) photos.push(await uploadTestPhoto(admin, lot.id));

  await Promise.all(
    [admin, photographer].map((user, index) =>
      user.api.photo.update({
        ...getReorderPatches(photos, photos[index + 2].id, 0)[0],
        baseVersion: photos[index + 2].version,
      }),
    ),
  );

  const { items } = await admin.api.photo.list({ id: lot.id });
  expect(items.map(({ id, position }) => [id, position])).toEqual(
    [2, 3, 0, 1].map((photoIndex, index) => [photos[photoIndex].id, index + 1]),
  );
});
