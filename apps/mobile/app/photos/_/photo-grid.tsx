import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import type { Photo } from "@lotwright/core/entities/photo";
import { LotTag } from "@/components/lots/lot-tag";
import { PhotoImage } from "@/components/photos/photo-image";
import { Checkbox } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { VirtualList } from "@/components/ui/virtual-list";
import type { PhotoGroup } from "@/lib/catalog/use-photo-groups";
import { useRows } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";

const LOT_COLUMN_COUNTS = { phone: 1, tablet: 2, desktop: 3 };

type SelectionProps = {
  canEdit: boolean;
  selectedIds: ReadonlySet<string>;
  onToggle: (photos: readonly Photo[]) => void;
  onPress: (photo: Photo) => void;
};

const LotPhotos = memo(function LotPhotos({
  lot,
  canEdit,
  selectedIds,
  onToggle,
  onPress,
}: SelectionProps & { lot: Lot }): ReactNode {
  const photos = useRows("photo", "lotId", lot.id);
  return (
    <View className="px-3 pb-3">
      <View className="-ml-2 min-h-11 flex-row items-center pr-1">
        {canEdit && (
          <Checkbox
            label={`Select lot ${lot.lotNumber}`}
            value={photos.every(photo => selectedIds.has(photo.id))}
            onChange={() => onToggle(photos)}
          />
        )}
        <LotTag lotNumber={lot.lotNumber} />
        <Text variant="strong" numberOfLines={1} className="ml-2 flex-1">
          {lot.title || "Untitled lot"}
        </Text>
      </View>
      <View className="flex-row flex-wrap">
        {photos.map((photo, index) => {
          const name = `photo ${index + 1} of lot ${lot.lotNumber}`;
          const isSelected = selectedIds.has(photo.id);
          return (
            <View key={photo.id} className="w-1/3 p-1">
              <Pressable
                role="button"
                aria-label={`Open ${name}`}
                disabled={!canEdit}
                onPress={() => onPress(photo)}
                onLongPress={() => onToggle([photo])}
                className="rounded-xl hover:opacity-90 active:opacity-70"
              >
                <PhotoImage
                  photo={photo}
                  contentFit="contain"
                  className="aspect-square w-full"
                >
                  {isSelected && (
                    <View className="absolute inset-0 rounded-xl border-[3px] border-primary" />
                  )}
                </PhotoImage>
              </Pressable>
              {canEdit && (
                <View className="absolute top-1 right-1">
                  <View className="absolute inset-[11px] rounded-md bg-card/80" />
                  <Checkbox
                    label={`Select ${name}`}
                    value={isSelected}
                    onChange={() => onToggle([photo])}
                  />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
});

export function PhotoGrid({
  groups,
  ...selectionProps
}: SelectionProps & { groups: PhotoGroup[] }): ReactNode {
  const columnCount = LOT_COLUMN_COUNTS[useLayout()];
  return (
    <View className="flex-1 tablet:px-2">
      <VirtualList
        data={groups}
        numColumns={columnCount}
        keyExtractor={group => group.lot.id}
        contentContainerStyle={{ paddingBottom: 40 }}
        renderItem={({ item: group }) => (
          <LotPhotos lot={group.lot} {...selectionProps} />
        )}
      />
    </View>
  );
}
