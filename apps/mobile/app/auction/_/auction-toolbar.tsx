import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { usePermission } from "@/lib/session/hooks";
import { useLayout } from "@/lib/theme/use-layout";

import { AuctionTextButton } from "./auction-text-button";
import { BulkUploadButton } from "./bulk-upload-button";
import { DescribeAllButton } from "./describe-all-button";
import { NewLotButton } from "./new-lot-button";
import { ToolbarButton } from "./toolbar-button";
import { VoiceBatchButton } from "./voice-batch-button";

const SCREEN_BUTTONS = {
  Photos: { icon: "images", label: "Photos" },
  Scanner: { icon: "scan-barcode", label: "Scan" },
} as const;

export function CameraButton({ auctionId }: { auctionId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant="primary"
      icon="camera"
      label="Camera"
      onPress={() => navigation.navigate("Camera", { auctionId })}
      className="min-h-12 grow tablet:min-h-11 tablet:grow-0"
    />
  );
}

type ScreenButtonProps = {
  screenName: keyof typeof SCREEN_BUTTONS;
  auctionId: string;
};

function ScreenButton({ screenName, auctionId }: ScreenButtonProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ToolbarButton
      {...SCREEN_BUTTONS[screenName]}
      onPress={() => navigation.navigate(screenName, { auctionId })}
    />
  );
}

/** The ways to add and fill lots. A phone has Camera and New lot in its action bar. */
export function AuctionToolbar({
  auctionId,
}: {
  auctionId: string;
}): ReactNode {
  const isPhone = useLayout() === "phone";
  const canScan = usePermission("lot.edit");
  const hasRoomForPhotos = !isPhone || !canScan;
  return (
    <View className="flex-row gap-2 tablet:flex-wrap">
      {!isPhone && <DescribeAllButton auctionId={auctionId} />}
      {!isPhone && <CameraButton auctionId={auctionId} />}
      <BulkUploadButton auctionId={auctionId} />
      {hasRoomForPhotos && (
        <ScreenButton screenName="Photos" auctionId={auctionId} />
      )}
      <VoiceBatchButton auctionId={auctionId} />
      {canScan && <ScreenButton screenName="Scanner" auctionId={auctionId} />}
      {isPhone && <DescribeAllButton auctionId={auctionId} />}
      {!isPhone && <AuctionTextButton auctionId={auctionId} />}
      {!isPhone && <NewLotButton auctionId={auctionId} />}
    </View>
  );
}
