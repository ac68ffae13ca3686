import { randomUUID } from "node:crypto";

import type { Session } from "@lotwright/core/contract/accounts";
import { createTransport } from "@/lib/api/transport";
import { createTabChannel } from "@/lib/sync/adapters/tab-channel";
import type { PendingChange } from "@/lib/sync/pending-change";
import type { SyncNotice } from "@/lib/sync/sync-adapters";
import { SyncEngine } from "@/lib/sync/sync-engine";

import { createMemoryRealtime, type MemoryRealtime } from "./memory-realtime";
import { createMemoryStorage, type DeviceStorage } from "./memory-storage";

/** With "losingResponses", requests reach the server but their responses are lost. */
type NetworkState = "online" | "offline" | "losingResponses";

/** The app's real sync engine, on in-memory storage and a controllable network. */
export class TestDevice {
  readonly storage: DeviceStorage = createMemoryStorage();
  readonly realtime: MemoryRealtime = createMemoryRealtime();
  readonly notices: SyncNotice[] = [];
  engine: SyncEngine;
  private networkState: NetworkState = "online";

  constructor(
    private readonly serverUrl: string,
    public session: Session,
  ) {
    this.engine = this.createEngine();
  }

  /** Starts a new engine on the same storage, as after an app restart. */
  async restart(): Promise<void> {
    this.engine.stop();
    this.engine = this.createEngine();
    await this.engine.start();
  }

  setNetworkState(networkState: NetworkState): void {
    this.networkState = networkState;
    this.engine.syncNow();
  }

  listChanges(): readonly PendingChange[] {
    return this.engine.replica.store.getState().changes;
  }

  private createEngine(): SyncEngine {
    const { token, member } = this.session;
    return new SyncEngine(
      {
        ...this.storage,
        transport: createTransport(this.serverUrl, token, (input, init) =>
          this.sendRequest(input, init),
        ),
        realtime: this.realtime,
        tabs: createTabChannel(member.id),
        createId: randomUUID,
        onNotice: notice => this.notices.push(notice),
      },
      member.id,
    );
  }

  private async sendRequest(
    input: string | Request,
    init: RequestInit,
  ): Promise<Response> {
    if (this.networkState === "offline")
      throw new TypeError("The request was lost");
    const response = await fetch(input, init);
    if (this.networkState !== "online")
      throw new TypeError("The response was lost");
    return response;
  }
}
