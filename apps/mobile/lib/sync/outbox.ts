import { createSerialQueue } from "@/lib/serial-queue";

import {
  isSupersededBy,
  listDependentChanges,
  type PendingChange,
  type Refusal,
} from "./pending-change";
import type { Replica, ReplicaUpdate } from "./replica";
import type { SyncAdapters } from "./sync-adapters";

export type ChangeDraft = Pick<
  PendingChange,
  "entity" | "entityId" | "operation" | "patch" | "localPatch"
>;

/** Keeps the pending changes in step across memory, storage and other tabs. */
export class Outbox {
  private readonly enqueueStorageTask = createSerialQueue();
  /** Changes that storage failed to write. They are still sent from memory. */
  private readonly unstoredIds = new Set<string>();
  private lastSequence = 0;

  constructor(
    private readonly replica: Replica,
    private readonly adapters: SyncAdapters,
  ) {}

  listChanges(): readonly PendingChange[] {
    return this.replica.store.getState().changes;
  }

  isCreatePending(rowId: string): boolean {
    return this.replica.changeList
      .listRowChanges(rowId)
      .some(change => change.operation === "create");
  }

  /** While offline only the pull probes the server, so that edits keep coalescing. */
  canSend(): boolean {
    return this.replica.store.getState().isOnline;
  }

  takeNextSequence(): number {
    const tailSequence = this.listChanges().at(-1)?.sequence ?? 0;
    this.lastSequence = Math.max(
      Date.now(),
      this.lastSequence + 1,
      tailSequence + 1,
    );
    return this.lastSequence;
  }

  createChange(draft: ChangeDraft): PendingChange {
    return {
      ...draft,
      id: this.adapters.createId(),
      baseVersion:
        this.replica.findRow(draft.entity, draft.entityId)?.version ?? 0,
      createdAt: new Date().toISOString(),
      sequence: this.takeNextSequence(),
      isSent: false,
    };
  }

  /** Appends a change, coalescing it with the last one if that is superseded. */
  appendChange(draft: ChangeDraft): Promise<void> {
    const change = this.createChange(draft);
    const lastChange = this.listChanges().at(-1);
    if (!lastChange || !isSupersededBy(lastChange, change))
      return this.commitUpdate({ savedChanges: [change] });
    return this.commitUpdate({
      savedChanges: [{ ...change, baseVersion: lastChange.baseVersion }],
      removedChanges: [lastChange],
    });
  }

  /**
   * Marks the leading `changes` as sent and resolves to them. It stops at the
   * first one that was superseded meanwhile or that another tab sent.
   */
  async claimChanges(changes: PendingChange[]): Promise<PendingChange[]> {
    const storedFlags = await this.enqueueStorageTask(() =>
      Promise.all(
        changes.map(({ id }) => this.adapters.outboxStorage.hasChange(id)),
      ),
    );
    const removedChanges = changes.filter(
      ({ id }, index) => !storedFlags[index] && !this.unstoredIds.has(id),
    );
    if (removedChanges.length > 0) this.replica.applyUpdate({ removedChanges });

    const staleIndex = changes.findIndex(
      change => this.replica.changeList.findChange(change) !== change,
    );
    const claimedChanges =
      staleIndex < 0 ? changes : changes.slice(0, staleIndex);
    const savedChanges = claimedChanges
      .filter(change => !change.isSent)
      .map(change => ({ ...change, isSent: true }));
    if (savedChanges.length > 0) await this.commitUpdate({ savedChanges });
    return claimedChanges;
  }

  /** Rolls back `change` and its dependents, which stay stored for the user to resolve. */
  refuseChange(change: PendingChange, refusal: Refusal): Promise<void> {
    const refusedChanges = [
      change,
      ...listDependentChanges(change, this.listChanges()),
    ];
    return this.commitUpdate({
      savedChanges: refusedChanges.map(refusedChange => ({
        ...refusedChange,
        refusal,
      })),
    });
  }

  /** Applies `update` in memory at once. Resolves when it is stored. */
  async commitUpdate(update: ReplicaUpdate): Promise<void> {
    const { records = [], savedChanges = [], removedChanges = [] } = update;
    const { rowStorage, outboxStorage, fileStorage, tabs, onNotice } =
      this.adapters;

    // In this order, an interruption can repeat a change but cannot lose one.
    const storageTask = this.enqueueStorageTask(async () => {
      try {
        if (savedChanges.length > 0)
          await outboxStorage.saveChanges(savedChanges);
        if (records.length > 0) await rowStorage.saveRecords(records);
        if (removedChanges.length > 0)
          await outboxStorage.removeChanges(
            removedChanges.map(change => change.id),
          );
        for (const { operation, entityId } of removedChanges) {
          if (operation === "upload") await fileStorage.removeFile(entityId);
        }
        tabs.broadcastUpdate(update);
      } catch {
        for (const change of savedChanges) this.unstoredIds.add(change.id);
        onNotice({ type: "storageFailure" });
      }
    });
    this.replica.applyUpdate(update);
    await storageTask;
  }
}
