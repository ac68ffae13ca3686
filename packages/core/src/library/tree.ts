import { groupItems } from "../collections";
import type { Folder, SavedLot } from "../entities/library";

export type SortOrder = "newest" | "name" | "mostUsed";

const nameCollator = new Intl.Collator("en", { numeric: true });

function compareByNewest(left: SavedLot, right: SavedLot): number {
  if (left.createdAt === right.createdAt) return left.id < right.id ? -1 : 1;
  return left.createdAt > right.createdAt ? -1 : 1;
}

export const SAVED_LOT_COMPARATORS: Record<
  SortOrder,
  (left: SavedLot, right: SavedLot) => number
> = {
  newest: compareByNewest,
  name: (left, right) =>
    nameCollator.compare(left.title, right.title) ||
    compareByNewest(left, right),
  mostUsed: (left, right) =>
    right.useCount - left.useCount || compareByNewest(left, right),
};

export type FolderNode = {
  /** Null for the library's top level. */
  id: string | null;
  name: string;
  /** The folders from the top level down to this one, inclusive. */
  path: Folder[];
  children: FolderNode[];
  savedLots: SavedLot[];
  /** `savedLots`, followed by those of all descendants. */
  subtreeLots: SavedLot[];
};

export type LibraryTree = {
  root: FolderNode;
  nodesById: Map<string | null, FolderNode>;
  /** Every saved lot in the tree, in sort order. */
  savedLots: SavedLot[];
};

export const ROOT_FOLDER_NAME = "Library";

/** Builds the tree of live rows. The contents of a deleted folder are omitted. */
export function buildLibraryTree(
  folders: readonly Folder[],
  sortedLots: readonly SavedLot[],
): LibraryTree {
  const foldersByParentId = groupItems(
    [...folders].sort((left, right) =>
      nameCollator.compare(left.name, right.name),
    ),
    folder => folder.parentId,
  );
  const lotsByFolderId = groupItems(sortedLots, savedLot => savedLot.folderId);
  const nodesById = new Map<string | null, FolderNode>();

  function buildNode(path: Folder[]): FolderNode {
    const { id, name } = path.at(-1) ?? { id: null, name: ROOT_FOLDER_NAME };
    const savedLots = lotsByFolderId.get(id) ?? [];
    const children = (foldersByParentId.get(id) ?? []).map(child =>
      buildNode([...path, child]),
    );
    const subtreeLots = savedLots.concat(
      ...children.map(child => child.subtreeLots),
    );
    const node = { id, name, path, children, savedLots, subtreeLots };
    nodesById.set(id, node);
    return node;
  }

  const root = buildNode([]);
  const savedLots = sortedLots.filter(({ folderId }) =>
    nodesById.has(folderId),
  );
  return { root, nodesById, savedLots };
}

export function formatFolderPath(path: readonly Folder[]): string {
  return path.map(folder => folder.name).join(" › ") || ROOT_FOLDER_NAME;
}
