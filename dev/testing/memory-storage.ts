import { type EntityRecord, getRecordScope } from "@lotwright/core/entities";
import type { PendingChange } from "@/lib/sync/pending-change";
import type {
  FileStorage,
  OutboxStorage,
  RowStorage,
  SyncAdapters,
} from "@/lib/sync/sync-adapters";

export type DeviceStorage = Pick<
  SyncAdapters,
  "rowStorage" | "outboxStorage" | "fileStorage"
>;

function createRowStorage(): RowStorage {
  const recordsById = new Map<string, EntityRecord>();
  const cursors: Record<string, string> = {};
  const listScopeRecords = (scope: string): EntityRecord[] =>
    [...recordsById.values()].filter(
      record => getRecordScope(record) === scope,
    );

  return {
    loadCursors: async () => ({ ...cursors }),
    loadScope: async scope => listScopeRecords(scope),
    async saveRecords(records, checkpoint) {
      if (checkpoint?.isReset) {
        for (const { row } of listScopeRecords(checkpoint.scope))
          recordsById.delete(row.id);
      }
      if (checkpoint) cursors[checkpoint.scope] = checkpoint.cursor;
      for (const record of records) {
        if (
          record.row.version >
          (recordsById.get(record.row.id)?.row.version ?? 0)
        )
          recordsById.set(record.row.id, record);
      }
    },
  };
}

function createOutboxStorage(): OutboxStorage {
  const changesById = new Map<string, PendingChange>();
  return {
    loadChanges: async () => [...changesById.values()],
    hasChange: async id => changesById.has(id),
    async saveChanges(changes) {
      for (const change of changes) changesById.set(change.id, change);
    },
    async removeChanges(ids) {
      for (const id of ids) changesById.delete(id);
    },
  };
}

/** Accepts data: URIs as sources. */
function createFileStorage(): FileStorage {
  const dataUris = new Map<string, string>();
  return {
    getFileUri: async id => dataUris.get(id) ?? null,
    async saveFile(id, sourceUri) {
      dataUris.set(id, sourceUri);
    },
    async readFile(id) {
      const dataUri = dataUris.get(id);
      return dataUri ? (await fetch(dataUri)).blob() : null;
    },
    async removeFile(id) {
      dataUris.delete(id);
    },
  };
}

export function createMemoryStorage(): DeviceStorage {
  return {
    rowStorage: createRowStorage(),
    outboxStorage: createOutboxStorage(),
    fileStorage: createFileStorage(),
  };
}
