import { and, eq, gt, type SQL } from "drizzle-orm";

import type { ApiInputs, ApiOutputs } from "@lotwright/core/contract";
import {
  COMPANY_SCOPE,
  canReadEntity,
  ENTITIES,
  ENTITY_NAMES,
  type EntityName,
  type EntityRecord,
} from "@lotwright/core/entities";
import type { Role } from "@lotwright/core/permissions";
import { CompanyReader } from "@/api/db/company-reader";
import type { Database } from "@/api/db/connection";
import { getEntityTable } from "@/api/db/entity-tables";
import type { Actor } from "@/api/domains/accounts/sessions";

import { findCursorVersion, formatCursor, getDatabaseId } from "./cursor";

const PAGE_SIZE = 2000;

function buildScopeFilter(entity: EntityName, scope: string): SQL | undefined {
  const table = getEntityTable(entity);
  return scope !== COMPANY_SCOPE && "auctionId" in table
    ? eq(table.auctionId, scope)
    : undefined;
}

/** Lists up to PAGE_SIZE + 1 records of each entity, in version order. */
async function listChangedRecords(
  { database, companyId }: CompanyReader,
  role: Role,
  scope: string,
  afterVersion: number,
): Promise<EntityRecord[]> {
  const scopeKind = scope === COMPANY_SCOPE ? "company" : "auction";
  const records: EntityRecord[] = [];

  for (const entity of ENTITY_NAMES.filter(
    name => ENTITIES[name].scope === scopeKind && canReadEntity(role, name),
  )) {
    const table = getEntityTable(entity);
    const rows = await database
      .select()
      .from(table)
      .where(
        and(
          eq(table.companyId, companyId),
          buildScopeFilter(entity, scope),
          gt(table.version, afterVersion),
        ),
      )
      .orderBy(table.version)
      .limit(PAGE_SIZE + 1);
    records.push(...rows.map(row => ({ entity, row })));
  }
  return records.sort((left, right) => left.row.version - right.row.version);
}

export function pullChanges(
  database: Database,
  actor: Actor,
  { scope, cursor }: ApiInputs["sync"]["pull"],
): Promise<ApiOutputs["sync"]["pull"]> {
  // One snapshot for all tables, or a concurrent write could fall behind the cursor.
  return database.transaction(
    async snapshot => {
      const reader = new CompanyReader(snapshot, actor.companyId);
      const company = await reader.getRow("company", actor.companyId);
      const auction =
        scope === COMPANY_SCOPE
          ? null
          : await reader.getRow("auction", scope, { includeDeleted: true });

      const databaseId = await getDatabaseId(snapshot);
      const cursorSource = { company, auction, actor, databaseId };
      const afterVersion = await findCursorVersion(
        snapshot,
        cursorSource,
        cursor,
      );
      const changedRecords = await listChangedRecords(
        reader,
        actor.role,
        scope,
        afterVersion ?? 0,
      );
      const nextRecord = changedRecords[PAGE_SIZE];

      return {
        records: changedRecords.slice(0, PAGE_SIZE),
        cursor: formatCursor(
          cursorSource,
          nextRecord ? nextRecord.row.version - 1 : company.versionCounter,
        ),
        hasMore: nextRecord !== undefined,
        isReset: afterVersion === null,
      };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
