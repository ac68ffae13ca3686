import { createORPCClient } from "@orpc/client";
import type { ContractRouterClient } from "@orpc/contract";
import { OpenAPILink } from "@orpc/openapi-client/fetch";

import { contract } from "./contract";

type CallContext = { idempotencyKey?: string; timeoutMs?: number };

export type ApiClient = ContractRouterClient<typeof contract, CallContext>;

type ApiClientOptions = {
  baseUrl: string;
  token?: string;
  sendRequest?: (request: Request, context: CallContext) => Promise<Response>;
};

export function createApiClient({
  baseUrl,
  token,
  sendRequest = request => fetch(request),
}: ApiClientOptions): ApiClient {
  const link = new OpenAPILink<CallContext>(contract, {
    url: baseUrl,
    fetch: (request, _init, { context }) => sendRequest(request, context),
    headers: ({ context }) => ({
      authorization: token && `Bearer ${token}`,
      "idempotency-key": context.idempotencyKey,
    }),
  });
  return createORPCClient(link);
}
