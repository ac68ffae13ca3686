import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { enqueueJob } from "@/api/jobs/job";
import { startWorkerPool } from "@/api/jobs/worker-pool";

import { startDatabaseProxy } from "../testing/database-proxy";
import { blockReplies, startModelServer } from "../testing/model-server";
import {
  createPhotographedAuction,
  listAiStatuses,
} from "../testing/test-auction";
import { createTestLot } from "../testing/test-catalog";
import { TestDevice } from "../testing/test-device";
import { createTestEnvironment, startPeerServer } from "../testing/test-server";
import { openTestSocket } from "../testing/test-socket";
import { createTeam } from "../testing/test-users";

const { environment, dispose } = await createTestEnvironment();
const proxy = await startDatabaseProxy(environment.DATABASE_URL);
const model = await startModelServer();
const server = await startPeerServer({
  ...environment,
  ...model.environment,
  DATABASE_URL: proxy.databaseUrl,
});
afterAll(async () => {
  await server.close();
  proxy.close();
  model.close();
  await dispose();
});
const [admin] = await createTeam(server, ["admin"]);

test("a change whose COMMIT response is lost is applied once", async () => {
  const { id: auctionId } = await admin.api.auction.create({ title: "Sale" });
  const device = new TestDevice(server.url, admin);
  onTestFinished(() => device.engine.stop());
  await device.openAuction(auctionId);
  let cutCount = 0;
  let hasInserted = false;
  proxy.shouldDisconnect = bytes => {
    hasInserted ||= bytes.includes('insert into "past_commits"');
    if (!hasInserted || cutCount > 0 || !bytes.includes("commit\0"))
      return false;
    cutCount += 1;
    return true;
  };

  await device.engine.mutations.createRow("lot", {
    auctionId,
    lotNumber: "1",
    fallbackLotNumber: 2,
  });

  await expect.poll(() => device.listChanges()).toEqual([]);
  expect(cutCount).toBe(1);
  expect((await admin.api.lot.list({ id: auctionId })).items).toHaveLength(1);
});

test("connections cut during BEGIN do not exhaust the pool", async () => {
  proxy.shouldDisconnect = bytes => bytes.includes("begin\0");
  for (let index = 0; index < server.context.pool.options.max; index += 1)
    await expect(
      admin.api.auction.create({ title: "Sale" }),
    ).rejects.toMatchObject({ status: 503 });

  proxy.shouldDisconnect = () => false;

  await expect(createTestLot(admin)).resolves.toMatchObject({ lotNumber: "1" });
});

test("a batch finishes after a database outage", async () => {
  const { id } = await createPhotographedAuction(admin, 5);
  const unblockReplies = blockReplies(model);
  await admin.api.describing.describeAll({ id });
  await expect.poll(() => model.requests.length).toBe(3);

  const logError = vi.spyOn(server.context.logger, "error");
  proxy.shouldDisconnect = () => true;
  unblockReplies();
  await expect
    .poll(() => logError.mock.calls.join())
    .toContain("Failed to fail jobs");
  proxy.shouldDisconnect = () => false;

  await expect
    .poll(() => listAiStatuses(admin, id))
    .toEqual(Array(5).fill("done"));
});

test("sockets are told to pull after the event connection is cut", async () => {
  const socket = await openTestSocket(server.url, admin.token);
  onTestFinished(socket.close);
  // The echo shows that the socket has no query in flight.
  socket.sendEvent({ type: "presence.heartbeat" });
  await expect.poll(() => socket.events.at(-1).type).toBe("presence.heartbeat");

  proxy.disconnectAll();

  await expect
    .poll(() => socket.events)
    .toContainEqual({ type: "entity.changed", scopes: null });
});

test("a worker pool stops after several job completions were lost", async () => {
  const jobCount = 4;
  const finishCallbacks = [];
  const job = {
    name: "test_job",
    run: () => new Promise(resolve => finishCallbacks.push(resolve)),
  };
  const workerPool = await startWorkerPool(server.context, [job]);
  for (let index = 0; index < jobCount; index += 1)
    await enqueueJob(server.context.database, job, {});
  await expect.poll(() => finishCallbacks.length).toBe(jobCount);

  const logError = vi.spyOn(server.context.logger, "error");
  proxy.shouldDisconnect = bytes => bytes.includes("complete_job");
  for (const finishJob of finishCallbacks) {
    logError.mockClear();
    finishJob();
    await expect
      .poll(() => logError.mock.calls.join())
      .toContain("Failed to complete jobs");
  }
  proxy.shouldDisconnect = () => false;

  await expect(workerPool.stop()).resolves.toBeUndefined();
});
