import { EventEmitter } from "node:events";

import { sql } from "drizzle-orm";
import type { Logger } from "pino";

import type { BroadcastEvent } from "@lotwright/core/realtime";
import type { Database } from "@/api/db/connection";
import { openPersistentClient } from "@/api/db/persistent-client";

const CHANNEL = "company_events";

/** A frame for devices, or an instruction to the company's socket sessions. */
export type BusEvent =
  | BroadcastEvent
  | { type: "sessions.revoked" }
  | { type: "roles.changed" }
  | { type: "presence.requested" }
  | { type: "overwrite.recorded"; memberId: string };

type Notification = { companyId: string; event: BusEvent };

/** Notifications are lost while the bus is disconnected. These make up for them. */
const RECONNECT_EVENTS: BusEvent[] = [
  { type: "sessions.revoked" },
  { type: "entity.changed", scopes: null },
];

/** Delivers the events that any server process publishes. */
export type EventBus = {
  /** Returns the function that unsubscribes. */
  subscribe(companyId: string, listener: (event: BusEvent) => void): () => void;
  close(): Promise<void>;
};

/** Inside a transaction, the event is delivered only on commit. */
export async function publishEvent(
  database: Database,
  companyId: string,
  event: BusEvent,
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

      for (const companyId of emitter.eventNames()) {
        for (const event of RECONNECT_EVENTS) emitter.emit(companyId, event);
      }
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
