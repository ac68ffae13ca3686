import { eq, sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";

import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";
import { ENTITY_TABLES } from "@/api/db/entity-tables";

import { purgeDeletedJob } from "./purge-job";

const server = await startTestServer();
const admin = await createAdmin(server);
const { database, media } = server.context;
afterAll(() => server.close());

const createPhoto = async () =>
  uploadTestPhoto(admin, (await createTestLot(admin)).id);
const listFiles = storageKey =>
  media.listObjects(`${admin.member.companyId}/${storageKey}`);

async function purgeAfterDeletion(entity, id, elapsedDays) {
  const table = ENTITY_TABLES[entity];
  await database
    .update(table)
    .set({ deletedAt: sql`now() - make_interval(days => ${elapsedDays})` })
    .where(eq(table.id, id));
  await purgeDeletedJob.run(server.context);
}

test.each([
  ["photo", "id"],
  ["lot", "lotId"],
  ["auction", "auctionId"],
])("an expired %s loses its photo row and files", async (entity, idField) => {
  const photo = await createPhoto();
  await purgeAfterDeletion(entity, photo[idField], 31);
  expect(
    await database.$count(
      ENTITY_TABLES.photo,
      eq(ENTITY_TABLES.photo.id, photo.id),
    ),
  ).toBe(0);
  await expect.poll(() => listFiles(photo.storageKey)).toEqual([]);
});

test("an expired saved lot loses only its own files", async () => {
  const photo = await createPhoto();
  const savedLot = await admin.api.savedLot.save({ lotId: photo.lotId });
  await purgeAfterDeletion("savedLot", savedLot.id, 31);
  await expect.poll(() => listFiles(savedLot.photoKeys[0])).toEqual([]);
  expect(await listFiles(photo.storageKey)).not.toEqual([]);
});

test("a lot deleted 29 days ago restores with its photo", async () => {
  const photo = await createPhoto();
  await purgeAfterDeletion("lot", photo.lotId, 29);
  await admin.api.lot.restore({ id: photo.lotId });
  expect((await admin.api.photo.list({ id: photo.lotId })).items).toMatchObject(
    [{ storageKey: photo.storageKey }],
  );
});

test("a purge invalidates pull cursors", async () => {
  const lot = await createTestLot(admin);
  const { cursor } = await admin.api.sync.pull({ scope: lot.auctionId });
  await purgeAfterDeletion("lot", lot.id, 31);
  expect(
    await admin.api.sync.pull({ scope: lot.auctionId, cursor }),
  ).toMatchObject({ isReset: true, records: [] });
});
