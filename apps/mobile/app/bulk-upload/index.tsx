import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";
import { MarkerCardsDialog } from "@/components/bulk-upload/marker-cards-dialog";
import { PhotoDropZone } from "@/components/bulk-upload/photo-drop-zone";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { Action } from "@/components/ui/menu";
import {
  addDraftFiles,
  preloadDecoders,
  useDraftStore,
} from "@/lib/bulk-upload/upload-draft";
import { pickPhotoDirectory, pickPhotoFiles } from "@/lib/device/pick-photos";
import type { PickedFile } from "@/lib/device/picked-file";
import { useLayout } from "@/lib/theme/use-layout";

import { DraftView } from "./_/draft-view";

export function BulkUploadScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  const { auctionId } = route.params;
  const draft = useDraftStore(drafts => drafts[auctionId]);
  const isPhone = useLayout() === "phone";
  const [isPrintDialogOpen, setIsPrintDialogOpen] = useState(false);
  useEffect(preloadDecoders, []);

  const createPickHandler =
    (pickFiles: () => Promise<PickedFile[]>): Action["onPress"] =>
    async () =>
      addDraftFiles(auctionId, await pickFiles());

  const actions: Action[] = [
    {
      icon: "images",
      label: "Choose photos",
      onPress: createPickHandler(pickPhotoFiles),
    },
  ];
  if (pickPhotoDirectory && !isPhone)
    actions.push({
      icon: "folder-open",
      label: "Choose a folder",
      onPress: createPickHandler(pickPhotoDirectory),
    });
  actions.push({
    icon: "printer",
    label: "Print marker cards",
    onPress: () => setIsPrintDialogOpen(true),
  });

  return (
    <AuctionGate auctionId={auctionId} permission="photo.edit">
      {() => (
        <Screen>
          {draft ? (
            <DraftView draft={draft} menuActions={actions} />
          ) : (
            <>
              <ScreenHeader title="Bulk upload" />
              <EmptyState
                icon="image-up"
                title="Sort a whole shoot into lots"
                message="Photos are grouped by the pauses between them, by lot cards or by file name. You check the lots before anything is saved."
              >
                {actions.map((action, index) => (
                  <Button
                    key={action.label}
                    variant={index === 0 ? "primary" : "tint"}
                    {...action}
                  />
                ))}
              </EmptyState>
              <PhotoDropZone auctionId={auctionId} />
            </>
          )}
          {isPrintDialogOpen && (
            <MarkerCardsDialog
              auctionId={auctionId}
              onClose={() => setIsPrintDialogOpen(false)}
            />
          )}
        </Screen>
      )}
    </AuctionGate>
  );
}
