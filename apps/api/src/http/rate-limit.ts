import { hash } from "node:crypto";

import { getTableName } from "drizzle-orm";
import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { createApiError } from "@lotwright/core/errors";
import { rateLimits } from "@/api/db/schema/accounts";

export type RateLimit = {
  name: string;
  maxRequests: number;
  windowSeconds: number;
};

function createLimiter(
  pool: pg.Pool,
  { name, maxRequests, windowSeconds }: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxRequests,
    duration: windowSeconds,
  });
}

/** Counts one request for `key` across all processes; throws past the limit. */
export async function consumeRateLimit(
  pool: pg.Pool,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(hash("sha256", key));
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? createApiError("TOO_MANY_REQUESTS")
      : error;
  }
}

export async function resetRateLimit(
  pool: pg.Pool,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(pool, limit).delete(hash("sha256", key));
}
