import { create } from "zustand";

import type { Session } from "@lotwright/core/contract/accounts";
import type { AuctionDownloader } from "@/lib/offline/auction-downloader";
import type { PresenceTracker } from "@/lib/presence/presence-tracker";
import type { SyncEngine } from "@/lib/sync/sync-engine";

/** A session and the background work of its member. */
export type Workspace = {
  session: Session;
  engine: SyncEngine;
  presence: PresenceTracker;
  downloader: AuctionDownloader;
  stop(): void;
};

type SessionState = {
  status: "restoring" | "signedIn" | "signedOut";
  /** Stays set after sign-out, for screens that are still unmounting. */
  workspace: Workspace | null;
};

export const useSessionStore = create<SessionState>(() => ({
  status: "restoring",
  workspace: null,
}));

export function getWorkspace(): Workspace {
  const { workspace } = useSessionStore.getState();
  if (!workspace) throw new Error("getWorkspace was called before any sign-in");
  return workspace;
}

export function getEngine(): SyncEngine {
  return getWorkspace().engine;
}
