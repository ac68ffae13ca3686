import { COMPANY_SCOPE } from "@lotwright/core/entities";
import { isApiError } from "@lotwright/core/errors";
import type { ChangeEvent } from "@lotwright/core/realtime";

import { BackgroundTask } from "./background-task";
import type { Replica } from "./replica";
import type { SyncAdapters } from "./sync-adapters";

/** Loads scopes from storage and keeps them current with the server. */
export class Puller {
  readonly task: BackgroundTask;
  private readonly staleScopes = new Set<string>();
  private readonly scopeLoads = new Map<string, Promise<void>>();

  constructor(
    private readonly replica: Replica,
    private readonly adapters: SyncAdapters,
    private readonly memberId: string,
    onError: (error: unknown) => void,
  ) {
    this.task = new BackgroundTask(() => this.pullNextScope(), onError);
  }

  /** Loads the stored rows of `scope`, and keeps the scope from now on. */
  openScope(scope: string): Promise<void> {
    const load = this.scopeLoads.get(scope) ?? this.loadScope(scope);
    this.scopeLoads.set(scope, load);
    this.requestPull([scope]);
    return load;
  }

  /** Pulls those of `scopes` that this device keeps; null means all of them. */
  requestPull(scopes: string[] | null): void {
    for (const scope of this.listKeptScopes()) {
      if (!scopes || scopes.includes(scope)) this.staleScopes.add(scope);
    }
    this.task.requestRun();
  }

  /** Applies the event's rows if it has them. The cursor stays, so a later pull fills any gap. */
  handleChangeEvent({ scopes, records }: ChangeEvent): void {
    const { loadedScopes } = this.replica.store.getState();
    if (records && scopes?.every(scope => loadedScopes.includes(scope))) {
      this.replica.applyUpdate({ records });
      this.adapters.rowStorage
        .saveRecords(records)
        .catch(() => this.requestPull(scopes));
    } else {
      this.requestPull(scopes);
    }
  }

  private listKeptScopes(): string[] {
    const assignedAuctionIds = this.replica
      .listAllRows("auction")
      .filter(auction => auction.assignedMemberIds.includes(this.memberId))
      .map(auction => auction.id);
    return [
      ...this.scopeLoads.keys(),
      ...assignedAuctionIds,
      ...Object.keys(this.replica.store.getState().cursors),
    ].filter(scope => this.existsOnServer(scope));
  }

  /** False for an auction whose create is still in the outbox, or that was purged. */
  private existsOnServer(scope: string): boolean {
    return (
      scope === COMPANY_SCOPE ||
      (this.replica.findRow("auction", scope)?.version ?? 0) > 0
    );
  }

  private async loadScope(scope: string): Promise<void> {
    this.replica.applyUpdate({
      records: await this.adapters.rowStorage.loadScope(scope),
    });
    this.replica.store.setState(state => ({
      loadedScopes: [...state.loadedScopes, scope],
    }));
  }

  /** Deletes the stored contents of auctions that the complete headers no longer list. */
  private async dropPurgedScopes(): Promise<void> {
    const { store } = this.replica;
    for (const [scope, cursor] of Object.entries(store.getState().cursors)) {
      if (!cursor || this.existsOnServer(scope)) continue;
      await this.adapters.rowStorage.saveRecords([], {
        scope,
        cursor: "",
        isReset: true,
      });
      this.replica.applyUpdate({ resetScope: scope });
      store.setState({ cursors: { ...store.getState().cursors, [scope]: "" } });
    }
  }

  private async pullNextScope(): Promise<void> {
    // Open scopes go before those that are only downloaded ahead.
    const staleScopes = [...this.staleScopes];
    const scope =
      staleScopes.find(staleScope => this.scopeLoads.has(staleScope)) ??
      staleScopes[0];
    if (!scope) return;

    this.staleScopes.delete(scope);
    try {
      await this.pullPage(scope);
    } catch (error) {
      // 404: the auction was purged since the last pull of the headers.
      if (!isApiError(error) || error.status !== 404) {
        this.staleScopes.add(scope);
        throw error;
      }
    }
    this.task.requestRun();
  }

  private async pullPage(scope: string): Promise<void> {
    const { store } = this.replica;
    const requestRevision = this.replica.revision;
    const { records, cursor, hasMore, isReset } =
      await this.adapters.transport.api.sync.pull({
        scope,
        cursor: store.getState().cursors[scope],
      });

    await this.scopeLoads.get(scope);
    // A reset must keep the rows that were confirmed after the server's snapshot.
    const pageRecords = isReset
      ? [...records, ...this.replica.listRecordsSince(scope, requestRevision)]
      : records;
    this.replica.applyUpdate({
      records: pageRecords,
      resetScope: isReset ? scope : undefined,
    });
    await this.adapters.rowStorage.saveRecords(pageRecords, {
      scope,
      cursor,
      isReset,
    });

    const cursors = { ...store.getState().cursors, [scope]: cursor };
    store.setState({
      cursors,
      hasMoreByScope: { ...store.getState().hasMoreByScope, [scope]: hasMore },
      isOnline: true,
      lastSyncedAt: new Date().toISOString(),
    });
    if (hasMore) this.staleScopes.add(scope);
    if (scope !== COMPANY_SCOPE) return;

    this.requestPull(
      this.listKeptScopes().filter(keptScope => !cursors[keptScope]),
    );
    if (!hasMore) await this.dropPurgedScopes();
  }
}
