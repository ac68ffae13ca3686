import { lt, sql } from "drizzle-orm";

import { rateLimits } from "@/api/db/schema/accounts";
import { lookupCache } from "@/api/db/schema/lookup-cache";
import { pastCommits } from "@/api/db/schema/past-commits";
import { receipts } from "@/api/db/schema/receipts";
import type { Job } from "@/api/jobs/job";

/** Deletes old receipts and commit ids, and expired rate-limit counters and lookups. */
export const pruneRecordsJob: Job<unknown> = {
  name: "prune_records",
  schedule: "15 3 * * *",
  async run({ database }) {
    for (const table of [receipts, pastCommits])
      await database
        .delete(table)
        .where(lt(table.createdAt, sql`now() - interval '90 days'`));
    await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    await database
      .delete(lookupCache)
      .where(lt(lookupCache.expiresAt, sql`now()`));
  },
};
