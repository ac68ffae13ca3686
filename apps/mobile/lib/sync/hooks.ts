import { useEffect } from "react";
import { useStore } from "zustand";

import {
  COMPANY_SCOPE,
  type EntityName,
  type Row,
} from "@lotwright/core/entities";
import { getEngine } from "@/lib/session/workspace";

import type { Replica, SyncState } from "./replica";

/** Re-renders when the selected value changes. `selector` must return a stable value. */
export function useReplica<Value>(
  selector: (replica: Replica) => Value,
): Value {
  const { replica } = getEngine();
  return useStore(replica.viewStore, () => selector(replica));
}

export function useSyncState<Value>(
  selector: (state: SyncState) => Value,
): Value {
  return useStore(getEngine().replica.viewStore, selector);
}

export function useRow<Name extends EntityName>(
  entity: Name,
  id: string | null | undefined,
): Row<Name> | undefined {
  return useReplica(replica => replica.findLiveRow(entity, id));
}

export function useRows<
  Name extends EntityName,
  Field extends keyof Row<Name> & string,
>(entity: Name, field: Field, value: Row<Name>[Field]): readonly Row<Name>[] {
  return useReplica(replica => replica.listRows(entity, field, value));
}

export function useAllRows<Name extends EntityName>(
  entity: Name,
): readonly Row<Name>[] {
  return useReplica(replica => replica.listAllRows(entity));
}

export function useIsOnline(): boolean {
  return useSyncState(state => state.isOnline);
}

/** "unavailable": the device is offline and has never pulled the scope. */
export type ScopeStatus = "loading" | "ready" | "unavailable";

export function getScopeStatus(replica: Replica, scope: string): ScopeStatus {
  const { loadedScopes, cursors, isOnline } = replica.store.getState();
  if (!loadedScopes.includes(scope)) return "loading";
  if (cursors[scope] || replica.findRow("auction", scope)?.lotCount === 0)
    return "ready";
  return isOnline ? "loading" : "unavailable";
}

export function useCompanyScopeStatus(): ScopeStatus {
  return useReplica(replica => getScopeStatus(replica, COMPANY_SCOPE));
}

/** Opens the auction on this device and reports whether its contents are there. */
export function useAuctionScopeStatus(auctionId: string): ScopeStatus {
  useEffect(() => {
    void getEngine().openScope(auctionId);
  }, [auctionId]);
  return useReplica(replica => getScopeStatus(replica, auctionId));
}
