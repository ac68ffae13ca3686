import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { PhotoDropZone } from "@/components/bulk-upload/photo-drop-zone";
import { ScreenHeader } from "@/components/layout/screen-header";
import { IconButton } from "@/components/ui/button";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { type Action, Menu } from "@/components/ui/menu";
import { ProgressBar } from "@/components/ui/progress-bar";
import { discardDraft, type UploadDraft } from "@/lib/bulk-upload/upload-draft";

import { GroupList } from "./group-list";

type DraftViewProps = { draft: UploadDraft; menuActions: Action[] };

export function DraftView({ draft, menuActions }: DraftViewProps): ReactNode {
  const { undoStack, isReading, saveProgress } = useStore(draft.store);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Start over?",
      message:
        "Your sorting will be lost. The photos stay where they are on this device.",
      confirmLabel: "Start over",
    });
    if (isConfirmed) discardDraft(draft.auctionId);
  }

  if (saveProgress) {
    const { savedCount, totalCount } = saveProgress;
    return (
      <EmptyState
        icon="hard-drive-download"
        title={`Saved ${savedCount} of ${totalCount} on this device`}
        message="Keep Lotwright open until this is done. The upload then goes on in the background."
      >
        <View className="w-64">
          <ProgressBar
            label="Photos saved"
            value={savedCount}
            max={totalCount}
          />
        </View>
      </EmptyState>
    );
  }

  return (
    <>
      <ScreenHeader title="Sort into lots">
        {undoStack.length > 0 && (
          <IconButton
            icon="undo-2"
            label="Undo"
            onPress={() => draft.undoAdjustment()}
          />
        )}
        <Menu
          label="Upload options"
          actions={[
            ...menuActions,
            {
              icon: "trash-2",
              label: "Start over",
              isDestructive: true,
              onPress: confirmDiscard,
            },
          ]}
        />
      </ScreenHeader>
      {isReading ? (
        <EmptyState icon="clock" title="Reading capture times…" />
      ) : (
        <GroupList draft={draft} />
      )}
      <PhotoDropZone auctionId={draft.auctionId} />
    </>
  );
}
