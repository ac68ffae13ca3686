import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import { serve } from "@hono/node-server";

import { openDatabase } from "./db/connection";
import { createHttpApp } from "./http/app";
import { JOBS } from "./jobs/registry";
import { startJobRunner } from "./jobs/runner";
import { StartupError } from "./lifecycle";
import { openEventBus } from "./realtime/event-bus";
import { createSocketServer } from "./realtime/socket-server";
import type { ServerContext } from "./server-context";
import type { Services } from "./services";

export type RunningServer = {
  url: string;
  context: ServerContext;
  close(): Promise<void>;
};

const SHUTDOWN_TIMEOUT_MS = 5000;

/** Stops accepting requests and waits up to SHUTDOWN_TIMEOUT_MS for open ones. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await new Promise(resolve => httpServer.close(resolve));
  clearTimeout(timer);
}

async function openContext(services: Services): Promise<ServerContext> {
  const { settings, logger } = services;
  return {
    ...services,
    ...(await openDatabase(settings.DATABASE_URL, logger)),
  };
}

/** Migrates the database, then runs jobs without HTTP. Resolves to a stop function. */
export async function startWorker(
  services: Services,
): Promise<() => Promise<void>> {
  const context = await openContext(services);
  const stopJobRunner = await startJobRunner(context, JOBS);
  return async () => {
    await stopJobRunner();
    await context.pool.end();
  };
}

/**
 * Migrates the database, then starts HTTP, /ws and, unless PROCESS_ROLE is
 * "api", the job workers. The web app is served from `webDirectory` if it is given.
 */
export async function createServer(
  services: Services,
  webDirectory?: string,
): Promise<RunningServer> {
  const { settings, logger } = services;
  const context = await openContext(services);
  const eventBus = await openEventBus(settings.DATABASE_URL, logger);
  const socketServer = createSocketServer();

  const httpServer = serve({
    fetch: createHttpApp(context, eventBus, webDirectory).fetch,
    hostname: settings.HOST,
    port: settings.PORT,
    websocket: { server: socketServer },
  }) as Server;
  await once(httpServer, "listening").catch((error: Error) => {
    throw new StartupError(
      `${error.message}. Set HOST or PORT to another address.`,
    );
  });
  const stopJobRunner =
    settings.PROCESS_ROLE === "api"
      ? null
      : await startJobRunner(context, JOBS);

  return {
    url: `http://${settings.HOST}:${(httpServer.address() as AddressInfo).port}`,
    context,
    async close() {
      for (const socket of socketServer.clients) socket.terminate();
      await Promise.all([
        closeHttpServer(httpServer),
        stopJobRunner?.(),
        eventBus.close(),
      ]);
      await context.pool.end();
    },
  };
}
