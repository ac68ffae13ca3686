import { create } from "zustand";

import type { Session } from "@lotwright/core/contract/accounts";
import type { SyncEngine } from "@/lib/sync/sync-engine";

/** A session and the sync engine of its member. */
export type Workspace = { session: Session; engine: SyncEngine };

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
