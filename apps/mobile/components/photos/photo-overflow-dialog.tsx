import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import type { Lot } from "@lotwright/core/entities/lot";
import { formatPhotoLimitMessage } from "@lotwright/core/entities/photo";
import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { createLot, getNextLotNumber } from "@/lib/catalog/lot-actions";
import {
  listOverflowChanges,
  moveOverflowToLot,
  replacePhotoWithOverflow,
} from "@/lib/catalog/refusal-actions";
import { useRows, useSyncState } from "@/lib/sync/hooks";

import { PhotoImage } from "./photo-image";

type PhotoOverflowDialogProps = {
  lot: Lot;
  onClose: () => void;
  onLotCreated?: (lotId: string) => void;
};

/** Resolves the photos that did not fit in `lot`. Renders nothing if there are none. */
export function PhotoOverflowDialog({
  lot,
  onClose,
  onLotCreated,
}: PhotoOverflowDialogProps): ReactNode {
  const photos = useRows("photo", "lotId", lot.id);
  const overflowChanges = useSyncState(
    useShallow(state => listOverflowChanges(state.changes, lot.id)),
  );
  const [firstOverflowChange] = overflowChanges;
  if (!firstOverflowChange) return null;

  async function moveToNextLot(): Promise<void> {
    onClose();
    const lotId = await createLot(lot.auctionId, {
      lotNumber: getNextLotNumber(lot.auctionId),
      isProvisional: true,
    });
    await moveOverflowToLot(overflowChanges, lotId);
    onLotCreated?.(lotId);
  }

  return (
    <Dialog
      title={formatPhotoLimitMessage(lot.lotNumber)}
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          size="large"
          label="Put in the next lot"
          onPress={moveToNextLot}
        />
      }
    >
      <Text className="text-muted">
        {formatCount(
          overflowChanges.length,
          "more photo is",
          "more photos are",
        )}{" "}
        safe on this device. Start the next lot, or choose a photo to replace.
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Replace photo ${index + 1}`}
            onPress={() => replacePhotoWithOverflow(photo, firstOverflowChange)}
            className="rounded-xl active:opacity-70"
          >
            <PhotoImage photo={photo} className="size-16" />
          </Pressable>
        ))}
      </View>
    </Dialog>
  );
}
