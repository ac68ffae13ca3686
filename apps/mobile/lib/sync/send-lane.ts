import { getFirstItem } from "@lotwright/core/collections";
import type { Conflict } from "@lotwright/core/contract/base";
import type { Row } from "@lotwright/core/entities";
import { type ApiError, isApiError } from "@lotwright/core/errors";

import { BackgroundTask } from "./background-task";
import type { Outbox } from "./outbox";
import type { PendingChange } from "./pending-change";
import type { SyncAdapters } from "./sync-adapters";

/** With these statuses the change stays queued. A 401 waits for the next sign-in. */
const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];
const MAX_SERVER_ERROR_ATTEMPTS = 3;

export type ChangeResult = Row & { conflicts?: Conflict[] };

export type Lane = {
  name: string;
  /** Returns the changes of the next request, in send order. */
  selectChanges(outbox: Outbox): PendingChange[];
  /** Resolves to the results of a prefix of `changes`. A rejection refers to the first change. */
  sendChanges(
    changes: PendingChange[],
    adapters: SyncAdapters,
    outbox: Outbox,
  ): Promise<ChangeResult[]>;
};

/** Creates the task that sends the changes of `lane` in order, one request at a time. */
export function createSendLane(
  lane: Lane,
  outbox: Outbox,
  adapters: SyncAdapters,
  onError: (error: unknown) => void,
): BackgroundTask {
  let serverErrorCount = 0;

  function isRefusal(error: ApiError): boolean {
    if (error.status !== 500) return !RETRYABLE_STATUSES.includes(error.status);
    serverErrorCount += 1;
    return serverErrorCount >= MAX_SERVER_ERROR_ATTEMPTS;
  }

  async function confirmChanges(
    changes: PendingChange[],
    results: ChangeResult[],
  ): Promise<void> {
    const confirmations = changes.flatMap((change, index) => {
      const result = results[index];
      if (!result) return [];
      const { conflicts = [], ...row } = result;
      return [{ change, row, conflicts }];
    });
    await outbox.commitUpdate({
      records: confirmations.map(({ change, row }) => ({
        entity: change.entity,
        row,
      })),
      removedChanges: confirmations.map(({ change }) => change),
    });
    for (const { change, conflicts } of confirmations) {
      if (conflicts.length > 0)
        adapters.onNotice({ type: "conflict", change, conflicts });
    }
  }

  async function deliverChanges(changes: PendingChange[]): Promise<void> {
    try {
      await confirmChanges(
        changes,
        await lane.sendChanges(changes, adapters, outbox),
      );
    } catch (error) {
      if (!isApiError(error) || !isRefusal(error)) throw error;
      const change = getFirstItem(changes);
      const refusal = {
        changeId: change.id,
        code: error.code,
        message: error.message,
      };
      await outbox.refuseChange(change, refusal);
      adapters.onNotice({ type: "refusal", refusal });
    }
    serverErrorCount = 0;
  }

  async function sendNextChanges(): Promise<void> {
    const changes = outbox.canSend() ? lane.selectChanges(outbox) : [];
    if (changes.length === 0) return;
    const claimedChanges = await outbox.claimChanges(changes);
    if (claimedChanges.length > 0) await deliverChanges(claimedChanges);
    task.requestRun();
  }

  const task = new BackgroundTask(
    () => adapters.tabs.runExclusive(lane.name, sendNextChanges),
    onError,
  );
  return task;
}
