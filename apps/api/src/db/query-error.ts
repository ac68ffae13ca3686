import { DrizzleQueryError } from "drizzle-orm";

/** Removes Drizzle's wrapper, whose message and stack hold the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
