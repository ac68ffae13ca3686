import { isApiError } from "@lotwright/core/errors";

export const NEEDS_CONNECTION_MESSAGE = "Needs connection";

/** Our server did not answer: no network, a timeout, or a proxy in between. */
export class ConnectionError extends Error {
  constructor(cause?: unknown) {
    super(NEEDS_CONNECTION_MESSAGE, { cause });
  }
}

/** Returns a message that is fit to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return isApiError(error) || error instanceof ConnectionError
    ? error.message
    : "Something went wrong. Try again.";
}
