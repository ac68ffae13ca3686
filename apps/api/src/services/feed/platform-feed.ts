import type { ImportType } from "@lotwright/core/entities/import-job";
import { createApiError } from "@lotwright/core/errors";
import { MAX_IMPORT_BYTES } from "@lotwright/core/imports/fields";

import { describeDownloadError, readResponseBody } from "./download";

/** Serves a platform's tables by auction ID, in the format of its files. */
export type PlatformFeed = {
  fetchTable(externalId: string, type: ImportType): Promise<Buffer>;
};

const FEED_TIMEOUT_MS = 60_000;

/** `urlTemplate` contains `{id}` and, optionally, `{type}`. */
export function createHttpFeed(urlTemplate: string): PlatformFeed {
  return {
    async fetchTable(externalId, type) {
      const url = urlTemplate
        .replaceAll("{id}", encodeURIComponent(externalId))
        .replaceAll("{type}", type);
      try {
        const response = await fetch(url, {
          signal: AbortSignal.timeout(FEED_TIMEOUT_MS),
        });
        return await readResponseBody(response, MAX_IMPORT_BYTES);
      } catch (error) {
        throw createApiError(
          "BAD_REQUEST",
          `Auction ${externalId} could not be fetched: ${describeDownloadError(error)}`,
        );
      }
    },
  };
}
