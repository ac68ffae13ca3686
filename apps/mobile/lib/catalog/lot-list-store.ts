import { create } from "zustand";

import type { LotFilterName } from "./lot-filters";

type LotListState = {
  query: string;
  filterName: LotFilterName;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The lot at which a shift-click range starts. */
  anchorId: string | null;
};

const INITIAL_STATE: LotListState = {
  query: "",
  filterName: "all",
  selectedIds: null,
  anchorId: null,
};

// Shared by auction id, so that the lot editor steps through the list's filter.
const useLotListStore = create<Record<string, LotListState>>(() => ({}));

export function useLotListState(auctionId: string): LotListState {
  return useLotListStore(states => states[auctionId] ?? INITIAL_STATE);
}

export function updateLotListState(
  auctionId: string,
  patch: Partial<LotListState>,
): void {
  useLotListStore.setState(states => ({
    [auctionId]: { ...INITIAL_STATE, ...states[auctionId], ...patch },
  }));
}

export function resetLotListState(auctionId: string): void {
  updateLotListState(auctionId, INITIAL_STATE);
}

export function endSelection(auctionId: string): void {
  updateLotListState(auctionId, { selectedIds: null, anchorId: null });
}

/** Toggles `lotId`, or with `isRange` selects `visibleIds` from the anchor to it. */
export function toggleLotSelection(
  auctionId: string,
  visibleIds: string[],
  lotId: string,
  isRange: boolean,
): void {
  const state = useLotListStore.getState()[auctionId] ?? INITIAL_STATE;
  const selectedIds = new Set(state.selectedIds);
  const anchorIndex = visibleIds.indexOf(state.anchorId ?? "");
  const index = visibleIds.indexOf(lotId);

  if (isRange && anchorIndex >= 0) {
    const rangeIds = visibleIds.slice(
      Math.min(anchorIndex, index),
      Math.max(anchorIndex, index) + 1,
    );
    for (const id of rangeIds) selectedIds.add(id);
  } else if (selectedIds.has(lotId)) {
    selectedIds.delete(lotId);
  } else {
    selectedIds.add(lotId);
  }
  updateLotListState(auctionId, { selectedIds, anchorId: lotId });
}
