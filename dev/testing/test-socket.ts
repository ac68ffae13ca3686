import { once } from "node:events";

import { WebSocket } from "ws";

import type { ServerEvent } from "@lotwright/core/realtime";

type TestSocket = {
  events: ServerEvent[];
  closeCode: Promise<number>;
  sendEvent(event: object): void;
  close(): void;
};

/** Connects to /ws with `token`. Resolves once the server has accepted or refused it. */
export async function openTestSocket(
  serverUrl: string,
  token: string,
  onEvent?: (event: ServerEvent) => void,
): Promise<TestSocket> {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/ws`);
  const events: ServerEvent[] = [];
  const closeCode = new Promise<number>(resolve => socket.on("close", resolve));
  const sendEvent = (event: object): void => socket.send(JSON.stringify(event));
  socket.on("message", data => {
    const event: ServerEvent = JSON.parse(String(data));
    events.push(event);
    onEvent?.(event);
  });

  await once(socket, "open");
  sendEvent({ type: "auth", token });
  await Promise.race([once(socket, "message"), closeCode]);
  return { events, closeCode, sendEvent, close: () => socket.close() };
}
