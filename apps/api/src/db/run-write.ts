import { randomUUID } from "node:crypto";

import { and, eq } from "drizzle-orm";

import { createApiError } from "@lotwright/core/errors";
import { buildChangeEvent } from "@/api/realtime/change-event";
import { publishEvent } from "@/api/realtime/event-bus";

import { refreshAuctionSummaries } from "./auction-summary";
import { type Author, CompanyWriter } from "./company-writer";
import type { Database } from "./connection";
import { companies } from "./schema/accounts";
import { pastCommits } from "./schema/past-commits";
import { receipts } from "./schema/receipts";

export type WriteOperation<Result> = (writer: CompanyWriter) => Promise<Result>;

/**
 * The one write path for synced rows. `operation` runs under the company's row
 * lock, so versions commit in order and can serve as pull cursors. Keep slow
 * work (images, models, mail) outside it.
 */
export function runWrite<Result>(
  database: Database,
  author: Author,
  operation: WriteOperation<Result>,
): Promise<Result> {
  const companyFilter = eq(companies.id, author.companyId);

  return database.transaction(async transaction => {
    const [company] = await transaction
      .select({
        versionCounter: companies.versionCounter,
        commitId: companies.commitId,
      })
      .from(companies)
      .where(companyFilter)
      .for("no key update");
    if (!company) throw createApiError("NOT_FOUND");

    const writer = new CompanyWriter(
      transaction,
      author,
      company.versionCounter,
    );
    const result = await operation(writer);
    if (writer.writes.length === 0) return result;

    await refreshAuctionSummaries(writer);

    const pastCommit = transaction
      .$with("past_commit")
      .as(transaction.insert(pastCommits).values({ id: company.commitId }));
    await transaction
      .with(pastCommit)
      .update(companies)
      .set({ versionCounter: writer.versionCounter, commitId: randomUUID() })
      .where(companyFilter);
    await publishWrites(writer);
    return result;
  });
}

async function publishWrites({
  database,
  companyId,
  writes,
}: CompanyWriter): Promise<void> {
  // Sockets must reload a changed role before they redact the rows of a later write.
  if (
    writes.some(
      ({ entity, fields }) => entity === "member" && fields?.includes("role"),
    )
  )
    await publishEvent(database, companyId, { type: "roles.changed" });
  await publishEvent(database, companyId, buildChangeEvent(writes));
}

export async function findReceipt(
  database: Database,
  memberId: string,
  key: string,
): Promise<{ result: unknown } | undefined> {
  const [receipt] = await database
    .select()
    .from(receipts)
    .where(and(eq(receipts.memberId, memberId), eq(receipts.key, key)));
  return receipt;
}

/** Wraps `operation` so that a repeat of `key` returns the first result. */
export function makeIdempotent<Result>(
  memberId: string,
  key: string,
  operation: WriteOperation<Result>,
): WriteOperation<Result> {
  return async writer => {
    const receipt = await findReceipt(writer.database, memberId, key);
    if (receipt) return receipt.result as Result;

    const result = await operation(writer);
    await writer.database.insert(receipts).values({ memberId, key, result });
    return result;
  };
}
