import { EventEmitter } from "node:events";

import type { RealtimeChannel, RealtimeEvent } from "@/lib/sync/sync-adapters";

export type MemoryRealtime = RealtimeChannel & {
  emitEvent(event: RealtimeEvent): void;
};

/** Stands in for the socket. A test emits the events that the server would send. */
export function createMemoryRealtime(): MemoryRealtime {
  const emitter = new EventEmitter();
  return {
    emitEvent: event => emitter.emit("event", event),
    reconnectNow: () => {},
    subscribe(listener) {
      emitter.on("event", listener);
      return () => emitter.off("event", listener);
    },
  };
}
