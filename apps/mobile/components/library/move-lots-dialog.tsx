import type { ReactNode } from "react";

import type { SavedLot } from "@lotwright/core/entities/library";
import { formatCount } from "@lotwright/core/text";
import { moveSavedLots } from "@/lib/library/library-actions";

import { FolderPickerDialog } from "./folder-picker-dialog";

type MoveLotsDialogProps = {
  savedLots: readonly SavedLot[];
  onMoved?: () => void;
  onClose: () => void;
};

export function MoveLotsDialog({
  savedLots,
  onMoved,
  onClose,
}: MoveLotsDialogProps): ReactNode {
  return (
    <FolderPickerDialog
      title={`Move ${formatCount(savedLots.length, "saved lot")}`}
      submitVerb="Move"
      initialFolderId={savedLots[0]?.folderId ?? null}
      onSubmit={folderId => {
        moveSavedLots(savedLots, folderId);
        onClose();
        onMoved?.();
      }}
      onClose={onClose}
    />
  );
}
