import type { WSContext, WSEvents } from "hono/ws";

import {
  clientEventSchema,
  type ServerEvent,
  UNAUTHORIZED_CLOSE_CODE,
} from "@lotwright/core/realtime";
import { findActorByToken } from "@/api/domains/accounts/sessions";
import type { ServerContext } from "@/api/server-context";

import type { EventBus } from "./event-bus";

const AUTH_TIMEOUT_MS = 10_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

function sendEvent(socket: WSContext, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

/** Handles one /ws connection: authenticates it, then relays company events. */
export function createSocketSession(
  { database, logger }: ServerContext,
  eventBus: EventBus,
): WSEvents {
  let authTimer: NodeJS.Timeout | undefined;
  let unsubscribe: (() => void) | undefined;
  let isClosed = false;

  async function authenticateSocket(
    socket: WSContext,
    token: string,
  ): Promise<void> {
    const actor = await findActorByToken(database, token);
    if (!actor) return socket.close(UNAUTHORIZED_CLOSE_CODE);
    if (isClosed || unsubscribe) return;

    clearTimeout(authTimer);
    unsubscribe = eventBus.subscribe(actor.companyId, event =>
      sendEvent(socket, event),
    );
    sendEvent(socket, { type: "ready" });
  }

  return {
    onOpen(_event, socket) {
      authTimer = setTimeout(
        () => socket.close(POLICY_VIOLATION_CLOSE_CODE),
        AUTH_TIMEOUT_MS,
      );
    },

    async onMessage({ data }, socket) {
      try {
        const event = clientEventSchema.parse(JSON.parse(String(data)));
        await authenticateSocket(socket, event.token);
      } catch {
        logger.debug("Closing a socket whose frame could not be handled");
        socket.close(POLICY_VIOLATION_CLOSE_CODE);
      }
    },

    onClose() {
      isClosed = true;
      clearTimeout(authTimer);
      unsubscribe?.();
    },
  };
}
