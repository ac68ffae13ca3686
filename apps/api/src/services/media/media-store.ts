export type StoredObject = { path: string; modifiedAt: Date };

/** Binary storage addressed by slash-separated paths. */
export type MediaStore = {
  /** Resolves once the object is durable. A reader never sees a partial one. */
  writeObject(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if no object has that path. */
  readObject(path: string): Promise<Buffer | null>;
  copyObject(sourcePath: string, targetPath: string): Promise<void>;
  /** Lists the objects under `directory`, at any depth. */
  listObjects(directory: string): Promise<StoredObject[]>;
  /** Deletes every object under the directory `path`. */
  deleteDirectory(path: string): Promise<void>;
};
