import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import type { Auction } from "@lotwright/core/entities/auction";
import { RETENTION_DAYS } from "@lotwright/core/retention";
import { formatCount } from "@lotwright/core/text";
import { AuctionFormDialog } from "@/components/auctions/auction-form-dialog";
import { AssignMembersDialog } from "@/components/team/assign-members-dialog";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { Menu } from "@/components/ui/menu";
import { shareNumberChanges } from "@/lib/catalog/merged-auctions";
import { usePermission, useWritePermission } from "@/lib/session/hooks";
import { getEngine } from "@/lib/session/workspace";
import { useRows, useSyncState } from "@/lib/sync/hooks";
import { showUndoToast } from "@/lib/toast";

import { AuctionTextDialog } from "./auction-text-dialog";

export function AuctionMenu({ auction }: { auction: Auction }): ReactNode {
  const navigation = useNavigation();
  const canEdit = useWritePermission("auction.edit", auction.id);
  const canUseLibrary = useWritePermission("library.manage", auction.id);
  const canAssign = useWritePermission("company.manage", auction.id);
  const canEditLots = useWritePermission("lot.edit", auction.id);
  const canEditConsigners = useWritePermission("consigner.edit", auction.id);
  const mergeSources = useRows("auction", "mergedIntoId", auction.id);
  const hasMorePages = useSyncState(state => state.hasMoreByScope[auction.id]);
  const canManage = usePermission("auction.manage");
  const [openDialog, setOpenDialog] = useState<
    "details" | "team" | "ai" | "text"
  >();
  const closeDialog = (): void => setOpenDialog(undefined);

  async function deleteAuction(): Promise<void> {
    const { replica, mutations } = getEngine();
    const lotCount = replica.listRows("lot", "auctionId", auction.id).length;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${auction.title}?`,
      message: `The auction and its ${formatCount(lotCount, "lot")} will be removed for the whole team. You can restore it for ${RETENTION_DAYS} days.`,
      confirmLabel: "Delete auction",
    });
    if (!isConfirmed) return;

    navigation.goBack();
    await mutations.deleteRow("auction", auction.id);
    showUndoToast("Auction deleted", () =>
      mutations.restoreRow("auction", auction.id),
    );
  }

  return (
    <>
      <Menu
        label="Auction actions"
        actions={[
          auction.status !== "merged" && {
            icon: "images",
            label: "Photos",
            onPress: () =>
              navigation.navigate("Photos", { auctionId: auction.id }),
          },
          canUseLibrary && {
            icon: "bookmark",
            label: "Add from library",
            onPress: () =>
              navigation.navigate("AddFromLibrary", { auctionId: auction.id }),
          },
          canEditConsigners && {
            icon: "handshake",
            label: "Consigners",
            onPress: () =>
              navigation.navigate("Consigners", { auctionId: auction.id }),
          },
          auction.status !== "merged" && {
            icon: "list-checks",
            label: "Pick lots",
            onPress: () =>
              navigation.navigate("PickSheets", { auctionId: auction.id }),
          },
          canEdit && {
            icon: "pencil",
            label: "Edit auction",
            onPress: () => setOpenDialog("details"),
          },
          canEdit && {
            icon: "sparkles",
            label: "AI instructions",
            onPress: () => setOpenDialog("ai"),
          },
          canEdit && {
            icon: "file-text",
            label: "Generate auction text",
            onPress: () => setOpenDialog("text"),
          },
          canAssign && {
            icon: "users-round",
            label: "Assign team",
            onPress: () => setOpenDialog("team"),
          },
          mergeSources.length > 0 &&
            auction.status !== "merged" && {
              icon: "download",
              label: "Old and new numbers",
              disabled: hasMorePages,
              onPress: () => shareNumberChanges(auction, mergeSources),
            },
          canEditLots && {
            icon: "archive-restore",
            label: "Deleted lots",
            onPress: () =>
              navigation.navigate("DeletedLots", { auctionId: auction.id }),
          },
          canManage && {
            icon: "trash-2",
            label: "Delete auction",
            isDestructive: true,
            onPress: deleteAuction,
          },
        ]}
      />
      {openDialog === "team" && (
        <AssignMembersDialog auction={auction} onClose={closeDialog} />
      )}
      {openDialog === "text" && (
        <AuctionTextDialog auctionId={auction.id} onClose={closeDialog} />
      )}
      {(openDialog === "details" || openDialog === "ai") && (
        <AuctionFormDialog
          auction={auction}
          section={openDialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
