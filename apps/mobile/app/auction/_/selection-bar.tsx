import { type ReactNode, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { formatCount } from "@lotwright/core/text";
import { ActionBar } from "@/components/layout/screen";
import { SaveLotsDialog } from "@/components/library/save-lots-dialog";
import { Button } from "@/components/ui/button";
import { type Action, Menu } from "@/components/ui/menu";
import { deleteLots } from "@/lib/catalog/bulk-lot-actions";
import { filterLots } from "@/lib/catalog/lot-filters";
import { endSelection, useLotListState } from "@/lib/catalog/lot-list-store";
import { useReplica } from "@/lib/sync/hooks";
import { type Layout, useLayout } from "@/lib/theme/use-layout";
import { showUndoToast } from "@/lib/toast";

import { approveLots } from "./approve-lots";
import { type BulkField, BulkFieldDialog } from "./bulk-field-dialog";
import { LinkConsignerDialog } from "./link-consigner-dialog";
import { useDescribeLots } from "./use-describe-lots";

/** How many actions are shown as buttons. The rest go in the menu. */
const BUTTON_COUNTS: Record<Layout, number> = {
  phone: 2,
  tablet: 3,
  desktop: 7,
};

/** Actions on the selected lots that the list currently shows. */
export function SelectionBar({ auctionId }: { auctionId: string }): ReactNode {
  const buttonCount = BUTTON_COUNTS[useLayout()];
  const { selectedIds, filterName, query } = useLotListState(auctionId);
  const lots = useReplica(
    useShallow(replica =>
      filterLots(replica, auctionId, filterName, query).filter(lot =>
        selectedIds?.has(lot.id),
      ),
    ),
  );
  const [editedField, setEditedField] = useState<BulkField>();
  const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);
  const [isConsignerDialogOpen, setIsConsignerDialogOpen] = useState(false);
  const { describeLots } = useDescribeLots(auctionId, (lotCount, undoBatch) => {
    showUndoToast(`Describing ${formatCount(lotCount, "lot")}`, undoBatch);
    endSelection(auctionId);
  });
  const disabled = lots.length === 0;

  function deleteSelectedLots(): void {
    deleteLots(lots);
    endSelection(auctionId);
  }

  const actions: Action[] = [
    { icon: "sparkles", label: "Describe", onPress: () => describeLots(lots) },
    { icon: "check", label: "Approve", onPress: () => approveLots(lots) },
    {
      icon: "handshake",
      label: "Set consigner",
      onPress: () => setIsConsignerDialogOpen(true),
    },
    {
      icon: "gavel",
      label: "Set starting bid",
      onPress: () => setEditedField("startingBid"),
    },
    {
      icon: "map-pin",
      label: "Set location",
      onPress: () => setEditedField("location"),
    },
    {
      icon: "bookmark",
      label: "Save to library",
      onPress: () => setIsSaveDialogOpen(true),
    },
    {
      icon: "trash-2",
      label: "Delete",
      isDestructive: true,
      onPress: deleteSelectedLots,
    },
  ];

  return (
    <ActionBar className="desktop:flex-wrap">
      {actions.slice(0, buttonCount).map(({ isDestructive, ...action }) => (
        <Button
          key={action.label}
          {...action}
          variant={isDestructive ? "danger" : "tint"}
          disabled={disabled}
          className="grow tablet:grow-0"
        />
      ))}
      <Menu
        label="More for selected lots"
        actions={actions
          .slice(buttonCount)
          .map(action => ({ ...action, disabled }))}
      />
      {editedField && (
        <BulkFieldDialog
          lots={lots}
          field={editedField}
          onClose={() => setEditedField(undefined)}
        />
      )}
      {isConsignerDialogOpen && (
        <LinkConsignerDialog
          auctionId={auctionId}
          lots={lots}
          onClose={() => setIsConsignerDialogOpen(false)}
        />
      )}
      {isSaveDialogOpen && (
        <SaveLotsDialog
          canOverwrite
          lots={lots}
          onSaved={() => endSelection(auctionId)}
          onClose={() => setIsSaveDialogOpen(false)}
        />
      )}
    </ActionBar>
  );
}
