import { and, eq, gt, sql } from "drizzle-orm";

import type { LookupItem } from "@lotwright/core/contract/lookup";
import type { CatalogText } from "@lotwright/core/entities/lot";
import { isApiError } from "@lotwright/core/errors";
import { lookupCache } from "@/api/db/schema/lookup-cache";
import { consumeRateLimit, type RateLimit } from "@/api/http/rate-limit";
import type { ServerContext } from "@/api/server-context";
import type {
  LookupKind,
  LookupSource,
} from "@/api/services/lookup/lookup-source";

const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** The limits of the public Open Library and Open Food Facts servers. */
const RATE_LIMITS: Record<LookupKind, RateLimit> = {
  book: { name: "book_lookup", maxRequests: 180, windowSeconds: 60 },
  product: { name: "product_lookup", maxRequests: 15, windowSeconds: 60 },
};

export type SourceResult = { items: LookupItem[]; errorMessage?: string };

async function findItemWithCache(
  { database, pool }: ServerContext,
  source: LookupSource,
  rateLimit: RateLimit,
  gtin: string,
): Promise<CatalogText | null> {
  const [cacheEntry] = await database
    .select()
    .from(lookupCache)
    .where(
      and(eq(lookupCache.gtin, gtin), gt(lookupCache.expiresAt, sql`now()`)),
    );
  if (cacheEntry) return cacheEntry.item;

  await consumeRateLimit(pool, rateLimit, "server");
  const item = await source.findItem(gtin);
  const expiresAt = new Date(Date.now() + CACHE_LIFETIME_MS).toISOString();
  await database
    .insert(lookupCache)
    .values({ gtin, item, expiresAt })
    .onConflictDoUpdate({ target: lookupCache.gtin, set: { item, expiresAt } });
  return item;
}

/** Looks `gtin` up in an external source. A failure is returned as `errorMessage`. */
export async function querySource(
  context: ServerContext,
  kind: LookupKind,
  gtin: string,
): Promise<SourceResult> {
  const source = context.lookup[kind];
  if (!source)
    return {
      items: [],
      errorMessage: `Your server has no ${kind} source set up.`,
    };

  try {
    const item = await findItemWithCache(
      context,
      source,
      RATE_LIMITS[kind],
      gtin,
    );
    return { items: item ? [{ ...item, source: kind, id: null }] : [] };
  } catch (error) {
    if (isApiError(error) && error.code === "TOO_MANY_REQUESTS")
      return {
        items: [],
        errorMessage: `The ${kind} source is busy. Try again in a minute.`,
      };
    context.logger.warn({ err: error, kind }, "Barcode lookup failed");
    return { items: [], errorMessage: `The ${kind} source did not answer.` };
  }
}
