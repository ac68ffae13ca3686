import { getConnInfo } from "@hono/node-server/conninfo";
import { OpenAPIGenerator } from "@orpc/openapi";
import { OpenAPIHandler } from "@orpc/openapi/fetch";
import { ResponseHeadersPlugin } from "@orpc/server/plugins";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import type { Context as HonoContext, MiddlewareHandler } from "hono";

import { contract } from "@lotwright/core/contract";
import { router } from "@/api/router";
import type { ServerContext } from "@/api/server-context";

import { createRequestCounter } from "./rate-limit";
import { translateError } from "./translate-error";

function generateOpenApiDocument(): Promise<object> {
  const generator = new OpenAPIGenerator({
    schemaConverters: [new ZodToJsonSchemaConverter()],
  });
  return generator.generate(contract, {
    info: { title: "Lotwright API", version: "1" },
    security: [{ bearerAuth: [] }],
    components: {
      securitySchemes: { bearerAuth: { type: "http", scheme: "bearer" } },
    },
  });
}

/** Each trusted proxy appends one X-Forwarded-For entry; earlier ones can be forged. */
function getClientAddress(
  honoContext: HonoContext,
  trustedProxyCount: number,
): string {
  const peerAddress = getConnInfo(honoContext).remote.address ?? "";
  const forwardedAddresses =
    honoContext.req.header("x-forwarded-for")?.split(",") ?? [];
  return (
    [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount)?.trim() ??
    peerAddress
  );
}

/** Serves the contract's routes and their OpenAPI document. */
export function createApiHandler(context: ServerContext): MiddlewareHandler {
  const handler = new OpenAPIHandler(router, {
    plugins: [new ResponseHeadersPlugin()],
    clientInterceptors: [
      ({ next }) =>
        next().catch((error: unknown) => {
          throw translateError(error, context.logger);
        }),
    ],
  });
  const countRequest = createRequestCounter(
    context.pool,
    context.settings.REQUESTS_PER_MINUTE,
  );
  let openApiDocument: object | undefined;

  return async (honoContext, next) => {
    if (honoContext.req.path === "/openapi.json") {
      openApiDocument ??= await generateOpenApiDocument();
      return honoContext.json(openApiDocument);
    }
    const request = honoContext.req.raw;
    const clientAddress = getClientAddress(
      honoContext,
      context.settings.TRUSTED_PROXY_COUNT,
    );
    const { response } = await handler.handle(request, {
      context: { ...context, request, clientAddress, countRequest },
    });
    return response ? honoContext.newResponse(response.body, response) : next();
  };
}
