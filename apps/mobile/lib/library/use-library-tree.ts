import { useMemo } from "react";

import {
  buildLibraryTree,
  type LibraryTree,
  SAVED_LOT_COMPARATORS,
  type SortOrder,
} from "@lotwright/core/library/tree";
import { useAllRows } from "@/lib/sync/hooks";

export function useLibraryTree(sortOrder: SortOrder = "newest"): LibraryTree {
  const folders = useAllRows("folder");
  const savedLots = useAllRows("savedLot");
  return useMemo(
    () =>
      buildLibraryTree(
        folders,
        [...savedLots].sort(SAVED_LOT_COMPARATORS[sortOrder]),
      ),
    [folders, savedLots, sortOrder],
  );
}
