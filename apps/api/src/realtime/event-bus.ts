import { EventEmitter } from "node:events";

import { sql } from "drizzle-orm";
import type { Logger } from "pino";

import type { ServerEvent } from "@lotwright/core/realtime";
import type { Database } from "@/api/db/connection";
import { openPersistentClient } from "@/api/db/persistent-client";

const CHANNEL = "company_events";

type Notification = { companyId: string; event: ServerEvent };

/** Delivers the events that any server process publishes. */
export type EventBus = {
  /** Returns the function that unsubscribes. */
  subscribe(
    companyId: string,
    listener: (event: ServerEvent) => void,
  ): () => void;
  close(): Promise<void>;
};

/** Inside a transaction, the event is delivered only on commit. */
export async function publishEvent(
  database: Database,
  companyId: string,
  event: ServerEvent,
): Promise<void> {
  const notification: Notification = { companyId, event };
  await database.execute(
    sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notification)})`,
  );
}

export async function openEventBus(
  databaseUrl: string,
  logger: Logger,
): Promise<EventBus> {
  const emitter = new EventEmitter().setMaxListeners(0);

  const close = await openPersistentClient(
    databaseUrl,
    logger,
    async client => {
      client.on("notification", ({ payload = "" }) => {
        const { companyId, event }: Notification = JSON.parse(payload);
        emitter.emit(companyId, event);
      });
      await client.query(`listen ${CHANNEL}`);

      // Notifications are lost while disconnected, so every device must pull.
      const pullHint: ServerEvent = { type: "entity.changed", scopes: null };
      for (const companyId of emitter.eventNames())
        emitter.emit(companyId, pullHint);
    },
  );

  return {
    subscribe(companyId, listener) {
      emitter.on(companyId, listener);
      return () => emitter.off(companyId, listener);
    },
    close,
  };
}
