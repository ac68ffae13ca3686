import { type AnyProcedure, call } from "@orpc/server";
import { and, eq, inArray } from "drizzle-orm";

import type { ApiInputs } from "@lotwright/core/contract";
import type { PushedChange } from "@lotwright/core/contract/sync";
import type { EntityName } from "@lotwright/core/entities";
import type { SyncedRow } from "@lotwright/core/entities/base";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyWriter } from "@/api/db/company-writer";
import { runWrite } from "@/api/db/run-write";
import { receipts } from "@/api/db/schema/receipts";
import { companyRouter } from "@/api/domains/accounts/router";
import { auctionRouter } from "@/api/domains/auctions/router";
import { consignerRouter } from "@/api/domains/consigners/router";
import {
  folderRouter,
  savedLotRouter,
  savedPhotoRouter,
} from "@/api/domains/library/router";
import { lotRouter } from "@/api/domains/lots/router";
import { photoRouter } from "@/api/domains/photos/router";
import { pickListItemRouter } from "@/api/domains/pick-list/router";
import type { MemberContext } from "@/api/procedures";

/** A push commits after this long, so that colleagues' writes get the company lock. */
const TIME_SLICE_MS = 150;

type EntityRouter = Partial<Record<PushedChange["operation"], AnyProcedure>>;

const ENTITY_ROUTERS: Partial<Record<EntityName, EntityRouter>> = {
  auction: auctionRouter,
  company: { update: companyRouter.update },
  consigner: consignerRouter,
  folder: folderRouter,
  importJob: {},
  lot: lotRouter,
  photo: photoRouter,
  pickListItem: pickListItemRouter,
  savedLot: savedLotRouter,
  savedPhoto: savedPhotoRouter,
} satisfies Record<EntityName & keyof ApiInputs, EntityRouter>;

function getReceiptKey({ entity, operation, id }: PushedChange): string {
  return `${entity}.${operation} ${id}`;
}

async function loadResultsByReceiptKey(
  { database }: CompanyWriter,
  memberId: string,
  changes: PushedChange[],
): Promise<Map<string, SyncedRow>> {
  const rows = await database
    .select()
    .from(receipts)
    .where(
      and(
        eq(receipts.memberId, memberId),
        inArray(receipts.key, changes.map(getReceiptKey)),
      ),
    );
  return new Map(rows.map(({ key, result }) => [key, result as SyncedRow]));
}

async function callProcedure(
  context: MemberContext,
  writer: CompanyWriter,
  { entity, operation, input }: PushedChange,
): Promise<SyncedRow> {
  const procedure = ENTITY_ROUTERS[entity]?.[operation];
  if (!procedure)
    throw createApiError(
      "BAD_REQUEST",
      `${entity} has no ${operation} operation`,
    );
  const push = { actor: context.actor, writer };
  return (await call(procedure, input, {
    context: { ...context, push },
  })) as SyncedRow;
}

/**
 * Applies a non-empty prefix of `changes` in one transaction and resolves to
 * its results. Rejects if the first change fails.
 */
export async function pushChanges(
  context: MemberContext,
  changes: PushedChange[],
): Promise<SyncedRow[]> {
  const { memberId } = context.actor;
  const results: SyncedRow[] = [];

  async function applyChanges(writer: CompanyWriter): Promise<void> {
    const deadline = performance.now() + TIME_SLICE_MS;
    const resultsByKey = await loadResultsByReceiptKey(
      writer,
      memberId,
      changes,
    );
    const newReceipts: (typeof receipts.$inferInsert)[] = [];

    for (const change of changes) {
      const key = getReceiptKey(change);
      let result = resultsByKey.get(key);
      if (!result) {
        result = await callProcedure(context, writer, change);
        resultsByKey.set(key, result);
        newReceipts.push({ memberId, key, result });
      }
      results.push(result);
      if (performance.now() > deadline) break;
    }
    if (newReceipts.length > 0)
      await writer.database.insert(receipts).values(newReceipts);
  }

  try {
    await runWrite(context.database, context.actor, applyChanges);
    return results;
  } catch (error) {
    if (results.length === 0 || results.length === changes.length) throw error;
    // The failure rolled back the valid changes before it.
    return pushChanges(context, changes.slice(0, results.length));
  }
}
