import { createApiError } from "@lotwright/core/errors";

import type { PendingChange } from "./pending-change";
import type { ChangeResult, Lane } from "./send-lane";
import type { SyncAdapters } from "./sync-adapters";

async function uploadFile(
  { entity, entityId, patch }: PendingChange,
  { transport, fileStorage }: SyncAdapters,
): Promise<ChangeResult> {
  const file = await fileStorage.readFile(entityId);
  if (!file)
    throw createApiError(
      "NOT_FOUND",
      "This photo's file is no longer on this device",
    );
  if (entity === "savedPhoto")
    return transport.postMultipart("/saved-photos", { id: entityId, file });
  return transport.postMultipart("/photos", {
    id: entityId,
    lotId: String(patch.lotId),
    file,
  });
}

/** Sends one file at a time, once its photo's row exists on the server. */
export const UPLOAD_LANE: Lane = {
  name: "uploads",

  selectChanges(outbox) {
    const upload = outbox
      .listChanges()
      .find(
        change =>
          change.operation === "upload" &&
          !change.refusal &&
          !outbox.isCreatePending(change.entityId),
      );
    return upload ? [upload] : [];
  },

  sendChanges: (changes, adapters) =>
    Promise.all(changes.map(change => uploadFile(change, adapters))),
};
