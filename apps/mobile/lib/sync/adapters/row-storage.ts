import { openDatabaseAsync } from "expo-sqlite";

import { getRecordScope } from "@lotwright/core/entities";
import { createSerialQueue } from "@/lib/serial-queue";
import type { RowStorage } from "@/lib/sync/sync-adapters";

const SCHEMA = `
  pragma journal_mode = wal;
  pragma user_version = 1;
  create table if not exists records (
    id text primary key, scope text not null, version integer not null, json text not null
  );
  create index if not exists records_scope_index on records (scope);
  create table if not exists cursors (scope text primary key, cursor text not null);`;

// One statement for a whole page. SQLite needs "where true" to parse the upsert.
const UPSERT_RECORDS = `
  insert into records
  select value ->> 0, value ->> 1, value ->> 2, value -> 3 from json_each(?) where true
  on conflict (id) do update
  set scope = excluded.scope, version = excluded.version, json = excluded.json
  where excluded.version > records.version`;

export async function openRowStorage(memberId: string): Promise<RowStorage> {
  const database = await openDatabaseAsync(`rows-${memberId}.db`);
  await database.execAsync(SCHEMA);
  // A transaction includes every query made while it is open, so calls must not overlap.
  const enqueueTask = createSerialQueue();

  return {
    loadCursors: () =>
      enqueueTask(async () => {
        const rows = await database.getAllAsync<{
          scope: string;
          cursor: string;
        }>("select * from cursors");
        return Object.fromEntries(rows.map(row => [row.scope, row.cursor]));
      }),

    loadScope: scope =>
      enqueueTask(async () => {
        const rows = await database.getAllAsync<{ json: string }>(
          "select json from records where scope = ?",
          scope,
        );
        return rows.map(row => JSON.parse(row.json));
      }),

    saveRecords: (records, checkpoint) =>
      enqueueTask(() =>
        database.withTransactionAsync(async () => {
          if (checkpoint?.isReset)
            await database.runAsync(
              "delete from records where scope = ?",
              checkpoint.scope,
            );
          if (checkpoint)
            await database.runAsync(
              "replace into cursors values (?, ?)",
              checkpoint.scope,
              checkpoint.cursor,
            );
          const values = records.map(record => [
            record.row.id,
            getRecordScope(record),
            record.row.version,
            record,
          ]);
          await database.runAsync(UPSERT_RECORDS, JSON.stringify(values));
        }),
      ),
  };
}
