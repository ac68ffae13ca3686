import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { createS3MediaStore } from "@/api/services/media/s3-media-store";

import { startHttpServer } from "../testing/http-server";
import { blockReplies, startModelServer } from "../testing/model-server";
import {
  createPhotographedAuction,
  listAiStatuses,
} from "../testing/test-auction";
import {
  createJpegUri,
  createTestLot,
  uploadTestPhoto,
} from "../testing/test-catalog";
import { TestDevice } from "../testing/test-device";
import { startTestServer } from "../testing/test-server";
import { createTeam } from "../testing/test-users";

const model = await startModelServer();
const server = await startTestServer({
  environment: { ...model.environment, VISION_TIMEOUT_SECONDS: "0.2" },
});
afterAll(() => server.close().then(model.close));
const [admin] = await createTeam(server, ["admin"]);

function spyOnMediaWrites() {
  const writeObject = vi.spyOn(server.context.media, "writeObject");
  onTestFinished(() => writeObject.mockRestore());
  return writeObject;
}

test("a photo stays queued while the disk is full, then uploads", async () => {
  const lot = await createTestLot(admin);
  const device = new TestDevice(server.url, admin);
  onTestFinished(() => device.engine.stop());
  await device.openAuction(lot.auctionId);
  const writeObject = spyOnMediaWrites().mockRejectedValue(
    Object.assign(new Error("No space left on device"), { code: "ENOSPC" }),
  );

  const photoUri = await createJpegUri();
  await device.engine.mutations.addPhoto(
    photoUri,
    { lotId: lot.id },
    lot.auctionId,
  );
  // More attempts than a 500 is allowed before it counts as a refusal.
  await expect
    .poll(() => {
      device.engine.syncNow();
      return writeObject.mock.calls.filter(([path]) => path.endsWith("/master"))
        .length;
    })
    .toBeGreaterThan(3);
  writeObject.mockRestore();
  device.engine.syncNow();

  await expect.poll(() => device.listChanges()).toEqual([]);
  expect((await admin.api.photo.list({ id: lot.id })).items).toMatchObject([
    { uploadState: "uploaded" },
  ]);
});

test("an upload to a failing S3 server gets a retryable status", async () => {
  const lot = await createTestLot(admin);
  const s3Server = await startHttpServer(
    () => new Response(null, { status: 507 }),
  );
  onTestFinished(s3Server.close);
  const s3Store = createS3MediaStore({
    ...server.context.settings,
    S3_ENDPOINT: s3Server.url,
    S3_BUCKET: "photos",
    S3_ACCESS_KEY_ID: "key",
    S3_SECRET_ACCESS_KEY: "secret",
  });
  spyOnMediaWrites().mockImplementation(s3Store.writeObject);

  await expect(uploadTestPhoto(admin, lot.id)).rejects.toMatchObject({
    status: 503,
  });
});

test("a model that never responds fails its lot and ends the batch", async () => {
  const { id } = await createPhotographedAuction(admin, 1);
  blockReplies(model);

  await admin.api.describing.describeAll({ id });

  await expect.poll(() => listAiStatuses(admin, id)).toEqual(["failed"]);
});
