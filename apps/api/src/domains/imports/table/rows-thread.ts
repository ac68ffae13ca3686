import { isApiError } from "@lotwright/core/errors";
import type { Encoding } from "@lotwright/core/imports/fields";

import { type FileContent, readRows } from "./read-rows";

export type RowsRequest = { bytes: Uint8Array; encoding?: Encoding };

/** An ApiError loses its class between threads, so its message is returned as `problem`. */
export type RowsResult = FileContent | { problem: string };

export default async function readFileRows({
  bytes,
  encoding,
}: RowsRequest): Promise<RowsResult> {
  try {
    return await readRows(Buffer.from(bytes), encoding);
  } catch (error) {
    if (!isApiError(error)) throw error;
    return { problem: error.message };
  }
}
