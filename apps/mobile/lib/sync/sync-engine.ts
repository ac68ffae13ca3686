import { COMPANY_SCOPE } from "@lotwright/core/entities";
import { isApiError } from "@lotwright/core/errors";
import { ConnectionError } from "@/lib/api/errors";

import type { BackgroundTask } from "./background-task";
import { EDIT_LANE } from "./edit-lane";
import { Outbox } from "./outbox";
import type { PendingChange } from "./pending-change";
import { Puller } from "./puller";
import { Replica, type SyncState } from "./replica";
import { RowMutations } from "./row-mutations";
import { createSendLane } from "./send-lane";
import type { RealtimeEvent, SyncAdapters } from "./sync-adapters";
import { UPLOAD_LANE } from "./upload-lane";

/** Keystrokes within this delay coalesce into one request. */
const SEND_DELAY_MS = 100;
/** A periodic pull detects a connection that died without an event. */
const PROBE_INTERVAL_MS = 30_000;

/** One member's local-first copy of their company's data. */
export class SyncEngine {
  readonly replica = new Replica();
  readonly mutations: RowMutations;
  private readonly puller: Puller;
  private readonly editLane: BackgroundTask;
  private readonly uploadLane: BackgroundTask;
  private cleanups: (() => void)[] = [];

  constructor(
    readonly adapters: SyncAdapters,
    memberId: string,
  ) {
    const outbox = new Outbox(this.replica, adapters);
    const onError = (error: unknown): void => this.handleRequestError(error);
    this.mutations = new RowMutations(outbox, adapters);
    this.puller = new Puller(this.replica, adapters, memberId, onError);
    this.editLane = createSendLane(EDIT_LANE, outbox, adapters, onError);
    this.uploadLane = createSendLane(UPLOAD_LANE, outbox, adapters, onError);
  }

  /** Resolves once the stored headers and outbox are loaded; needs no network. */
  async start(): Promise<void> {
    const { rowStorage, outboxStorage, realtime, tabs } = this.adapters;
    const unsubscribeFromTabs = tabs.subscribe(update =>
      this.replica.applyUpdate(update),
    );
    this.replica.store.setState({ cursors: await rowStorage.loadCursors() });
    this.replica.applyUpdate({
      savedChanges: await outboxStorage.loadChanges(),
    });
    await this.puller.openScope(COMPANY_SCOPE);

    const probeTimer = setInterval(
      () => this.pullLoadedScopes(),
      PROBE_INTERVAL_MS,
    );
    this.cleanups = [
      unsubscribeFromTabs,
      this.replica.store.subscribe((state, previousState) =>
        this.handleStateChange(state, previousState),
      ),
      realtime.subscribe(event => this.handleRealtimeEvent(event)),
      () => clearInterval(probeTimer),
    ];
    this.syncNow();
  }

  stop(): void {
    for (const cleanup of this.cleanups) cleanup();
    for (const task of this.listTasks()) task.stop();
  }

  /** Loads the stored rows of `scope` and keeps them synced from now on. */
  openScope(scope: string): Promise<void> {
    return this.puller.openScope(scope);
  }

  /** Sends and pulls without waiting for any backoff delay. */
  syncNow(): void {
    this.adapters.realtime.reconnectNow();
    this.pullLoadedScopes();
    for (const task of this.listTasks()) task.runNow();
  }

  /**
   * Resolves when every edit queued so far has left the outbox, and so has each
   * upload that `isUploadRequired` selects. Rejects if the device goes offline.
   */
  flushOutbox(
    isUploadRequired: (change: PendingChange) => boolean = () => false,
  ): Promise<void> {
    const { store } = this.replica;
    const isBlocking = (change: PendingChange): boolean =>
      !change.refusal &&
      (change.operation !== "upload" || isUploadRequired(change));
    this.editLane.runNow();
    this.uploadLane.runNow();

    return new Promise((resolve, reject) => {
      const checkState = ({ changes, isOnline }: SyncState): void => {
        if (isOnline && changes.some(isBlocking)) return;
        unsubscribe();
        if (isOnline) resolve();
        else reject(new ConnectionError());
      };
      const unsubscribe = store.subscribe(checkState);
      checkState(store.getState());
    });
  }

  /** Updates the connection and session state from any failed request. */
  handleRequestError(error: unknown): void {
    const status = isApiError(error) ? error.status : null;
    if (status === 401) this.adapters.onNotice({ type: "unauthorized" });
    if (error instanceof ConnectionError || status === 503)
      this.replica.store.setState({ isOnline: false });
  }

  private listTasks(): BackgroundTask[] {
    return [this.puller.task, this.editLane, this.uploadLane];
  }

  private pullLoadedScopes(): void {
    this.puller.requestPull([...this.replica.store.getState().loadedScopes]);
  }

  private handleStateChange(state: SyncState, previousState: SyncState): void {
    const hasReconnected = state.isOnline && !previousState.isOnline;
    if (hasReconnected || state.changes !== previousState.changes) {
      this.editLane.requestRun(SEND_DELAY_MS);
      this.uploadLane.requestRun();
    }
    // The pull retries with backoff, and its success sets `isOnline` again.
    if (!state.isOnline && previousState.isOnline) this.pullLoadedScopes();
    // If only a send had failed, that lane keeps its backoff.
    if (hasReconnected && this.puller.task.hasFailed()) this.syncNow();
  }

  private handleRealtimeEvent(event: RealtimeEvent): void {
    if (event.type === "entity.changed") this.puller.handleChangeEvent(event);
    if (event.type === "disconnected") this.pullLoadedScopes();
    if (event.type === "ready") {
      this.puller.requestPull(null);
      this.syncNow();
    }
  }
}
