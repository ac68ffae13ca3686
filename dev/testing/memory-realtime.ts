import { EventEmitter } from "node:events";

import type { ClientEvent } from "@lotwright/core/realtime";
import type { RealtimeChannel, RealtimeEvent } from "@/lib/sync/sync-adapters";

export type MemoryRealtime = RealtimeChannel & {
  emitEvent(event: RealtimeEvent): void;
  sentEvents: ClientEvent[];
};

/** Stands in for the socket. A test emits the events that the server would send. */
export function createMemoryRealtime(): MemoryRealtime {
  const emitter = new EventEmitter();
  const sentEvents: ClientEvent[] = [];
  return {
    emitEvent: event => emitter.emit("event", event),
    reconnectNow: () => {},
    sentEvents,
    sendEvent: event => sentEvents.push(event),
    subscribe(listener) {
      emitter.on("event", listener);
      return () => emitter.off("event", listener);
    },
  };
}
