import { createStore, type StoreApi } from "zustand/vanilla";

import {
  HEARTBEAT_INTERVAL_MS,
  type LocationEvent,
  type PresenceEvent,
  type PresenceLocation,
} from "@lotwright/core/realtime";
import type { RealtimeChannel, RealtimeEvent } from "@/lib/sync/sync-adapters";

type PresenceState = { peers: readonly PresenceEvent[] };
export type FocusedField = { lotId: string; field: string };

export const BRIEF_FOCUS_MS = 3000;

/** Announces where this device is, and holds the locations of colleagues. */
export class PresenceTracker {
  readonly store: StoreApi<PresenceState> = createStore<PresenceState>(() => ({
    peers: [],
  }));
  private readonly expiryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private location: Omit<PresenceLocation, "field"> = {
    auctionId: null,
    lotId: null,
  };
  /** The last one is announced. A text field keeps its focus under a menu or a switch. */
  private focusedFields: FocusedField[] = [];

  constructor(
    private readonly realtime: RealtimeChannel,
    private readonly memberId: string,
  ) {}

  /** Returns the function that stops tracking. */
  start(): () => void {
    const unsubscribe = this.realtime.subscribe(event =>
      this.handleEvent(event),
    );
    const heartbeatTimer = setInterval(
      () => this.sendHeartbeat(),
      HEARTBEAT_INTERVAL_MS,
    );
    return () => {
      unsubscribe();
      clearInterval(heartbeatTimer);
      this.removeAllPeers();
    };
  }

  setLocation(auctionId: string | null, lotId: string | null): void {
    this.location = { auctionId, lotId };
    this.sendLocation("presence.heartbeat");
  }

  focusField(focusedField: FocusedField): void {
    this.focusedFields.push(focusedField);
    this.sendLocation("field.focus");
  }

  /** For a control that never holds the focus on a touch screen, such as a switch. */
  focusFieldBriefly(focusedField: FocusedField): void {
    this.focusField(focusedField);
    setTimeout(() => this.blurField(focusedField), BRIEF_FOCUS_MS);
  }

  blurField({ lotId, field }: FocusedField): void {
    const remainingFields = this.focusedFields.filter(
      other => other.lotId !== lotId || other.field !== field,
    );
    if (remainingFields.length === this.focusedFields.length) return;
    this.focusedFields = remainingFields;
    this.sendLocation("field.blur");
  }

  private sendHeartbeat(): void {
    if (this.location.auctionId) this.sendLocation("presence.heartbeat");
  }

  private sendLocation(type: LocationEvent["type"]): void {
    const { location } = this;
    const focusedField = this.focusedFields.at(-1);
    const field =
      focusedField?.lotId === location.lotId ? focusedField.field : null;
    this.realtime.sendEvent({ type, ...location, field });
  }

  private handleEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case "ready":
        this.sendHeartbeat();
        break;
      case "disconnected":
        this.removeAllPeers();
        break;
      case "presence.left":
        this.setPeer(event.connectionId, null);
        break;
      case "presence.heartbeat":
      case "field.focus":
      case "field.blur":
        if (event.memberId !== this.memberId)
          this.setPeer(event.connectionId, event);
    }
  }

  private setPeer(connectionId: string, peer: PresenceEvent | null): void {
    clearTimeout(this.expiryTimers.get(connectionId));
    this.expiryTimers.delete(connectionId);
    const peers = this.store
      .getState()
      .peers.filter(other => other.connectionId !== connectionId);
    if (peer) {
      peers.push(peer);
      this.expiryTimers.set(
        connectionId,
        setTimeout(() => this.setPeer(connectionId, null), peer.ttlMs),
      );
    }
    this.store.setState({ peers });
  }

  private removeAllPeers(): void {
    for (const { connectionId } of this.store.getState().peers)
      this.setPeer(connectionId, null);
  }
}
