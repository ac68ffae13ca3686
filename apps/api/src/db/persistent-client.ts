import type pg from "pg";
import type { Logger } from "pino";

import { connectClient } from "./connection";

const RECONNECT_DELAY_MS = 1000;

/**
 * Keeps one connection open for session state such as LISTEN or an advisory
 * lock. `initialize` runs after every connect. Resolves to a close function.
 */
export async function openPersistentClient(
  databaseUrl: string,
  logger: Logger,
  initialize: (client: pg.Client) => Promise<void>,
): Promise<() => Promise<void>> {
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function openConnection(): Promise<void> {
    await client?.end();
    client = await connectClient(databaseUrl);
    if (isClosed) return client.end();
    client.on("error", scheduleReconnect);
    await initialize(client);
  }

  function scheduleReconnect(error: Error): void {
    if (isClosed) return;
    logger.warn({ reason: error.message }, "Reconnecting to PostgreSQL");
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(
      () => openConnection().catch(scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await openConnection();
  return async () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client?.end();
  };
}
