import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useLayout } from "@/lib/theme/use-layout";

import { AuctionTextButton } from "./auction-text-button";
import { BulkUploadButton } from "./bulk-upload-button";
import { DescribeAllButton } from "./describe-all-button";
import { NewLotButton } from "./new-lot-button";
import { ToolbarButton } from "./toolbar-button";
import { VoiceBatchButton } from "./voice-batch-button";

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

function PhotosButton({ auctionId }: { auctionId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ToolbarButton
      icon="images"
      label="Photos"
      onPress={() => navigation.navigate("Photos", { auctionId })}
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
  return (
    <View className="flex-row gap-2 tablet:flex-wrap">
      {!isPhone && <DescribeAllButton auctionId={auctionId} />}
      {!isPhone && <CameraButton auctionId={auctionId} />}
      <BulkUploadButton auctionId={auctionId} />
      <PhotosButton auctionId={auctionId} />
      <VoiceBatchButton auctionId={auctionId} />
      {isPhone && <DescribeAllButton auctionId={auctionId} />}
      {!isPhone && <AuctionTextButton auctionId={auctionId} />}
      {!isPhone && <NewLotButton auctionId={auctionId} />}
    </View>
  );
}
