import { WebSocketServer } from "ws";

const MAX_FRAME_BYTES = 4096;
const PING_INTERVAL_MS = 30_000;

/** Creates the WebSocket server, which drops a peer that misses a ping. */
export function createSocketServer(): WebSocketServer {
  const server = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
  });

  server.on("connection", socket => {
    let isAwaitingPong = false;
    const pingTimer = setInterval(() => {
      if (isAwaitingPong) return socket.terminate();
      isAwaitingPong = true;
      socket.ping();
    }, PING_INTERVAL_MS);

    socket.on("pong", () => {
      isAwaitingPong = false;
    });
    socket.on("close", () => clearInterval(pingTimer));
  });
  return server;
}
