import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "@/lib/sync/sync-adapters";

/** Stores files in the document directory, which the system never evicts. */
export async function openFileStorage(memberId: string): Promise<FileStorage> {
  const directory = new Directory(Paths.document, "files", memberId);
  directory.create({ intermediates: true, idempotent: true });

  function findFile(id: string): File | null {
    const file = new File(directory, id);
    return file.exists ? file : null;
  }

  return {
    saveFile: async (id, sourceUri) =>
      new File(sourceUri).copy(new File(directory, id)),
    readFile: async id => findFile(id),
    getFileUri: async id => findFile(id)?.uri ?? null,
    removeFile: async id => findFile(id)?.delete(),
  };
}
