import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { PhotoGroup } from "@lotwright/core/bulk-upload/types";
import { formatCount } from "@lotwright/core/text";
import { ActionBar } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";

import { confirmUpload } from "./confirm-upload";

type ConfirmBarProps = {
  draft: UploadDraft;
  groups: readonly PhotoGroup[];
  onShowGroup: (groupId: string) => void;
};

export function ConfirmBar({
  draft,
  groups,
  onShowGroup,
}: ConfirmBarProps): ReactNode {
  const navigation = useNavigation();
  const pendingCount = useStore(
    draft.scanner.store,
    state => state.pendingCount,
  );
  const photoCount = groups.reduce(
    (sum, group) => sum + group.includedCount,
    0,
  );
  const newLotCount = groups.filter(
    group => !group.isAddition && group.includedCount > 0,
  ).length;
  const oversizedGroup = groups.find(group => group.excessCount > 0);
  const photoCountLabel = formatCount(photoCount, "photo");

  async function submitGroups(): Promise<void> {
    const isSaved = await confirmUpload(draft, groups);
    if (isSaved && navigation.isFocused())
      navigation.dispatch(
        StackActions.popTo("Auction", { auctionId: draft.auctionId }),
      );
  }

  return (
    <ActionBar className="flex-col items-stretch desktop:flex-row desktop:items-center desktop:justify-end desktop:gap-4">
      {pendingCount > 0 && (
        <Text
          variant="caption"
          className="text-center tabular-nums"
        >{`Looking for markers · ${formatCount(pendingCount, "photo")} left`}</Text>
      )}
      {oversizedGroup && (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={`Lot ${oversizedGroup.lotNumber} has too many photos`}
          action={{
            label: "Show",
            onPress: () => onShowGroup(oversizedGroup.id),
          }}
          className="desktop:flex-1"
        />
      )}
      <Button
        variant="primary"
        size="large"
        label={
          newLotCount > 0
            ? `Create ${formatCount(newLotCount, "lot")} from ${photoCountLabel}`
            : `Add ${photoCountLabel}`
        }
        disabled={photoCount === 0 || oversizedGroup !== undefined}
        onPress={submitGroups}
      />
    </ActionBar>
  );
}
