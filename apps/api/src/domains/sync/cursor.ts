import { eq, sql } from "drizzle-orm";

import { getFirstItem } from "@lotwright/core/collections";
import { idSchema } from "@lotwright/core/entities/base";
import type { Database } from "@/api/db/connection";
import type { StoredRow } from "@/api/db/entity-tables";
import { pastCommits } from "@/api/db/schema/past-commits";
import type { Actor } from "@/api/domains/accounts/sessions";

/** The state that a cursor is valid for. `auction` is null in the company scope. */
type CursorSource = {
  company: StoredRow<"company">;
  auction: StoredRow<"auction"> | null;
  actor: Actor;
  databaseId: string;
};

/**
 * Identifies this copy of the database, since a restore creates it or its tables anew.
 * A device also holds rows newer than its cursor, so even an older cursor must end then.
 */
export async function getDatabaseId(database: Database): Promise<string> {
  const rows = await database
    .select({ id: sql<string>`oid || '-' || 'companies'::regclass::oid` })
    .from(sql`pg_database`)
    .where(sql`datname = current_database()`);
  return getFirstItem(rows).id;
}

function getCursorPrefix({
  company,
  auction,
  actor,
  databaseId,
}: CursorSource): string {
  // A merge moves rows out without tombstones, so it must reset the scope.
  const mergeMarker = auction?.status === "merged" ? "merged." : "";
  return `${mergeMarker}${databaseId}.${company.syncEpoch}.${actor.role}.${actor.memberVersion}.`;
}

export function formatCursor(source: CursorSource, version: number): string {
  return `${getCursorPrefix(source)}${source.company.commitId}.${version}`;
}

async function isPastCommit(
  database: Database,
  commitId: string,
): Promise<boolean> {
  if (!idSchema.safeParse(commitId).success) return false;
  return (await database.$count(pastCommits, eq(pastCommits.id, commitId))) > 0;
}

/** Resolves to the version in `cursor`, or to null if the cursor is no longer valid. */
export async function findCursorVersion(
  database: Database,
  source: CursorSource,
  cursor: string | undefined,
): Promise<number | null> {
  const { company } = source;
  const prefix = getCursorPrefix(source);
  if (!cursor?.startsWith(prefix)) return null;

  const [commitId = "", versionText] = cursor.slice(prefix.length).split(".");
  const version = Number(versionText);
  if (!Number.isSafeInteger(version) || version > company.versionCounter)
    return null;
  const isKnownCommit =
    commitId === company.commitId || (await isPastCommit(database, commitId));
  return isKnownCommit ? version : null;
}
