import assert from "node:assert/strict";

import type pg from "pg";

import {
  COMPANY_SCOPE,
  type EntityRecord,
  type Row,
} from "@lotwright/core/entities";
import type { PendingChange } from "@/lib/sync/pending-change";

import type { TestDevice } from "../testing/test-device";
import { countWrites, type Edit } from "./write-log";

function indexRows(records: EntityRecord[]): Map<string, Row> {
  return new Map(records.map(({ row }) => [row.id, row]));
}

/** Asserts that the device's memory and storage equal a fresh pull by its member. */
export async function assertConverged(
  { engine, storage }: TestDevice,
  auctionId: string,
): Promise<void> {
  for (const scope of [COMPANY_SCOPE, auctionId]) {
    const { records } = await engine.adapters.transport.api.sync.pull({
      scope,
    });
    const expectedRows = indexRows(records);
    assert.deepEqual(
      indexRows(engine.replica.listRecordsSince(scope, 0)),
      expectedRows,
    );
    assert.deepEqual(
      indexRows(await storage.rowStorage.loadScope(scope)),
      expectedRows,
    );
  }
}

export function isChangeForEdit(
  change: PendingChange,
  { rowId, column, value }: Edit,
): boolean {
  if (change.entityId !== rowId) return false;
  if (column === "id") return change.operation === "create";
  if (column === "upload_state") return change.operation === "upload";
  return change.patch[column] === value;
}

/** Asserts that `edit` was either written once or is held as refused, and never both. */
export async function assertAppliedOrRefused(
  pool: pg.Pool,
  device: TestDevice,
  edit: Edit,
): Promise<void> {
  const refusal = device
    .listChanges()
    .find(change => isChangeForEdit(change, edit))?.refusal;
  const writeCount = await countWrites(pool, edit);
  assert.equal(
    writeCount,
    refusal ? 0 : 1,
    `${JSON.stringify({ edit, refusal })} was written ${writeCount} times`,
  );
  if (refusal) assert.equal(refusal.code, "FORBIDDEN");
}
