import type { ReactNode } from "react";
import { View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import { ScreenScrollView } from "@/components/layout/screen";
import { Text } from "@/components/ui/text";
import { usePermission, useWritePermission } from "@/lib/session/hooks";

import { ApprovalBar } from "./approval-bar";
import { FullSizeButton } from "./full-size-button";
import { LotEditorHeader } from "./lot-editor-header";
import { MainFields, MoreDetails, TextFields } from "./lot-fields";
import { LotNotices } from "./lot-notices";
import { LotToolbar } from "./lot-toolbar";
import { PhotoPreloader } from "./photo-preloader";
import { PhotoStrip } from "./photo-strip";
import { ResultFields } from "./result-fields";
import { useLotStepper } from "./use-lot-stepper";

type LotEditorProps = {
  lot: Lot;
  /** True beside the lot list, and false as a screen of its own. */
  isPane?: boolean;
  /** Called when the auction's only lot is deleted. */
  onClose?: () => void;
};

export function LotEditor({
  lot,
  isPane = false,
  onClose,
}: LotEditorProps): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const hasEditPermission = usePermission("lot.edit");
  const stepper = useLotStepper(lot);
  const { openPreviousLot, openNextLot } = stepper;

  // The key keeps one lot's drafts and requests from carrying over to the next.
  return (
    <View key={lot.id} role="region" aria-label="Lot editor" className="flex-1">
      <PhotoPreloader lotId={stepper.nextLotId} size="thumbnail" />
      <LotEditorHeader
        lot={lot}
        isPane={isPane}
        onDeleted={openNextLot ?? openPreviousLot ?? onClose}
        {...stepper}
      />
      <ScreenScrollView className="gap-3 pb-10">
        <PhotoStrip lot={lot} />
        {!isPane && <LotToolbar lot={lot} />}
        <LotNotices lot={lot} />
        {!hasEditPermission && (
          <Text variant="caption">
            You can change the photos. A cataloger writes the rest.
          </Text>
        )}
        <TextFields lot={lot} />
        <MainFields lot={lot} />
        <ResultFields lot={lot} />
        <MoreDetails lot={lot} />
      </ScreenScrollView>
      {canEdit && (
        <ApprovalBar
          lot={lot}
          openNextLot={openNextLot}
          shortcutHint="F full size"
        >
          <FullSizeButton lot={lot} />
        </ApprovalBar>
      )}
    </View>
  );
}
