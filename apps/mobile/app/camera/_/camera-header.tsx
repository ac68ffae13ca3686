import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { MAX_PHOTOS_PER_LOT } from "@lotwright/core/entities/photo";
import { formatCount } from "@lotwright/core/text";
import { LotNumberDialog } from "@/components/lots/lot-number-dialog";
import { LotTag } from "@/components/lots/lot-tag";
import { IconButton } from "@/components/ui/button";
import { Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { filterLots } from "@/lib/catalog/lot-filters";
import { useReplica } from "@/lib/sync/hooks";

import type { CaptureSession } from "./capture-session";
import type { CaptureTargetView } from "./use-capture-target";

type CameraHeaderProps = {
  session: CaptureSession;
  target: CaptureTargetView;
  onPickPhotos: () => void;
};

export function CameraHeader({
  session,
  target,
  onPickPhotos,
}: CameraHeaderProps): ReactNode {
  const navigation = useNavigation();
  const [isNumberDialogOpen, setIsNumberDialogOpen] = useState(false);
  const emptyLotCount = useReplica(
    replica => filterLots(replica, session.auctionId, "noPhotos").length,
  );

  return (
    <View className="flex-row items-center gap-2 p-4">
      <IconButton
        icon="x"
        label="Close camera"
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 items-center gap-1">
        <View aria-live="polite" className="flex-row items-center gap-2">
          <LotTag size="large" lotNumber={target.lotNumber} />
          <Text className="text-sm tabular-nums">{`${target.photos.length} of ${MAX_PHOTOS_PER_LOT}`}</Text>
        </View>
        {target.lot?.title ? (
          <Text variant="label" numberOfLines={1} className="max-w-full">
            {target.lot.title}
          </Text>
        ) : null}
      </View>
      <Menu
        label="Camera options"
        actions={[
          {
            icon: "hash",
            label: "Start at lot…",
            onPress: () => setIsNumberDialogOpen(true),
          },
          emptyLotCount > 0 && {
            icon: "list-checks",
            label: `Shoot ${formatCount(emptyLotCount, "lot")} with no photos`,
            onPress: () => session.startFillingExistingLots(),
          },
          { icon: "images", label: "Choose photos", onPress: onPickPhotos },
        ]}
      />
      {isNumberDialogOpen && (
        <LotNumberDialog
          auctionId={session.auctionId}
          title="Start at lot"
          submitLabel="Start here"
          hint="This device counts up from here, so each photographer can take a range."
          onSelectNumber={choice => session.startAtNumber(choice)}
          onSelectLot={lot => session.startAtLot(lot.id)}
          onClose={() => setIsNumberDialogOpen(false)}
        />
      )}
    </View>
  );
}
