import type { Folder, SavedLot } from "@lotwright/core/entities/library";
import {
  getFolderError,
  promoteChildFolders,
} from "@lotwright/core/library/folders";
import { ROOT_FOLDER_NAME } from "@lotwright/core/library/tree";
import { formatCount } from "@lotwright/core/text";
import { getEngine } from "@/lib/session/workspace";
import { showToast, showUndoToast } from "@/lib/toast";

export function getFolderName(folderId: string | null): string {
  return (
    getEngine().replica.findLiveRow("folder", folderId)?.name ??
    ROOT_FOLDER_NAME
  );
}

export function moveSavedLots(
  savedLots: readonly SavedLot[],
  targetFolderId: string | null,
): void {
  const { mutations } = getEngine();
  const movedLots = savedLots.filter(
    ({ folderId }) => folderId !== targetFolderId,
  );
  if (movedLots.length === 0) return;

  for (const { id } of movedLots)
    void mutations.updateRow("savedLot", id, { folderId: targetFolderId });
  showUndoToast(
    `${formatCount(movedLots.length, "saved lot")} moved to ${getFolderName(targetFolderId)}`,
    () => {
      for (const { id, folderId } of movedLots)
        void mutations.updateRow("savedLot", id, { folderId });
    },
  );
}

export function deleteSavedLots(savedLots: readonly SavedLot[]): void {
  const { mutations } = getEngine();
  for (const { id } of savedLots) void mutations.deleteRow("savedLot", id);
  showUndoToast(`${formatCount(savedLots.length, "saved lot")} deleted`, () => {
    for (const { id } of savedLots) void mutations.restoreRow("savedLot", id);
  });
}

export function moveFolder(folder: Folder, parentId: string | null): void {
  const { replica, mutations } = getEngine();
  if (parentId === folder.parentId) return;
  const message = getFolderError(replica.listAllRows("folder"), {
    ...folder,
    parentId,
  });
  if (message) {
    showToast({ message, isError: true });
    return;
  }
  void mutations.updateRow("folder", folder.id, { parentId });
  showUndoToast(`${folder.name} moved to ${getFolderName(parentId)}`, () =>
    mutations.updateRow("folder", folder.id, { parentId: folder.parentId }),
  );
}

export function deleteFolderWithContents(folder: Folder): void {
  const { mutations } = getEngine();
  void mutations.deleteRow("folder", folder.id, { contents: "delete" });
  showUndoToast(`${folder.name} deleted`, () =>
    mutations.restoreRow("folder", folder.id),
  );
}

/** Queues each move, so that it shows offline. The server moves any row this device lacks. */
export function deleteFolderKeepingContents(folder: Folder): void {
  const { replica, mutations } = getEngine();
  const savedLots = replica.listRows("savedLot", "folderId", folder.id);
  const children = replica.listRows("folder", "parentId", folder.id);

  for (const { id } of savedLots)
    void mutations.updateRow("savedLot", id, { folderId: folder.parentId });
  for (const { id, ...patch } of promoteChildFolders(
    replica.listAllRows("folder"),
    folder,
  ))
    void mutations.updateRow("folder", id, patch);
  void mutations.deleteRow("folder", folder.id, { contents: "moveUp" });

  showUndoToast(`${folder.name} deleted`, () => {
    void mutations.restoreRow("folder", folder.id);
    for (const { id, name, parentId } of children)
      void mutations.updateRow("folder", id, { name, parentId });
    for (const { id, folderId } of savedLots)
      void mutations.updateRow("savedLot", id, { folderId });
  });
}
