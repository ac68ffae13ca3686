import { ValidationError } from "@orpc/server";
import pg from "pg";
import type { Logger } from "pino";

import { DUPLICATE_CONSIGNER_MESSAGE } from "@lotwright/core/entities/consigner";
import {
  type ApiError,
  createApiError,
  type ErrorCode,
  isApiError,
} from "@lotwright/core/errors";
import { unwrapQueryError } from "@/api/db/query-error";

const UNIQUE_VIOLATION = "23505";

const ERRORS_BY_CONSTRAINT: Record<
  string,
  [code: ErrorCode, message?: string, field?: string]
> = {
  lots_number_unique: ["LOT_NUMBER_USED"],
  consigners_code_unique: ["CONFLICT", DUPLICATE_CONSIGNER_MESSAGE],
  users_email_unique: [
    "CONFLICT",
    "That email already has an account. Sign in instead.",
    "email",
  ],
};

/** SQLSTATE classes 08, 53 and 57, and errno codes, that pass without a code change. */
const TRANSIENT_ERROR_CODE =
  /^(08|53|57)|^E(CONN|NOSPC|PIPE|TIMEDOUT|DQUOT|ROFS|ACCES|MFILE|STALE|IO$)/;
/** node-postgres gives its connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|not queryable$/;

function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof AggregateError)
    return error.errors.some(isTransientError);
  // The S3 client adds $metadata to every failure, none of which the request caused.
  if ("$metadata" in error) return true;
  const { code = "" } = error as NodeJS.ErrnoException;
  return (
    TRANSIENT_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

function formatValidationIssue({
  issues: [issue],
}: ValidationError): string | undefined {
  // Zod's default messages do not name the field.
  const isDefaultMessage = /^(Invalid|Too) /.test(issue?.message ?? "");
  return isDefaultMessage && issue?.path?.length
    ? `${issue.path.join(".")}: ${issue.message}`
    : issue?.message;
}

/** Converts whatever a procedure throws to an error that is fit to show. */
export function translateError(thrown: unknown, logger: Logger): ApiError {
  if (isApiError(thrown) && thrown.code !== "INTERNAL_SERVER_ERROR") {
    return thrown.cause instanceof ValidationError
      ? createApiError("BAD_REQUEST", formatValidationIssue(thrown.cause))
      : thrown;
  }

  const error = unwrapQueryError(thrown);
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return createApiError(
      ...(ERRORS_BY_CONSTRAINT[error.constraint ?? ""] ?? ["CONFLICT"]),
    );
  }

  logger.error({ err: error }, "Request failed");
  return createApiError(
    isTransientError(error) ? "SERVICE_UNAVAILABLE" : "INTERNAL_SERVER_ERROR",
  );
}
