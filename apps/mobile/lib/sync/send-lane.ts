import { type ApiError, isApiError } from "@lotwright/core/errors";

import { BackgroundTask } from "./background-task";
import type { Outbox } from "./outbox";
import type { PendingChange } from "./pending-change";
import { sendChange } from "./send-change";
import type { SyncAdapters } from "./sync-adapters";

/** With these statuses the change stays queued. A 401 waits for the next sign-in. */
const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];
const MAX_SERVER_ERROR_ATTEMPTS = 3;

const CHANGE_SELECTORS = {
  edits: (changes: readonly PendingChange[]): PendingChange | undefined =>
    changes.find(change => change.operation !== "upload" && !change.refusal),

  // An upload waits until the photo's row exists on the server.
  uploads: (changes: readonly PendingChange[]): PendingChange | undefined => {
    const uncreatedIds = new Set(
      changes
        .filter(change => change.operation === "create")
        .map(change => change.entityId),
    );
    return changes.find(
      change =>
        change.operation === "upload" &&
        !change.refusal &&
        !uncreatedIds.has(change.entityId),
    );
  },
};

/** Creates the task that sends one lane's changes, one at a time and in order. */
export function createSendLane(
  laneName: keyof typeof CHANGE_SELECTORS,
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

  async function deliverChange(change: PendingChange): Promise<void> {
    try {
      const { conflicts = [], ...row } = await sendChange(
        adapters,
        change,
        outbox.listChanges(),
      );
      await outbox.commitUpdate({
        records: [{ entity: change.entity, row }],
        removedChanges: [change],
      });
      if (conflicts.length > 0)
        adapters.onNotice({ type: "conflict", change, conflicts });
    } catch (error) {
      if (!isApiError(error) || !isRefusal(error)) throw error;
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

  async function sendNextChange(): Promise<void> {
    const change = CHANGE_SELECTORS[laneName](outbox.listChanges());
    if (!change || !outbox.canSend()) return;
    if (await outbox.claimChange(change)) await deliverChange(change);
    lane.requestRun();
  }

  const lane = new BackgroundTask(
    () => adapters.tabs.runExclusive(laneName, sendNextChange),
    onError,
  );
  return lane;
}
