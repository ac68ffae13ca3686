import { type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { SwitchField } from "@/components/ui/switch-field";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { createPersistedStore } from "@/lib/persisted-store";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

import { FolderPickerDialog } from "./folder-picker-dialog";

const useLastFolderStore = createPersistedStore<{ folderId: string | null }>(
  "library-last-folder",
  { folderId: null },
);

function countSavedLots(lots: readonly Lot[]): number {
  const { replica } = getEngine();
  return lots.filter(
    ({ id }) => replica.listRows("savedLot", "sourceLotId", id).length > 0,
  ).length;
}

type SaveLotsDialogProps = {
  lots: readonly Lot[];
  /** Offers to update the saved lots that `lots` already have. */
  canOverwrite?: boolean;
  onSaved?: () => void;
  onClose: () => void;
};

export function SaveLotsDialog({
  lots,
  canOverwrite = false,
  onSaved,
  onClose,
}: SaveLotsDialogProps): ReactNode {
  const lastFolderId = useLastFolderStore(state => state.folderId);
  const [savedCount] = useState(() => countSavedLots(lots));
  const [overwrite, setOverwrite] = useState(canOverwrite);
  const saveCommand = useIdempotentCommand(
    "saveLots",
    api => api.savedLot.saveBatch,
  );

  function saveLots(folderId: string | null): void {
    useLastFolderStore.setState({ folderId });
    saveCommand.mutate(
      { lotIds: lots.map(lot => lot.id), folderId, overwrite },
      {
        onSuccess({ items }) {
          showToast({
            message: `${formatCount(items.length, "lot")} saved to the library`,
          });
          onClose();
          onSaved?.();
        },
      },
    );
  }

  return (
    <FolderPickerDialog
      title={
        lots.length === 1
          ? "Save to library"
          : `Save ${lots.length} lots to library`
      }
      submitVerb="Save"
      initialFolderId={lastFolderId}
      isSubmitting={saveCommand.isPending}
      onSubmit={saveLots}
      onClose={onClose}
    >
      {canOverwrite && savedCount > 0 && (
        <SwitchField
          label={`Update the ${savedCount} already saved`}
          hint="Replaces their text and photos, and keeps their folders."
          value={overwrite}
          onChange={setOverwrite}
        />
      )}
    </FolderPickerDialog>
  );
}
