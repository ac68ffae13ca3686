import type { ClientEvent } from "@lotwright/core/realtime";
import { getBackoffDelay } from "@/lib/sync/background-task";
import type { RealtimeChannel, RealtimeEvent } from "@/lib/sync/sync-adapters";

/** Holds a /ws connection while it has subscribers, reconnecting with backoff. */
export function createSocketChannel(
  baseUrl: string,
  token: string,
): RealtimeChannel {
  const listeners = new Set<(event: RealtimeEvent) => void>();
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function emitEvent(event: RealtimeEvent): void {
    if (event.type === "ready") failureCount = 0;
    for (const listener of listeners) listener(event);
  }

  function sendEvent(event: ClientEvent): void {
    if (socket?.readyState === WebSocket.OPEN)
      socket.send(JSON.stringify(event));
  }

  function openSocket(): void {
    if (socket || listeners.size === 0) return;
    clearTimeout(reconnectTimer);

    socket = new WebSocket(`${baseUrl.replace(/^http/, "ws")}/ws`);
    socket.onopen = () => sendEvent({ type: "auth", token });
    socket.onmessage = message => emitEvent(JSON.parse(message.data));
    socket.onclose = () => {
      socket = null;
      if (listeners.size === 0) return;
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getBackoffDelay(failureCount));
      emitEvent({ type: "disconnected" });
    };
  }

  return {
    reconnectNow: openSocket,
    sendEvent,

    subscribe(listener) {
      listeners.add(listener);
      openSocket();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearTimeout(reconnectTimer);
        socket?.close();
      };
    },
  };
}
