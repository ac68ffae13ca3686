import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useShallow } from "zustand/react/shallow";

import type { SavedLot } from "@lotwright/core/entities/library";
import type { FolderNode, LibraryTree } from "@lotwright/core/library/tree";
import { moveFolder, moveSavedLots } from "@/lib/library/library-actions";
import { useLibrarySearch } from "@/lib/library/use-library-search";
import { useLibraryTree } from "@/lib/library/use-library-tree";
import { getEngine } from "@/lib/session/workspace";
import { useReplica } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";

import { useViewPreferences } from "./view-preferences";

export type BrowserOptions = {
  folderId?: string;
  /** Set when the library is opened from an auction, to pick lots for it. */
  targetAuctionId?: string;
};

export type BrowserState = {
  targetAuctionId?: string;
  tree: LibraryTree;
  currentNode: FolderNode;
  query: string;
  isSearching: boolean;
  /** The search results, or else the saved lots of `currentNode`. */
  visibleLots: SavedLot[];
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** In the order of selection, which becomes the order of their lot numbers. */
  selectedLots: SavedLot[];
  previewId: string | undefined;
  setQuery(query: string): void;
  /** Null ends the selection. */
  setSelectedIds(ids: ReadonlySet<string> | null): void;
  toggleSelection(savedLotId: string): void;
  openFolder(folderId: string | null): void;
  openSavedLot(savedLotId: string): void;
  dropItem(itemId: string, targetFolderId: string | null): void;
};

const NO_IDS: ReadonlySet<string> = new Set();

export function useBrowserState({
  folderId,
  targetAuctionId,
}: BrowserOptions): BrowserState {
  const navigation = useNavigation();
  const isDesktop = useLayout() === "desktop";
  const tree = useLibraryTree(useViewPreferences(state => state.sortOrder));
  const [query, setQuery] = useState("");
  const [selection, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const [previewId, setPreviewId] = useState<string>();

  const searchResults = useLibrarySearch(tree, query);
  const currentNode = tree.nodesById.get(folderId ?? null) ?? tree.root;
  const selectedIds = selection ?? NO_IDS;
  const selectedLots = useReplica(
    useShallow(replica =>
      [...selectedIds].flatMap(id => replica.findLiveRow("savedLot", id) ?? []),
    ),
  );

  return {
    targetAuctionId,
    tree,
    currentNode,
    query,
    isSearching: searchResults !== null,
    visibleLots: searchResults ?? currentNode.savedLots,
    isSelecting: selection !== null || targetAuctionId !== undefined,
    selectedIds,
    selectedLots,
    previewId,
    setQuery,
    setSelectedIds,

    toggleSelection(savedLotId) {
      const nextIds = new Set(selectedIds);
      if (!nextIds.delete(savedLotId)) nextIds.add(savedLotId);
      setSelectedIds(nextIds.size > 0 ? nextIds : null);
      if (isDesktop) setPreviewId(savedLotId);
    },

    openFolder(id) {
      setQuery("");
      navigation.dispatch(
        CommonActions.setParams({ folderId: id ?? undefined }),
      );
    },

    openSavedLot(savedLotId) {
      if (isDesktop) setPreviewId(savedLotId);
      else navigation.navigate("SavedLot", { savedLotId });
    },

    dropItem(itemId, targetFolderId) {
      const { replica } = getEngine();
      const folder = replica.findLiveRow("folder", itemId);
      const savedLot = replica.findLiveRow("savedLot", itemId);
      if (selectedIds.has(itemId)) {
        moveSavedLots(selectedLots, targetFolderId);
        setSelectedIds(null);
      } else if (savedLot) {
        moveSavedLots([savedLot], targetFolderId);
      } else if (folder && folder.id !== targetFolderId) {
        moveFolder(folder, targetFolderId);
      }
    },
  };
}
