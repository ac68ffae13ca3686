import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { Lot } from "@lotwright/core/entities/lot";
import { Screen, ScreenScrollView } from "@/components/layout/screen";
import { ApprovalBar } from "@/components/lot-editor/approval-bar";
import { TextFields } from "@/components/lot-editor/lot-fields";
import { LotNotices } from "@/components/lot-editor/lot-notices";
import { LotStepButtons } from "@/components/lot-editor/lot-step-buttons";
import { PhotoPreloader } from "@/components/lot-editor/photo-preloader";
import { useLotStepper } from "@/components/lot-editor/use-lot-stepper";
import { LotTag } from "@/components/lots/lot-tag";
import { useOpenLot } from "@/components/lots/use-open-lot";
import { IconButton } from "@/components/ui/button";
import { useShortcuts } from "@/lib/device/use-shortcuts";
import { useWritePermission } from "@/lib/session/hooks";
import { useLayout } from "@/lib/theme/use-layout";

import { PhotoViewer } from "./photo-viewer";

export function LotReview({ lot }: { lot: Lot }): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const isPhone = useLayout() === "phone";
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const stepper = useLotStepper(lot);
  const openLot = useOpenLot(lot.auctionId);
  const closeReview = (): void => openLot(lot.id);
  useShortcuts({ Escape: closeReview, f: closeReview });

  return (
    <Screen>
      <PhotoPreloader lotId={lot.id} size="screen" />
      <PhotoPreloader lotId={stepper.nextLotId} size="screen" />
      <View className="flex-row items-center gap-2 px-4 py-3 tablet:px-6">
        <IconButton icon="x" label="Close full size" onPress={closeReview} />
        <View className="flex-1 items-start">
          <LotTag size="large" lotNumber={lot.lotNumber} />
        </View>
        <LotStepButtons {...stepper} />
      </View>
      <View className="flex-1 desktop:flex-row">
        {!(isPhone && isKeyboardVisible) && <PhotoViewer lotId={lot.id} />}
        <View className="flex-1 desktop:max-w-md">
          <ScreenScrollView className="gap-3 pt-3 pb-6">
            <LotNotices lot={lot} />
            <TextFields lot={lot} />
          </ScreenScrollView>
        </View>
      </View>
      {canEdit && (
        <ApprovalBar
          lot={lot}
          openNextLot={stepper.openNextLot}
          shortcutHint="← → photos · Z zoom · R regenerate"
        />
      )}
    </Screen>
  );
}
