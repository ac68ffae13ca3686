import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { endSelection, updateLotListState } from "@/lib/catalog/lot-list-store";
import { useBackButton } from "@/lib/device/use-back-button";
import { useShortcuts } from "@/lib/device/use-shortcuts";

type SelectionHeaderProps = {
  auctionId: string;
  lotIds: string[];
  selectedIds: ReadonlySet<string>;
};

export function SelectionHeader({
  auctionId,
  lotIds,
  selectedIds,
}: SelectionHeaderProps): ReactNode {
  const selectedCount = lotIds.filter(id => selectedIds.has(id)).length;
  const isPartial = selectedCount > 0 && selectedCount < lotIds.length;

  function setAllSelected(isSelected: boolean): void {
    updateLotListState(auctionId, {
      selectedIds: new Set(isSelected ? lotIds : []),
    });
  }

  useShortcuts({ Escape: () => endSelection(auctionId) });
  useBackButton(() => endSelection(auctionId));

  return (
    <View className="flex-row items-center border-line border-b px-px">
      <Checkbox
        label="Select all"
        value={isPartial ? "mixed" : selectedCount > 0}
        onChange={setAllSelected}
      />
      <Text
        role="status"
        variant="label"
        className="flex-1 tabular-nums"
      >{`${selectedCount} of ${lotIds.length} selected`}</Text>
      <Button
        variant="ghost"
        label="Done"
        onPress={() => endSelection(auctionId)}
      />
    </View>
  );
}
