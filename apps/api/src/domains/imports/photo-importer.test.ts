import { randomUUID } from "node:crypto";

import { afterAll, expect, test, vi } from "vitest";

import { startHttpServer } from "@lotwright/dev/testing/http-server";
import { createJpeg } from "@lotwright/dev/testing/test-catalog";
import { runTestImport } from "@lotwright/dev/testing/test-imports";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const jpeg = await createJpeg();
const handleRequest = vi.fn(
  ({ url }) => new Response(url.endsWith(".jpg") ? jpeg : "text"),
);
const imageServer = await startHttpServer(handleRequest);
const server = await startTestServer({
  environment: { IMPORT_ALLOWED_HOSTS: new URL(imageServer.url).host },
});
afterAll(() => server.close().then(imageServer.close));
const admin = await createAdmin(server);
const CSV = `Lot,Image URL\n1,${imageServer.url}/a.jpg;${imageServer.url}/b.jpg`;

test("photos are fetched once, however often the file is imported", async () => {
  const { auctionId } = await runTestImport(admin, CSV);
  await runTestImport(admin, CSV, { auctionId });
  const [lot] = (await admin.api.lot.list({ id: auctionId })).items;
  expect((await admin.api.photo.list({ id: lot.id })).items).toMatchObject([
    { position: 1, uploadState: "uploaded" },
    { position: 2, uploadState: "uploaded" },
  ]);
});

test("an unreadable photo is a problem, and its lot is imported", async () => {
  const { counts } = await runTestImport(
    admin,
    `Lot,Image URL\n1,${imageServer.url}/page`,
  );
  expect(counts).toEqual({ lots: 1, photos: 0, errors: 1 });
});

test("staged files match a cell or a lot number", async () => {
  const id = randomUUID();
  const filenames = ["Front.JPG", "2_1.jpg"];
  for (const filename of filenames)
    await admin.api.importJob.stageImage({
      uploadKey: id,
      filename,
      file: new File([jpeg], filename),
    });
  const { counts } = await runTestImport(
    admin,
    "Lot,ImageFile.1\n1,front.jpg\n2,",
    { id, imageNames: filenames.join("\n") },
  );
  expect(counts).toEqual({ lots: 2, photos: 2, errors: 0 });
});

test("a stopped import leaves no auction and no files", async () => {
  const user = await createAdmin(server);
  const id = randomUUID();
  const isStopped = new Promise(resolve =>
    handleRequest.mockImplementationOnce(async () => {
      resolve(await user.api.importJob.stop({ id }));
      return new Response(jpeg);
    }),
  );

  await Promise.all([runTestImport(user, CSV, { id }), isStopped]);

  await expect
    .poll(() => server.context.media.listObjects(user.member.companyId))
    .toEqual([]);
  expect((await user.api.auction.list({})).items).toEqual([]);
});
