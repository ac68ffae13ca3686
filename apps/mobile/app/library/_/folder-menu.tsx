import { type ReactNode, useState } from "react";

import type { Folder } from "@lotwright/core/entities/library";
import type { FolderNode } from "@lotwright/core/library/tree";
import { formatCount } from "@lotwright/core/text";
import { FolderFormDialog } from "@/components/library/folder-form-dialog";
import { FolderPickerDialog } from "@/components/library/folder-picker-dialog";
import { requestChoice } from "@/components/ui/choice-dialog";
import { Menu } from "@/components/ui/menu";
import {
  deleteFolderKeepingContents,
  deleteFolderWithContents,
  getFolderName,
  moveFolder,
} from "@/lib/library/library-actions";

import type { BrowserState } from "./use-browser-state";

/** Asks what happens to the contents of a non-empty folder. Null means canceled. */
async function requestDeleteMode(
  folder: Folder,
  { subtreeLots, children }: FolderNode,
): Promise<"moveUp" | "delete" | null> {
  const contents = [
    subtreeLots.length > 0 && formatCount(subtreeLots.length, "saved lot"),
    children.length > 0 && formatCount(children.length, "folder"),
  ].filter(Boolean);
  if (contents.length === 0) return "moveUp";

  return requestChoice({
    title: `Delete ${folder.name}?`,
    message: `It holds ${contents.join(" and ")}, which can move up to ${getFolderName(folder.parentId)} or be deleted with it.`,
    choices: [
      { value: "moveUp", label: "Move contents up" },
      { value: "delete", label: "Delete contents too", variant: "danger" },
    ],
  });
}

export function FolderMenu({
  folder,
  browser,
}: {
  folder: Folder;
  browser: BrowserState;
}): ReactNode {
  const [openDialog, setOpenDialog] = useState<"rename" | "move">();
  const closeDialog = (): void => setOpenDialog(undefined);

  async function deleteFolder(): Promise<void> {
    const mode = await requestDeleteMode(folder, browser.currentNode);
    if (!mode) return;
    browser.openFolder(folder.parentId);
    if (mode === "delete") deleteFolderWithContents(folder);
    else deleteFolderKeepingContents(folder);
  }

  return (
    <>
      <Menu
        label="Folder actions"
        actions={[
          {
            icon: "pencil",
            label: "Rename folder",
            onPress: () => setOpenDialog("rename"),
          },
          {
            icon: "folder-input",
            label: "Move folder",
            onPress: () => setOpenDialog("move"),
          },
          {
            icon: "trash-2",
            label: "Delete folder",
            isDestructive: true,
            onPress: deleteFolder,
          },
        ]}
      />
      {openDialog === "rename" && (
        <FolderFormDialog
          folder={folder}
          parentId={folder.parentId}
          onClose={closeDialog}
        />
      )}
      {openDialog === "move" && (
        <FolderPickerDialog
          title={`Move ${folder.name}`}
          submitVerb="Move"
          initialFolderId={folder.parentId}
          excludedFolder={folder}
          onSubmit={parentId => {
            moveFolder(folder, parentId);
            closeDialog();
          }}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
