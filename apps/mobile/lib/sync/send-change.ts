import type { Conflict } from "@lotwright/core/contract/base";
import type { Row } from "@lotwright/core/entities";
import { createApiError } from "@lotwright/core/errors";
import { advanceNextLotNumber } from "@lotwright/core/lot-number";

import type { PendingChange } from "./pending-change";
import type { SyncAdapters } from "./sync-adapters";

type ChangeResult = Row & { conflicts?: Conflict[] };
type Procedure = (
  input: object,
  options: { context: { idempotencyKey: string } },
) => Promise<ChangeResult>;

/** Raises a provisional lot's fallback above every lot number in the outbox. */
function getFallbackPatch(
  { patch }: PendingChange,
  changes: readonly PendingChange[],
): object {
  if (typeof patch.fallbackLotNumber !== "number") return {};
  const queuedLotNumbers = changes
    .filter(
      change =>
        change.entity === "lot" && change.patch.auctionId === patch.auctionId,
    )
    .map(change => String(change.patch.lotNumber));
  return {
    fallbackLotNumber: queuedLotNumbers.reduce(
      advanceNextLotNumber,
      patch.fallbackLotNumber,
    ),
  };
}

/** Makes the API call for `change`. `changes` is the whole outbox. */
export async function sendChange(
  { transport, fileStorage }: SyncAdapters,
  change: PendingChange,
  changes: readonly PendingChange[],
): Promise<ChangeResult> {
  const { entity, entityId, operation, patch, baseVersion } = change;

  if (operation === "upload") {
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

  const procedures = transport.api as unknown as Record<
    typeof entity,
    Record<typeof operation, Procedure>
  >;
  return procedures[entity][operation](
    {
      ...patch,
      ...getFallbackPatch(change, changes),
      id: entityId,
      baseVersion,
    },
    { context: { idempotencyKey: change.id } },
  );
}
