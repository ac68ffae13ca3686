import { type DestinationStream, type Logger, pino } from "pino";

import { unwrapQueryError } from "@/api/db/query-error";

/** Omits other properties, in which drivers put row values, requests and credentials. */
function serializeError(thrown: unknown): object {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return {
    type: name,
    message,
    code,
    stack,
    cause: cause ? serializeError(cause) : undefined,
    errors:
      error instanceof AggregateError
        ? error.errors.map(serializeError)
        : undefined,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
