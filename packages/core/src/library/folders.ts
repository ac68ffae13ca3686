import { type Folder, MAX_FOLDER_NAME_LENGTH } from "../entities/library";
import { truncateAtWord } from "../text";

const MAX_FOLDER_DEPTH = 20;

type FolderLink = Pick<Folder, "id" | "name" | "parentId">;
/** A folder's requested name and parent. A new folder has no `id`. */
type FolderCandidate = Omit<FolderLink, "id"> & { id?: string };

/** Lists the folders from the top level down to `folderId`, inclusive. */
export function getFolderPath<Item extends FolderLink>(
  folders: readonly Item[],
  folderId: string | null,
): Item[] {
  const findFolder = (id: string | null): Item | undefined =>
    folders.find(candidate => candidate.id === id);
  const path: Item[] = [];
  let folder = findFolder(folderId);
  // An unsent move can form a cycle on a device until the server rejects it.
  while (folder && !path.includes(folder)) {
    path.unshift(folder);
    folder = findFolder(folder.parentId);
  }
  return path;
}

/** True if `folderId` is `rootId` or one of its descendants. */
function isInSubtree(
  folders: readonly FolderLink[],
  folderId: string | null,
  rootId: string,
): boolean {
  return getFolderPath(folders, folderId).some(({ id }) => id === rootId);
}

function hasNameConflict(
  folders: readonly FolderLink[],
  { id, name, parentId }: FolderCandidate,
): boolean {
  return folders.some(
    folder =>
      folder.id !== id &&
      folder.parentId === parentId &&
      folder.name.normalize().toLowerCase() === name.normalize().toLowerCase(),
  );
}

/** Counts the levels of folders below `folderId`, up to MAX_FOLDER_DEPTH. */
function getSubtreeHeight(
  folders: readonly FolderLink[],
  folderId: string | undefined,
): number {
  let levelIds = new Set<unknown>([folderId]);
  for (let height = 0; height < MAX_FOLDER_DEPTH; height += 1) {
    const children = folders.filter(folder => levelIds.has(folder.parentId));
    if (children.length === 0) return height;
    levelIds = new Set(children.map(child => child.id));
  }
  return MAX_FOLDER_DEPTH;
}

/** Returns why `candidate` cannot have its name and parent, or null if it can. */
export function getFolderError(
  folders: readonly FolderLink[],
  candidate: FolderCandidate,
): string | null {
  if (candidate.id && isInSubtree(folders, candidate.parentId, candidate.id))
    return "A folder cannot go inside itself";
  const depth =
    getFolderPath(folders, candidate.parentId).length +
    1 +
    getSubtreeHeight(folders, candidate.id);
  if (depth > MAX_FOLDER_DEPTH)
    return `Folders can nest up to ${MAX_FOLDER_DEPTH} deep`;
  return hasNameConflict(folders, candidate)
    ? `There is already a folder named “${candidate.name}” there`
    : null;
}

/** Returns the candidate's name, with a suffix such as " (2)" if a sibling has it. */
export function findFreeFolderName(
  folders: readonly FolderLink[],
  candidate: FolderCandidate,
): string {
  let { name } = candidate;
  for (
    let count = 2;
    hasNameConflict(folders, { ...candidate, name });
    count += 1
  ) {
    const suffix = ` (${count})`;
    name =
      truncateAtWord(candidate.name, MAX_FOLDER_NAME_LENGTH - suffix.length) +
      suffix;
  }
  return name;
}

/** Returns the children of `folder` as they are after moving up to its parent. */
export function promoteChildFolders(
  folders: readonly FolderLink[],
  folder: FolderLink,
): FolderLink[] {
  const promotedFolders: FolderLink[] = [];
  for (const { id, name, parentId } of folders) {
    if (parentId !== folder.id) continue;
    const candidate = { id, name, parentId: folder.parentId };
    promotedFolders.push({
      ...candidate,
      name: findFreeFolderName([...folders, ...promotedFolders], candidate),
    });
  }
  return promotedFolders;
}
