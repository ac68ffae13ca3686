import { randomUUID } from "node:crypto";
import {
  constants,
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { dirname, join, sep } from "node:path";

import type { MediaStore, StoredObject } from "./media-store";

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** Has `createFile` write a temporary file, flushes it, and renames it to `filePath`. */
async function writeAtomically(
  filePath: string,
  createFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(dirname(filePath), { recursive: true });
  try {
    await createFile(temporaryPath);
    const file = await open(temporaryPath, "r+");
    await file.datasync().finally(() => file.close());
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  return {
    writeObject: (path, bytes) =>
      writeAtomically(resolvePath(path), temporaryPath =>
        writeFile(temporaryPath, bytes),
      ),

    readObject: path => readFile(resolvePath(path)).catch(ignoreMissingFile),

    copyObject: (sourcePath, targetPath) =>
      writeAtomically(resolvePath(targetPath), temporaryPath =>
        copyFile(
          resolvePath(sourcePath),
          temporaryPath,
          constants.COPYFILE_FICLONE,
        ),
      ),

    async listObjects(directory) {
      const relativePaths = await readdir(resolvePath(directory), {
        recursive: true,
      }).catch(ignoreMissingFile);
      const objects: StoredObject[] = [];
      for (const relativePath of relativePaths ?? []) {
        const path = `${directory}/${relativePath.replaceAll(sep, "/")}`;
        const stats = await stat(resolvePath(path)).catch(ignoreMissingFile);
        if (stats?.isFile()) objects.push({ path, modifiedAt: stats.ctime });
      }
      return objects;
    },

    deleteDirectory: path =>
      rm(resolvePath(path), { recursive: true, force: true }),
  };
}
