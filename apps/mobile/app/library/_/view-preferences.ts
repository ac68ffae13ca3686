import type { SortOrder } from "@lotwright/core/library/tree";
import { createPersistedStore } from "@/lib/persisted-store";

export const useViewPreferences = createPersistedStore<{
  sortOrder: SortOrder;
  isGrid: boolean;
}>("library-view", { sortOrder: "newest", isGrid: true });
