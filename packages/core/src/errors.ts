import { ORPCError } from "@orpc/contract";

/** HTTP status and default user-facing message of each error code. */
const ERROR_DEFINITIONS = {
  BAD_REQUEST: { status: 400, message: "That request is not valid" },
  UNAUTHORIZED: { status: 401, message: "Sign in to continue" },
  FORBIDDEN: { status: 403, message: "Your role does not allow this" },
  NOT_FOUND: { status: 404, message: "That no longer exists" },
  CONFLICT: { status: 409, message: "That already exists" },
  LOT_NUMBER_USED: { status: 409, message: "Lot number already used" },
  PHOTO_LIMIT: { status: 409, message: "This lot has no room for more photos" },
  AUCTION_MERGED: {
    status: 409,
    message: "This auction was merged and is read-only",
  },
  LINK_INVALID: {
    status: 410,
    message: "This link is not valid. Check that you copied all of it.",
  },
  PAYLOAD_TOO_LARGE: { status: 413, message: "That is too large to send" },
  TOO_MANY_REQUESTS: {
    status: 429,
    message: "Too many tries. Wait a few minutes and try again.",
  },
  INTERNAL_SERVER_ERROR: {
    status: 500,
    message: "Something went wrong on the server",
  },
  NOT_CONFIGURED: { status: 501, message: "This is not set up on your server" },
  MODEL_FAILED: {
    status: 502,
    message: "The AI is not working on your server right now",
  },
  SERVICE_UNAVAILABLE: {
    status: 503,
    message: "The server is unavailable. Try again in a moment.",
  },
} satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;
export type ApiError = ORPCError<string, unknown>;

/** `field` names the input field that caused the error, and is sent as `data.field`. */
export function createApiError(
  code: ErrorCode,
  message: string = ERROR_DEFINITIONS[code].message,
  field?: string,
): ApiError {
  return new ORPCError(code, {
    status: ERROR_DEFINITIONS[code].status,
    message,
    data: field && { field },
  });
}

export function isApiError(error: unknown): error is ApiError {
  return error instanceof ORPCError;
}

export function getErrorField(error: unknown): string | undefined {
  if (!isApiError(error)) return undefined;
  return (error.data as { field?: string } | undefined)?.field;
}

/** Rebuilds the error that a failed response's JSON `body` describes. */
export function parseApiError(
  status: number,
  body: { code: string; message: string },
): ApiError {
  return new ORPCError(body.code, { status, message: body.message });
}
