import { createApiClient } from "@lotwright/core/api-client";
import { createApiError, parseApiError } from "@lotwright/core/errors";
import type { Transport } from "@/lib/sync/sync-adapters";

import { ConnectionError } from "./errors";

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 600_000;

type Fetch = (input: string | Request, init: RequestInit) => Promise<Response>;

export function createTransport(
  baseUrl: string,
  token?: string,
  fetchResponse: Fetch = fetch,
): Transport {
  /** Reads the whole body within `timeoutMs`, so that a stalled one also times out. */
  async function fetchJson(
    input: string | Request,
    init: RequestInit,
    timeoutMs: number,
  ): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const response = await fetchResponse(input, {
      ...init,
      signal: controller.signal,
    })
      .then(
        async streamed =>
          new Response(await streamed.text(), {
            status: streamed.status,
            headers: streamed.headers,
          }),
      )
      .catch((cause: unknown) => {
        throw new ConnectionError(cause);
      })
      .finally(() => clearTimeout(timer));

    if (response.headers.get("content-type")?.includes("json")) return response;
    // Any other body comes from a proxy or a captive portal, not from our server.
    throw response.status === 413
      ? createApiError("PAYLOAD_TOO_LARGE")
      : new ConnectionError();
  }

  return {
    api: createApiClient({
      baseUrl,
      token,
      sendRequest: (request, { timeoutMs = REQUEST_TIMEOUT_MS }) =>
        fetchJson(request, {}, timeoutMs),
    }),

    // The oRPC client cannot send a phone's file, which is not a Blob instance.
    async postMultipart(path, fields) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields))
        body.append(name, value);

      const headers = { authorization: `Bearer ${token}` };
      const response = await fetchJson(
        baseUrl + path,
        { method: "POST", headers, body },
        UPLOAD_TIMEOUT_MS,
      );
      if (!response.ok)
        throw parseApiError(response.status, await response.json());
      return response.json();
    },
  };
}
