import { afterAll, expect, test } from "vitest";

import { startTestServer } from "../testing/test-server";
import { simulateTeam } from "./simulate";
import { installWriteLog } from "./write-log";

const server = await startTestServer();
afterAll(server.close);
await installWriteLog(server.context.pool);

test.each([1, 2, 3, 4])(
  "five devices converge on a faulty network, seed %i",
  async seed => {
    const { editCount } = await simulateTeam(server, seed);
    expect(editCount).toBeGreaterThan(0);
  },
);
