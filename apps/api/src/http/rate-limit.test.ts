import { expect, onTestFinished, test } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import {
  startPeerServer,
  startTestServer,
} from "@lotwright/dev/testing/test-server";
import { createTeam } from "@lotwright/dev/testing/test-users";

test("the request limit counts one session across servers", async () => {
  const server = await startTestServer({
    environment: { REQUESTS_PER_MINUTE: "200" },
  });
  const peerServer = await startPeerServer(server.environment);
  onTestFinished(() => peerServer.close().then(server.close));
  const [user, colleague] = await createTeam(server, ["admin", "admin"]);
  const peerApi = createApiClient({
    baseUrl: peerServer.url,
    token: user.token,
  });

  for (const api of [peerApi, user.api])
    await Promise.all(Array.from({ length: 100 }, () => api.company.get()));

  await expect(user.api.company.get()).rejects.toMatchObject({ status: 429 });
  await expect(colleague.api.company.get()).resolves.toBeDefined();
});
