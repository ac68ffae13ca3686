import { randomUUID } from "node:crypto";

import { afterAll, expect, test } from "vitest";

import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createTeam } from "@lotwright/dev/testing/test-users";

import { ORPHAN_GRACE_PERIOD_MS, sweepImages } from "./sweep-images-job";

const EXPIRED_AGE_MS = ORPHAN_GRACE_PERIOD_MS + 60_000;

const server = await startTestServer();
afterAll(server.close);
const { media } = server.context;

test.each([
  ["an expired orphan is deleted", randomUUID(), EXPIRED_AGE_MS, 0],
  ["a recent orphan is kept", randomUUID(), 0, 1],
  ["a directory that is not an image is kept", "imports", EXPIRED_AGE_MS, 1],
])("%s", async (_name, directory, ageMs, expectedCount) => {
  const companyId = randomUUID();
  await media.writeObject(
    `${companyId}/${directory}/master`,
    Buffer.from("bytes"),
  );

  await sweepImages(server.context, companyId, Date.now() + ageMs);

  expect(await media.listObjects(companyId)).toHaveLength(expectedCount);
});

test("the files of deleted photos and saved photos are kept", async () => {
  const [admin] = await createTeam(server, ["admin"]);
  const { companyId } = admin.member;
  const lot = await createTestLot(admin, { title: "Chair" });
  const photo = await uploadTestPhoto(admin, lot.id);
  await admin.api.savedLot.save({ lotId: lot.id });
  await admin.api.photo.delete({ id: photo.id });

  await sweepImages(server.context, companyId, Date.now() + EXPIRED_AGE_MS);

  const objects = await media.listObjects(companyId);
  expect(objects.filter(({ path }) => path.endsWith("/master"))).toHaveLength(
    2,
  );
});
