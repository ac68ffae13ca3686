import { expect, onTestFinished, test, vi } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import {
  blockReplies,
  createCompletion,
  startModelServer,
} from "@lotwright/dev/testing/model-server";
import { spawnServer } from "@lotwright/dev/testing/spawn-server";
import {
  createPhotographedAuction,
  listAiStatuses,
} from "@lotwright/dev/testing/test-auction";
import { createTestEnvironment } from "@lotwright/dev/testing/test-server";
import {
  generateEmail,
  TEST_PASSWORD,
} from "@lotwright/dev/testing/test-users";

async function startServerProcess(environment) {
  const { url: baseUrl, killProcess } = await spawnServer(environment);
  onTestFinished(killProcess);
  return {
    killProcess,
    connectUser: token => ({ api: createApiClient({ baseUrl, token }) }),
  };
}

async function setUpAuction(lotCount) {
  const model = await startModelServer();
  const testEnvironment = await createTestEnvironment();
  onTestFinished(() => testEnvironment.dispose().then(model.close));
  const environment = { ...testEnvironment.environment, ...model.environment };
  const server = await startServerProcess(environment);
  const { token } = await server.connectUser().api.auth.signup({
    name: "Ada",
    companyName: "Test Auctions",
    email: generateEmail(),
    password: TEST_PASSWORD,
  });
  const admin = server.connectUser(token);
  const { id } = await createPhotographedAuction(admin, lotCount);
  return { model, environment, server, token, admin, id };
}

test("two server processes keep at most three requests in flight", async () => {
  const { model, environment, admin, id } = await setUpAuction(20);
  await startServerProcess(environment);
  let inFlightCount = 0;
  let maxInFlightCount = 0;
  model.handleRequest = async () => {
    inFlightCount += 1;
    maxInFlightCount = Math.max(maxInFlightCount, inFlightCount);
    await vi.waitUntil(() => model.requests.length >= 3, { timeout: 20_000 });
    await listAiStatuses(admin, id);
    inFlightCount -= 1;
    return createCompletion();
  };

  // Each call enqueues the slots again, so both processes compete for them.
  for (const lot of (await admin.api.lot.list({ id })).items)
    await admin.api.describing.describeAll({ id, lotIds: [lot.id] });

  await expect
    .poll(() => listAiStatuses(admin, id))
    .toEqual(Array(20).fill("done"));
  expect(maxInFlightCount).toBe(3);
});

test("a batch finishes after its server is killed", async () => {
  const { model, environment, server, token, admin, id } =
    await setUpAuction(7);
  blockReplies(model);
  await admin.api.describing.describeAll({ id });
  await expect.poll(() => model.requests.length).toBe(3);

  await server.killProcess();
  model.reset();
  const nextServer = await startServerProcess(environment);

  await expect
    .poll(() => listAiStatuses(nextServer.connectUser(token), id))
    .toEqual(Array(7).fill("done"));
});
