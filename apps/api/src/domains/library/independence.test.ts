import { eq } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";

import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { listPulledRows } from "@lotwright/dev/testing/test-library";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";
import { auctions } from "@/api/db/schema/auctions";
import { savedLots } from "@/api/db/schema/library";
import { deleteImage, readRendition } from "@/api/images/image-store";

const server = await startTestServer();
afterAll(server.close);
const { database, media } = server.context;
const admin = await createAdmin(server);
const {
  api,
  member: { companyId },
} = admin;

function createLotSubject(lot) {
  return {
    id: lot.id,
    lotApi: api.lot,
    photoApi: api.photo,
    getRow: () => api.lot.get({ id: lot.id }),
    getPhoto: async () => (await api.photo.list({ id: lot.id })).items[0],
    purgeRows: () =>
      database.delete(auctions).where(eq(auctions.id, lot.auctionId)),
  };
}

function createSavedLotSubject({ id }) {
  return {
    id,
    lotApi: api.savedLot,
    photoApi: api.savedPhoto,
    getRow: async () =>
      (await listPulledRows(admin, "savedLot")).find(row => row.id === id),
    getPhoto: async () =>
      (await listPulledRows(admin, "savedPhoto")).find(
        row => row.savedLotId === id,
      ),
    purgeRows: () => database.delete(savedLots).where(eq(savedLots.id, id)),
  };
}

async function createSubjects() {
  const lot = await createTestLot(admin, { title: "Oak chair" });
  await uploadTestPhoto(admin, lot.id);
  const savedLot = await api.savedLot.save({ lotId: lot.id });
  const auction = await api.auction.create({ title: "Next sale" });
  const { items } = await api.savedLot.copy({
    auctionId: auction.id,
    savedLotIds: [savedLot.id],
  });
  return {
    source: createLotSubject(lot),
    snapshot: createSavedLotSubject(savedLot),
    copy: createLotSubject(items[0]),
  };
}

async function expectUnchanged(subject) {
  const photo = await subject.getPhoto();
  expect(await subject.getRow()).toMatchObject({ title: "Oak chair" });
  expect(photo).toMatchObject({ crop: null });
  expect(
    (await readRendition(media, companyId, photo, "full")).length,
  ).toBeGreaterThan(0);
}

const OPERATIONS = {
  editing: ({ id, lotApi }) =>
    lotApi.update({ id, baseVersion: 0, title: "Pine table" }),
  cropping: async ({ photoApi, getPhoto }) =>
    photoApi.update({
      id: (await getPhoto()).id,
      baseVersion: 0,
      crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
    }),
  async deleting({ id, lotApi, photoApi, getPhoto }) {
    await photoApi.delete({ id: (await getPhoto()).id });
    await lotApi.delete({ id });
  },
  async purging({ getPhoto, purgeRows }) {
    await deleteImage(media, companyId, (await getPhoto()).storageKey);
    await purgeRows();
  },
};

describe.each(["source", "snapshot", "copy"])("the %s", subjectName => {
  test.each(Object.keys(OPERATIONS))(
    "%s it leaves the other two unchanged",
    async operationName => {
      const { [subjectName]: subject, ...otherSubjects } =
        await createSubjects();
      await OPERATIONS[operationName](subject);
      for (const otherSubject of Object.values(otherSubjects))
        await expectUnchanged(otherSubject);
    },
  );
});
