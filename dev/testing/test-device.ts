import { randomUUID } from "node:crypto";

import type { Session } from "@lotwright/core/contract/accounts";
import { createTransport } from "@/lib/api/transport";
import { createTabChannel } from "@/lib/sync/adapters/tab-channel";
import type { PendingChange } from "@/lib/sync/pending-change";
import type { SyncNotice } from "@/lib/sync/sync-adapters";
import { SyncEngine } from "@/lib/sync/sync-engine";

import { createMemoryRealtime, type MemoryRealtime } from "./memory-realtime";
import { createMemoryStorage, type DeviceStorage } from "./memory-storage";
import { waitUntil } from "./wait-until";

/**
 * With "losingResponses", requests reach the server but their responses are
 * lost. With "repeatingRequests", each request reaches it twice.
 */
export type NetworkState =
  "online" | "offline" | "losingResponses" | "repeatingRequests";

/** The app's real sync engine, on in-memory storage and a controllable network. */
export class TestDevice {
  readonly storage: DeviceStorage = createMemoryStorage();
  readonly realtime: MemoryRealtime = createMemoryRealtime();
  readonly notices: SyncNotice[] = [];
  engine: SyncEngine;
  /** Called once for each request. */
  getNetworkState: () => NetworkState = () => "online";
  private readonly openRequests = new Set<Promise<Response>>();
  private restartCount = 0;

  constructor(
    private readonly serverUrl: string,
    public session: Session,
  ) {
    this.engine = this.createEngine();
  }

  /** Starts the engine and resolves once the auction has been pulled. */
  async openAuction(auctionId: string): Promise<void> {
    await this.engine.start();
    await this.engine.openScope(auctionId);
    await waitUntil(
      "the auction is pulled",
      () =>
        this.engine.replica.store.getState().hasMoreByScope[auctionId] ===
        false,
    );
  }

  /** Starts a new engine on the same storage, as after an app restart. */
  async restart(): Promise<void> {
    this.engine.stop();
    this.restartCount += 1;
    await Promise.allSettled(this.openRequests);
    this.engine = this.createEngine();
    await this.engine.start();
  }

  setNetworkState(networkState: NetworkState): void {
    this.getNetworkState = () => networkState;
    this.engine.syncNow();
  }

  listChanges(): readonly PendingChange[] {
    return this.engine.replica.store.getState().changes;
  }

  private createEngine(): SyncEngine {
    const { token, member } = this.session;
    const { restartCount } = this;
    const isTerminated = (): boolean => restartCount !== this.restartCount;
    return new SyncEngine(
      {
        ...this.storage,
        transport: createTransport(this.serverUrl, token, (input, init) => {
          const request = this.sendRequest(
            new Request(input, init),
            isTerminated,
          );
          this.openRequests.add(request);
          return request.finally(() => this.openRequests.delete(request));
        }),
        realtime: this.realtime,
        tabs: createTabChannel(member.id),
        createId: randomUUID,
        onNotice: notice => this.notices.push(notice),
      },
      member.id,
    );
  }

  private async sendRequest(
    request: Request,
    isTerminated: () => boolean,
  ): Promise<Response> {
    const networkState = this.getNetworkState();
    if (networkState === "offline" || isTerminated())
      throw new TypeError("The request was lost");
    if (networkState === "repeatingRequests")
      await (await fetch(request.clone())).arrayBuffer();
    const response = await fetch(request);
    if (networkState === "losingResponses" || isTerminated())
      throw new TypeError("The response was lost");
    return response;
  }
}
