import { upgradeWebSocket } from "@hono/node-server";
import { Hono, type MiddlewareHandler } from "hono";
import { compress } from "hono/compress";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";
import type { Logger } from "pino";

import { createApiError } from "@lotwright/core/errors";
import type { EventBus } from "@/api/realtime/event-bus";
import { createSocketSession } from "@/api/realtime/socket-session";
import type { ServerContext } from "@/api/server-context";

import { createApiHandler } from "./api-handler";
import { createAppLinks } from "./app-links";
import { limitBodySize } from "./body-limit";
import { createWebApp } from "./web-app";

function createRequestLogger(logger: Logger): MiddlewareHandler {
  return async (honoContext, next) => {
    const startTime = performance.now();
    await next();
    // The query is omitted because it can hold a URL signature.
    const { method, path } = honoContext.req;
    const durationMs = Math.round(performance.now() - startTime);
    logger.info(
      { method, path, status: honoContext.res.status, durationMs },
      "Request handled",
    );
  };
}

export function createHttpApp(
  context: ServerContext,
  eventBus: EventBus,
  webDirectory?: string,
): Hono {
  const app = new Hono();

  app.get(
    "/ws",
    upgradeWebSocket(() => createSocketSession(context, eventBus)),
  );

  app.use(createRequestLogger(context.logger));
  // Credentials are never ambient (no cookies), so any origin may call the API.
  app.use(cors({ maxAge: 7200, exposeHeaders: ["content-disposition"] }));
  app.use(secureHeaders({ crossOriginResourcePolicy: "cross-origin" }));
  // Only reads: zlib shares a thread pool with sharp, which would delay writes.
  app.get("*", compress());
  app.use(limitBodySize);
  app.route("/.well-known", createAppLinks(context.settings));
  app.use(createApiHandler(context));
  if (webDirectory) app.route("/", createWebApp(webDirectory));

  app.notFound(honoContext =>
    honoContext.json(
      createApiError("NOT_FOUND", "There is no such route").toJSON(),
      404,
    ),
  );
  return app;
}
