import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";

/** Serves `handleRequest` on a free loopback port. */
export async function startHttpServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
): Promise<{ url: string; close(): void }> {
  const server = createServer(getRequestListener(handleRequest)).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
