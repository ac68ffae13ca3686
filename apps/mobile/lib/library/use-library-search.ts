import { useMemo } from "react";

import type { SavedLot } from "@lotwright/core/entities/library";
import { createLibrarySearch } from "@lotwright/core/library/search";
import type { LibraryTree } from "@lotwright/core/library/tree";

/** Returns the saved lots that match `query`, or null if it is blank. */
export function useLibrarySearch(
  tree: LibraryTree,
  query: string,
): SavedLot[] | null {
  const searchLibrary = useMemo(
    () => createLibrarySearch(tree.savedLots),
    [tree],
  );
  return useMemo(
    () => (query.trim() ? searchLibrary(query) : null),
    [searchLibrary, query],
  );
}
