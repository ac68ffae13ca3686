import { type ReactNode, useState } from "react";

import {
  getSavedLotTitle,
  type SavedLot,
} from "@lotwright/core/entities/library";
import type { Lot } from "@lotwright/core/entities/lot";
import { IconButton } from "@/components/ui/button";
import { requestChoice } from "@/components/ui/choice-dialog";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { getFolderName } from "@/lib/library/library-actions";
import { useRows } from "@/lib/sync/hooks";
import { showToast } from "@/lib/toast";

import { SaveLotsDialog } from "./save-lots-dialog";

export function BookmarkButton({ lot }: { lot: Lot }): ReactNode {
  const [existingLot] = useRows("savedLot", "sourceLotId", lot.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const updateCommand = useIdempotentCommand(
    "saveLots",
    api => api.savedLot.saveBatch,
  );

  async function offerUpdate(savedLot: SavedLot): Promise<void> {
    const choice = await requestChoice({
      title: "Update the saved lot?",
      message: `This lot is saved in ${getFolderName(savedLot.folderId)} as “${getSavedLotTitle(savedLot)}”. Updating replaces its text and photos.`,
      choices: [
        { value: "update", label: "Update saved lot" },
        { value: "create", label: "Save as new" },
      ],
    });
    if (choice === "create") setIsDialogOpen(true);
    if (choice === "update") {
      updateCommand.mutate(
        { lotIds: [lot.id], overwrite: true },
        { onSuccess: () => showToast({ message: "Saved lot updated" }) },
      );
    }
  }

  return (
    <>
      {existingLot ? (
        <IconButton
          variant="primary"
          icon="bookmark-check"
          label="Saved to library"
          isLoading={updateCommand.isPending}
          onPress={() => offerUpdate(existingLot)}
        />
      ) : (
        <IconButton
          icon="bookmark"
          label="Save to library"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <SaveLotsDialog lots={[lot]} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
