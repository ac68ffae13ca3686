import { type ReactNode, useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { PhotoImage } from "@/components/photos/photo-image";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import type { EditableImage } from "@/lib/photos/editable-image";

const TILE_EDGE = 60;

/** A named list of images, such as a lot's photos. */
export type ImageGroup = { label: string; images: readonly EditableImage[] };

export type FilmstripProps = {
  group: ImageGroup;
  previousGroup?: ImageGroup;
  nextGroup?: ImageGroup;
  /** The open image, which is one of `group.images`. */
  image: EditableImage;
  onSelect: (imageId: string) => void;
};

type GroupButtonProps = Pick<FilmstripProps, "onSelect"> & {
  group?: ImageGroup;
  icon: IconName;
};

function GroupButton({ group, icon, onSelect }: GroupButtonProps): ReactNode {
  const firstImage = group?.images[0];
  if (!firstImage) return <View className="w-14" />;
  return (
    <Pressable
      role="button"
      aria-label={`Go to ${group.label}`}
      onPress={() => onSelect(firstImage.id)}
      className="min-h-14 w-14 items-center justify-center rounded-xl hover:bg-tint active:bg-tint"
    >
      <Icon name={icon} />
      <Text numberOfLines={1} className="font-semibold text-muted text-xs">
        {group.label}
      </Text>
    </Pressable>
  );
}

export function Filmstrip({
  group,
  previousGroup,
  nextGroup,
  image,
  onSelect,
}: FilmstripProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const activeIndex = group.images.findIndex(({ id }) => id === image.id);

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, (activeIndex + 0.5) * TILE_EDGE - visibleWidth / 2),
    });
  }, [activeIndex, visibleWidth]);

  return (
    <View className="flex-row items-center gap-1 p-2 tablet:p-4">
      <GroupButton
        group={previousGroup}
        icon="chevron-left"
        onSelect={onSelect}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
        className="flex-1"
        contentContainerClassName="grow justify-center"
      >
        {group.images.map((tileImage, index) => (
          <Pressable
            key={tileImage.id}
            role="button"
            aria-label={`Edit photo ${index + 1}`}
            onPress={() => onSelect(tileImage.id)}
            className={mergeClasses(
              "rounded-2xl border-2 p-0.5 active:opacity-70 web:-outline-offset-2",
              index === activeIndex ? "border-primary" : "border-transparent",
            )}
            style={{ width: TILE_EDGE, height: TILE_EDGE }}
          >
            <PhotoImage
              photo={index === activeIndex ? image : tileImage}
              isDraft={index === activeIndex}
              className="flex-1"
            />
          </Pressable>
        ))}
      </ScrollView>
      <GroupButton group={nextGroup} icon="chevron-right" onSelect={onSelect} />
    </View>
  );
}
