import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import type { Lot } from "@lotwright/core/entities/lot";
import { MAX_PHOTOS_PER_LOT, type Photo } from "@lotwright/core/entities/photo";
import { formatCount } from "@lotwright/core/text";
import { LotTag } from "@/components/lots/lot-tag";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { SearchField } from "@/components/ui/text-field";
import { filterLots } from "@/lib/catalog/lot-filters";
import { movePhotosToLot } from "@/lib/catalog/photo-actions";
import { mergeClasses } from "@/lib/class-names";
import { useReplica, useRows } from "@/lib/sync/hooks";

import { PhotoImage } from "./photo-image";

const MAX_LISTED_LOTS = 30;

type LotOptionProps = {
  lot: Lot;
  photos: readonly Photo[];
  onMoved: () => void;
};

function LotOption({ lot, photos, onMoved }: LotOptionProps): ReactNode {
  const lotPhotos = useRows("photo", "lotId", lot.id);
  const incomingPhotos = photos.filter(photo => photo.lotId !== lot.id);
  const exceedsLimit =
    lotPhotos.length + incomingPhotos.length > MAX_PHOTOS_PER_LOT;

  return (
    <Pressable
      role="button"
      aria-label={`Move to lot ${lot.lotNumber}`}
      disabled={exceedsLimit}
      onPress={() => {
        movePhotosToLot(incomingPhotos, lot);
        onMoved();
      }}
      className={mergeClasses(
        "flex-row items-center gap-3 rounded-xl p-2 hover:bg-tint active:bg-tint",
        exceedsLimit && "opacity-60",
      )}
    >
      <PhotoImage photo={lotPhotos[0]} className="size-12" />
      <LotTag lotNumber={lot.lotNumber} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {lot.title || "Untitled lot"}
        </Text>
        <Text variant="caption">
          {formatCount(lotPhotos.length, "photo")}
          {exceedsLimit && ` · a lot holds up to ${MAX_PHOTOS_PER_LOT}`}
        </Text>
      </View>
    </Pressable>
  );
}

type MovePhotosDialogProps = {
  auctionId: string;
  photos: readonly Photo[];
  onMoved?: () => void;
  onClose: () => void;
};

export function MovePhotosDialog({
  auctionId,
  photos,
  onMoved,
  onClose,
}: MovePhotosDialogProps): ReactNode {
  const [query, setQuery] = useState("");
  const matchingLots = useReplica(
    useShallow(replica => filterLots(replica, auctionId, "all", query)),
  );
  const isExactMatch = (lot: Lot): boolean =>
    lot.lotNumber === query.trim().toUpperCase();
  const lots = matchingLots
    .filter(lot => photos.some(photo => photo.lotId !== lot.id))
    .sort(
      (left, right) => Number(isExactMatch(right)) - Number(isExactMatch(left)),
    );

  function finishMove(): void {
    onClose();
    onMoved?.();
  }

  return (
    <Dialog
      title={`Move ${formatCount(photos.length, "photo")} to…`}
      onClose={onClose}
    >
      <SearchField
        label="Lot number or title"
        value={query}
        onChange={setQuery}
      />
      <View className="-mx-2">
        {lots.slice(0, MAX_LISTED_LOTS).map(lot => (
          <LotOption
            key={lot.id}
            lot={lot}
            photos={photos}
            onMoved={finishMove}
          />
        ))}
      </View>
      {lots.length === 0 && (
        <Text className="text-center text-muted">
          {query
            ? "No other lot matches."
            : "Add another lot to this auction first."}
        </Text>
      )}
      {lots.length > MAX_LISTED_LOTS && (
        <Text variant="caption" className="text-center">
          Search to find{" "}
          {formatCount(lots.length - MAX_LISTED_LOTS, "more lot")}.
        </Text>
      )}
    </Dialog>
  );
}
