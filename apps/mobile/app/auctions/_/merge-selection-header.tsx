import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { MIN_MERGE_SOURCES } from "@lotwright/core/contract/auctions";
import { TabHeader } from "@/components/layout/screen-header";
import { Button, IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

type MergeSelectionHeaderProps = { selectedIds: string[]; onClose: () => void };

export function MergeSelectionHeader({
  selectedIds,
  onClose,
}: MergeSelectionHeaderProps): ReactNode {
  const navigation = useNavigation();
  const hasEnoughSources = selectedIds.length >= MIN_MERGE_SOURCES;

  function openPreview(): void {
    navigation.navigate("Merge", { auctionIds: selectedIds.join(",") });
    onClose();
  }

  return (
    <TabHeader
      title="Merge"
      subtitle={
        <Text variant="caption">
          {hasEnoughSources
            ? `${selectedIds.length} selected`
            : "Choose two or more"}
        </Text>
      }
    >
      <IconButton icon="x" label="Cancel merge" onPress={onClose} />
      <Button
        variant="primary"
        label="Continue"
        disabled={!hasEnoughSources}
        onPress={openPreview}
      />
    </TabHeader>
  );
}
