import { hash } from "node:crypto";

import { getTableName } from "drizzle-orm";
import type pg from "pg";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";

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

/** Counts one request of a session; throws past the limit. */
export type RequestCounter = (sessionId: string) => Promise<void>;

const REQUEST_WINDOW_SECONDS = 60;
const REQUESTS_PER_FLUSH = 100;

/** Counts in memory, and adds to the count of all processes once per REQUESTS_PER_FLUSH. */
export function createRequestCounter(
  pool: pg.Pool,
  requestsPerMinute: number,
): RequestCounter {
  const localLimiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: REQUEST_WINDOW_SECONDS,
  });
  const sharedLimiter = createLimiter(pool, {
    name: "requests",
    maxRequests: requestsPerMinute,
    windowSeconds: REQUEST_WINDOW_SECONDS,
  });

  return async sessionId => {
    const { consumedPoints: localCount } =
      await localLimiter.penalty(sessionId);
    if (localCount > requestsPerMinute)
      throw createApiError("TOO_MANY_REQUESTS");
    if (localCount % REQUESTS_PER_FLUSH !== 0) return;

    const { consumedPoints: sharedCount, msBeforeNext } =
      await sharedLimiter.penalty(sessionId, REQUESTS_PER_FLUSH);
    if (sharedCount >= requestsPerMinute)
      await localLimiter.block(sessionId, Math.max(1, msBeforeNext / 1000));
  };
}
