import { afterAll, expect, onTestFinished, test } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import {
  ORPHAN_GRACE_PERIOD_MS,
  sweepImages,
} from "@/api/images/sweep-images-job";
import { startWorker } from "@/api/server";

import { blockCommits } from "../testing/commit-barrier";
import { spawnServer } from "../testing/spawn-server";
import { createJpegUri, createTestLot } from "../testing/test-catalog";
import { TestDevice } from "../testing/test-device";
import { buildImportInput, waitForImport } from "../testing/test-imports";
import { startPeerServer, startTestServer } from "../testing/test-server";
import { createTeam } from "../testing/test-users";

// This server runs no jobs, so they go to the process that is killed.
const server = await startTestServer({ environment: { PROCESS_ROLE: "api" } });
afterAll(server.close);

async function startServerProcess() {
  const serverProcess = await spawnServer({
    ...server.environment,
    PROCESS_ROLE: "all",
  });
  onTestFinished(serverProcess.killProcess);
  return serverProcess;
}

/** Kills `serverProcess` while the transaction that `startWrite` causes is open. */
async function killDuringWrite(serverProcess, startWrite, tableName) {
  const barrier = await blockCommits(server.context.pool, tableName);
  await Promise.all([
    startWrite(),
    barrier.waitForBlockedWrite().then(serverProcess.killProcess),
  ]).finally(barrier.release);
}

test("an upload whose server is killed is stored once, and its orphan is swept", async () => {
  const [admin] = await createTeam(server, ["admin"]);
  const { companyId } = admin.member;
  const lot = await createTestLot(admin);
  const photoUri = await createJpegUri();
  const serverProcess = await startServerProcess();
  const device = new TestDevice(serverProcess.url, admin);
  onTestFinished(() => device.engine.stop());
  await device.openAuction(lot.auctionId);

  // Only the upload, not the photo's create, writes the auction's cover.
  await killDuringWrite(
    serverProcess,
    () =>
      device.engine.mutations.addPhoto(
        photoUri,
        { lotId: lot.id },
        lot.auctionId,
      ),
    "auctions",
  );
  const nextServer = await startPeerServer({
    ...server.environment,
    PORT: new URL(serverProcess.url).port,
  });
  onTestFinished(nextServer.close);
  await expect.poll(() => device.listChanges()).toEqual([]);
  await sweepImages(
    server.context,
    companyId,
    Date.now() + 2 * ORPHAN_GRACE_PERIOD_MS,
  );

  const { items: photos } = await admin.api.photo.list({ id: lot.id });
  const objects = await server.context.media.listObjects(companyId);
  expect(photos).toMatchObject([{ uploadState: "uploaded" }]);
  expect(new Set(objects.map(({ path }) => path.split("/")[1]))).toEqual(
    new Set([photos[0].storageKey]),
  );
});

test("an import whose server is killed is finished once by a worker", async () => {
  const [admin] = await createTeam(server, ["admin"]);
  const input = buildImportInput("Lot Number,Title\n1,Chair\n2,Table", {
    id: crypto.randomUUID(),
  });

  await killDuringWrite(
    await startServerProcess(),
    () => admin.api.importJob.start(input),
    "lots",
  );
  onTestFinished(await startWorker(server.context));

  expect(await waitForImport(admin, input.id)).toMatchObject({
    status: "done",
  });
  expect((await admin.api.auction.list({})).items).toMatchObject([
    { lotCount: 2 },
  ]);
});

test("a merge whose server is killed leaves its sources unchanged", async () => {
  const [admin] = await createTeam(server, ["admin"]);
  const lots = [await createTestLot(admin), await createTestLot(admin)];
  const auctions = await admin.api.auction.list({});
  const input = { title: "Merged", auctionIds: lots.map(lot => lot.auctionId) };
  const serverProcess = await startServerProcess();
  const api = createApiClient({
    baseUrl: serverProcess.url,
    token: admin.token,
  });

  await killDuringWrite(serverProcess, () =>
    expect(api.auction.merge(input)).rejects.toThrow(),
  );

  expect(await admin.api.auction.list({})).toEqual(auctions);
  expect(
    await Promise.all(lots.map(({ id }) => admin.api.lot.get({ id }))),
  ).toEqual(lots);
});
