import type { ByteSource } from "@lotwright/core/bulk-upload/photo-metadata";

/** A handle to a file that the user chose. It holds none of the file's bytes. */
export type PickedFile = ByteSource & { name: string; getUri: () => string };
