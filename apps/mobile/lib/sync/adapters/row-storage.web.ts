import { type DBSchema, openDB } from "idb";

import { type EntityRecord, getRecordScope } from "@lotwright/core/entities";
import type { RowStorage } from "@/lib/sync/sync-adapters";

const FORMAT_VERSION = 1;

interface RowSchema extends DBSchema {
  records: {
    key: string;
    value: EntityRecord & { scope: string };
    indexes: { scope: string };
  };
  cursors: { key: string; value: { scope: string; cursor: string } };
}

export async function openRowStorage(memberId: string): Promise<RowStorage> {
  const database = await openDB<RowSchema>(`rows-${memberId}`, FORMAT_VERSION, {
    upgrade(emptyDatabase) {
      emptyDatabase
        .createObjectStore("records", { keyPath: "row.id" })
        .createIndex("scope", "scope");
      emptyDatabase.createObjectStore("cursors", { keyPath: "scope" });
    },
  });

  return {
    async loadCursors() {
      const entries = await database.getAll("cursors");
      return Object.fromEntries(
        entries.map(entry => [entry.scope, entry.cursor]),
      );
    },

    loadScope: scope => database.getAllFromIndex("records", "scope", scope),

    async saveRecords(records, checkpoint) {
      const transaction = database.transaction(
        ["records", "cursors"],
        "readwrite",
      );
      const recordStore = transaction.objectStore("records");

      async function saveIfNewer(record: EntityRecord): Promise<void> {
        const storedRecord = await recordStore.get(record.row.id);
        if (storedRecord && storedRecord.row.version >= record.row.version)
          return;
        await recordStore.put({ ...record, scope: getRecordScope(record) });
      }

      if (checkpoint?.isReset) {
        const staleIds = await recordStore
          .index("scope")
          .getAllKeys(checkpoint.scope);
        await Promise.all(staleIds.map(id => recordStore.delete(id)));
      }
      if (checkpoint)
        await transaction
          .objectStore("cursors")
          .put({ scope: checkpoint.scope, cursor: checkpoint.cursor });
      await Promise.all([...records.map(saveIfNewer), transaction.done]);
    },
  };
}
