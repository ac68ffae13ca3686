import type { WSContext, WSEvents } from "hono/ws";

import {
  clientEventSchema,
  UNAUTHORIZED_CLOSE_CODE,
} from "@lotwright/core/realtime";
import { findActorByToken } from "@/api/domains/accounts/sessions";
import type { ServerContext } from "@/api/server-context";

import type { EventBus } from "./event-bus";
import { MemberConnection } from "./member-connection";

const AUTH_TIMEOUT_MS = 10_000;
const MAX_QUEUED_FRAMES = 500;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Authenticates one /ws connection, then handles its events one at a time. */
export function createSocketSession(
  { database, logger }: ServerContext,
  eventBus: EventBus,
): WSEvents {
  let authTimer: NodeJS.Timeout | undefined;
  let connection: MemberConnection | undefined;
  let unsubscribe: (() => void) | undefined;
  let lastTask = Promise.resolve();
  let queuedFrameCount = 0;

  function enqueueTask(
    socket: WSContext,
    task: () => Promise<void> | undefined,
  ): void {
    lastTask = lastTask.then(task).catch(() => {
      logger.debug("Closing a socket whose event could not be handled");
      socket.close(POLICY_VIOLATION_CLOSE_CODE);
    });
  }

  async function authenticateSocket(
    socket: WSContext,
    token: string,
  ): Promise<void> {
    const actor = await findActorByToken(database, token);
    if (!actor) return socket.close(UNAUTHORIZED_CLOSE_CODE);

    clearTimeout(authTimer);
    connection = new MemberConnection(database, socket, token, actor);
    unsubscribe = eventBus.subscribe(actor.companyId, event =>
      enqueueTask(socket, () => connection?.handleBusEvent(event)),
    );
    await connection.open();
  }

  async function handleFrame(socket: WSContext, frame: string): Promise<void> {
    queuedFrameCount -= 1;
    const event = clientEventSchema.parse(JSON.parse(frame));
    if (connection) await connection.handleClientEvent(event);
    else if (event.type === "auth")
      await authenticateSocket(socket, event.token);
    else socket.close(UNAUTHORIZED_CLOSE_CODE);
  }

  return {
    onOpen(_event, socket) {
      authTimer = setTimeout(
        () => socket.close(POLICY_VIOLATION_CLOSE_CODE),
        AUTH_TIMEOUT_MS,
      );
    },

    onMessage({ data }, socket) {
      queuedFrameCount += 1;
      if (queuedFrameCount > MAX_QUEUED_FRAMES)
        socket.close(POLICY_VIOLATION_CLOSE_CODE);
      else enqueueTask(socket, () => handleFrame(socket, String(data)));
    },

    onClose(_event, socket) {
      clearTimeout(authTimer);
      enqueueTask(socket, () => {
        unsubscribe?.();
        return connection?.close();
      });
    },
  };
}
