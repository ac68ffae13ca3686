import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { MediaStore } from "./media-store";

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    async writeObject(path, bytes) {
      const filePath = join(rootDirectory, path);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, filePath);
    },

    readObject(path) {
      return readFile(join(rootDirectory, path)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code === "ENOENT") return null;
          throw error;
        },
      );
    },

    deleteDirectory(path) {
      return rm(join(rootDirectory, path), { recursive: true, force: true });
    },
  };
}
