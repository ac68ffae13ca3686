import type { ReactNode } from "react";
import { View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import { BackButton } from "@/components/layout/screen-header";
import { LotTag } from "@/components/lots/lot-tag";
import { Text } from "@/components/ui/text";
import { useSyncState } from "@/lib/sync/hooks";

import { LotMenu } from "./lot-menu";
import { LotStepButtons } from "./lot-step-buttons";
import { LotToolbar } from "./lot-toolbar";
import type { LotStepper } from "./use-lot-stepper";

function SaveState({ lotId }: { lotId: string }): ReactNode {
  const label = useSyncState(({ changes, isOnline }) => {
    const lotChanges = changes.filter(change => change.entityId === lotId);
    if (lotChanges.length === 0) return "Saved";
    if (lotChanges.some(change => change.refusal)) return "Not saved";
    return isOnline ? "Saving" : "On device";
  });
  // A label that does not fit wraps to a clipped second line.
  return (
    <View className="h-6 flex-1 flex-row flex-wrap items-center overflow-hidden">
      <View className="h-6 w-px" />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

type LotEditorHeaderProps = LotStepper & {
  lot: Lot;
  isPane: boolean;
  onDeleted?: () => void;
};

export function LotEditorHeader({
  lot,
  isPane,
  openPreviousLot,
  openNextLot,
  onDeleted,
}: LotEditorHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-4 pt-4 pb-3 tablet:px-6">
      {!isPane && <BackButton />}
      <View className="flex-1 flex-row items-center gap-2 overflow-hidden">
        <LotTag size="large" lotNumber={lot.lotNumber} />
        <SaveState lotId={lot.id} />
      </View>
      {isPane && <LotToolbar lot={lot} />}
      <LotStepButtons
        openPreviousLot={openPreviousLot}
        openNextLot={openNextLot}
      />
      <LotMenu lot={lot} onDeleted={onDeleted} />
    </View>
  );
}
