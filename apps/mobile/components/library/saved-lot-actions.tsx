import { type ReactNode, useState } from "react";

import type { SavedLot } from "@lotwright/core/entities/library";
import { formatCount } from "@lotwright/core/text";
import { Button, IconButton } from "@/components/ui/button";
import { Menu } from "@/components/ui/menu";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { deleteSavedLots } from "@/lib/library/library-actions";
import { showToast } from "@/lib/toast";

import { CopyDialog } from "./copy-dialog";
import { MoveLotsDialog } from "./move-lots-dialog";

type SavedLotActionsProps = {
  savedLots: readonly SavedLot[];
  copyLabel: string;
  targetAuctionId?: string;
  /** Called after a move, a duplication or a copy. */
  onCompleted?: () => void;
  onDeleted?: () => void;
};

/** The buttons of an ActionBar that act on `savedLots`. */
export function SavedLotActions({
  savedLots,
  copyLabel,
  targetAuctionId,
  onCompleted,
  onDeleted,
}: SavedLotActionsProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<"move" | "copy">();
  const duplicateCommand = useIdempotentCommand(
    "duplicateSavedLots",
    api => api.savedLot.duplicate,
  );
  const disabled = savedLots.length === 0 || duplicateCommand.isPending;
  const closeDialog = (): void => setOpenDialog(undefined);

  function duplicateLots(): void {
    duplicateCommand.mutate(
      { savedLotIds: savedLots.map(({ id }) => id) },
      {
        onSuccess({ items }) {
          showToast({
            message: `${formatCount(items.length, "saved lot")} duplicated`,
          });
          onCompleted?.();
        },
      },
    );
  }

  function deleteLots(): void {
    onDeleted?.();
    deleteSavedLots(savedLots);
  }

  return (
    <>
      <IconButton
        icon="folder-input"
        label="Move to folder"
        disabled={disabled}
        onPress={() => setOpenDialog("move")}
      />
      <Menu
        label="Saved lot actions"
        actions={[
          {
            icon: "copy",
            label: "Duplicate",
            disabled,
            onPress: duplicateLots,
          },
          {
            icon: "trash-2",
            label: "Delete",
            isDestructive: true,
            disabled,
            onPress: deleteLots,
          },
        ]}
      />
      <Button
        variant="primary"
        label={copyLabel}
        disabled={disabled}
        onPress={() => setOpenDialog("copy")}
        className="min-h-12 flex-1 px-3 tablet:ml-auto tablet:max-w-64"
      />
      {openDialog === "move" && (
        <MoveLotsDialog
          savedLots={savedLots}
          onMoved={onCompleted}
          onClose={closeDialog}
        />
      )}
      {openDialog === "copy" && (
        <CopyDialog
          savedLots={savedLots}
          targetAuctionId={targetAuctionId}
          onCopied={onCompleted}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
