import { setTimeout } from "node:timers/promises";

import { VisionError, VisionOutageError } from "./vision-service";

type PostOptions = {
  headers: Record<string, string>;
  body: string;
  timeoutMs: number;
  signal: AbortSignal;
};
type Failure = {
  error: VisionError;
  maxAttempts: number;
  retryAfterMs?: number;
};

const BUSY_STATUSES = [429, 502, 503, 504];
const MISCONFIGURED_STATUSES = [401, 403, 404];
const INITIAL_BACKOFF_MS = 500;
const MAX_RETRY_AFTER_MS = 120_000;

/** Parses a Retry-After header, which holds seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | undefined {
  if (!header) return undefined;
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

function classifyHttpFailure(
  { status, headers }: Response,
  responseBody: string,
): Failure {
  const cause = new Error(`HTTP ${status}: ${responseBody.slice(0, 500)}`);
  if (BUSY_STATUSES.includes(status)) {
    return {
      error: new VisionOutageError("The AI server is busy or down.", { cause }),
      maxAttempts: 5,
      retryAfterMs: parseRetryAfterMs(headers.get("retry-after")),
    };
  }
  if (MISCONFIGURED_STATUSES.includes(status)) {
    return {
      error: new VisionOutageError(
        "The AI server refused the request. Ask whoever runs it to check the model and its key.",
        { cause },
      ),
      maxAttempts: 1,
    };
  }
  return {
    error: new VisionError("The AI server could not handle the request.", {
      cause,
    }),
    maxAttempts: status >= 500 ? 2 : 1,
  };
}

async function postOnce(
  url: string,
  { headers, body, timeoutMs, signal }: PostOptions,
): Promise<string | Failure> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: "POST",
      headers,
      body,
      signal: AbortSignal.any([signal, timeoutSignal]),
    });
    const responseBody = await response.text();
    return response.ok
      ? responseBody
      : classifyHttpFailure(response, responseBody);
  } catch (cause) {
    signal.throwIfAborted();
    const message = timeoutSignal.aborted
      ? "The AI server took too long to answer."
      : "The AI server did not answer.";
    return {
      error: new VisionOutageError(message, { cause }),
      maxAttempts: timeoutSignal.aborted ? 1 : 3,
    };
  }
}

/** Resolves to the response body, retrying transient failures with exponential backoff. */
export async function postWithRetry(
  url: string,
  options: PostOptions,
): Promise<string> {
  for (let attempt = 1; ; attempt += 1) {
    const result = await postOnce(url, options);
    if (typeof result === "string") return result;

    const delayMs =
      result.retryAfterMs ?? INITIAL_BACKOFF_MS * 2 ** (attempt - 1);
    if (attempt >= result.maxAttempts || delayMs > MAX_RETRY_AFTER_MS)
      throw result.error;
    await setTimeout(delayMs, undefined, { signal: options.signal });
  }
}
