import {
  MAX_PUSHED_CHANGES,
  type PushedChange,
} from "@lotwright/core/contract/sync";
import { advanceNextLotNumber } from "@lotwright/core/lot-number";

import type { PendingChange } from "./pending-change";
import type { ChangeResult, Lane } from "./send-lane";

/** Keeps a request small enough to finish on a weak connection. */
const MAX_BATCH_JSON_LENGTH = 64_000;

/** Maps each auction id to the number after the highest lot number in `changes`. */
function getNextLotNumbers(
  changes: readonly PendingChange[],
): Map<unknown, number> {
  const nextLotNumbers = new Map<unknown, number>();
  for (const { entity, patch } of changes) {
    if (entity !== "lot" || !patch.auctionId) continue;
    const nextLotNumber = nextLotNumbers.get(patch.auctionId) ?? 1;
    nextLotNumbers.set(
      patch.auctionId,
      advanceNextLotNumber(nextLotNumber, String(patch.lotNumber)),
    );
  }
  return nextLotNumbers;
}

function buildPushedChange(
  { id, entity, entityId, operation, patch, baseVersion }: PendingChange,
  nextLotNumbers: Map<unknown, number>,
): PushedChange {
  const input: PushedChange["input"] = { ...patch, id: entityId, baseVersion };
  // A renumbered provisional lot must not take a number that is still in the outbox.
  if (typeof patch.fallbackLotNumber === "number")
    input.fallbackLotNumber = Math.max(
      patch.fallbackLotNumber,
      nextLotNumbers.get(patch.auctionId) ?? 1,
    );
  return {
    id,
    entity,
    operation: operation as PushedChange["operation"],
    input,
  };
}

/** Sends everything but uploads, in batches. */
export const EDIT_LANE: Lane = {
  name: "edits",

  selectChanges(outbox) {
    const batch: PendingChange[] = [];
    let jsonLength = 0;
    for (const change of outbox.listChanges()) {
      if (change.operation === "upload" || change.refusal) continue;
      jsonLength += JSON.stringify(change.patch).length;
      if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
      batch.push(change);
      if (batch.length === MAX_PUSHED_CHANGES) break;
    }
    return batch;
  },

  async sendChanges(changes, { transport }, outbox) {
    const nextLotNumbers = getNextLotNumbers(outbox.listChanges());
    const { results } = await transport.api.sync.push({
      changes: changes.map(change => buildPushedChange(change, nextLotNumbers)),
    });
    return results as ChangeResult[];
  },
};
