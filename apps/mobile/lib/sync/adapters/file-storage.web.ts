import { type DBSchema, openDB } from "idb";

import type { FileStorage } from "@/lib/sync/sync-adapters";

const FORMAT_VERSION = 1;

interface FileSchema extends DBSchema {
  files: { key: string; value: Blob };
}

export async function openFileStorage(memberId: string): Promise<FileStorage> {
  const database = await openDB<FileSchema>(
    `files-${memberId}`,
    FORMAT_VERSION,
    {
      upgrade: emptyDatabase => emptyDatabase.createObjectStore("files"),
    },
  );
  const objectUrls = new Map<string, string>();
  // Asks the browser not to evict unsent photos. The API exists only over HTTPS.
  void navigator.storage?.persist();

  return {
    async saveFile(id, sourceUri) {
      const response = await fetch(sourceUri);
      await database.put("files", await response.blob(), id);
    },

    readFile: async id => (await database.get("files", id)) ?? null,

    async getFileUri(id) {
      const file = await database.get("files", id);
      if (file && !objectUrls.has(id))
        objectUrls.set(id, URL.createObjectURL(file));
      return objectUrls.get(id) ?? null;
    },

    async removeFile(id) {
      await database.delete("files", id);
      URL.revokeObjectURL(objectUrls.get(id) ?? "");
      objectUrls.delete(id);
    },
  };
}
