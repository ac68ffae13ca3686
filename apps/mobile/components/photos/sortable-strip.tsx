import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { useSharedValue } from "react-native-reanimated";

import { Badge, type BadgeProps } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { type Action, Menu } from "@/components/ui/menu";
import type { EditableImage } from "@/lib/photos/editable-image";
import { useLayout } from "@/lib/theme/use-layout";

import { PhotoImage } from "./photo-image";
import { SortableItem } from "./sortable-item";
import type { DragState } from "./strip-drag";
import { useDragAutoScroll } from "./use-drag-auto-scroll";

const TILE_GAP = 8;
/** On a 360-point phone, three tiles and the Add tile fill the width. */
const TILE_EDGES = { phone: 84, tablet: 144, desktop: 144 };

function TileMenu({
  label,
  actions,
}: {
  label: string;
  actions: (Action | false)[];
}): ReactNode {
  return (
    <Menu
      label={label}
      actions={actions}
      renderTrigger={triggerProps => (
        <Pressable
          role="button"
          aria-label={`Actions for ${label.toLowerCase()}`}
          className="absolute top-0 right-0 size-11 items-end rounded-xl p-1 active:opacity-70 web:-outline-offset-2"
          {...triggerProps}
        >
          <View className="size-6 items-center justify-center rounded-full bg-black/70">
            <Icon name="ellipsis" size={16} className="text-white" />
          </View>
        </Pressable>
      )}
    />
  );
}

type SortableStripProps<Image> = {
  images: readonly Image[];
  isReadOnly?: boolean;
  getBadge?: (image: Image) => BadgeProps | null;
  getExtraActions?: (image: Image) => Action[];
  onOpen: (imageId: string) => void;
  onReorder: (imageId: string, targetIndex: number) => void;
  onDelete: (imageId: string) => void;
  /** Shown after the last image. */
  children?: ReactNode;
};

/** A row of images that reorders by drag and by menu. The first is the cover. */
export function SortableStrip<Image extends EditableImage>({
  images,
  isReadOnly = false,
  getBadge,
  getExtraActions,
  onOpen,
  onReorder,
  onDelete,
  children,
}: SortableStripProps<Image>): ReactNode {
  const tileEdge = TILE_EDGES[useLayout()];
  const drag = useSharedValue<DragState | null>(null);
  const stride = tileEdge + TILE_GAP;
  const autoScrollProps = useDragAutoScroll(drag, stride);

  function listActions(image: Image, index: number): (Action | false)[] {
    const { id } = image;
    return [
      { icon: "crop", label: "Crop and rotate", onPress: () => onOpen(id) },
      index > 0 && {
        icon: "star",
        label: "Set as cover",
        onPress: () => onReorder(id, 0),
      },
      index > 0 && {
        icon: "arrow-left",
        label: "Move earlier",
        onPress: () => onReorder(id, index - 1),
      },
      index < images.length - 1 && {
        icon: "arrow-right",
        label: "Move later",
        onPress: () => onReorder(id, index + 1),
      },
      ...(getExtraActions?.(image) ?? []),
      {
        icon: "trash-2",
        label: "Delete photo",
        isDestructive: true,
        onPress: () => onDelete(id),
      },
    ];
  }

  function renderTile(
    image: Image,
    index: number,
    wasDragged: () => boolean,
  ): ReactNode {
    const label = `Photo ${index + 1}`;
    const badge = getBadge?.(image);
    return (
      <>
        <Pressable
          role="button"
          aria-label={label}
          disabled={isReadOnly}
          onPress={() => {
            if (!wasDragged()) onOpen(image.id);
          }}
          className="rounded-xl active:opacity-70 web:-outline-offset-2"
          style={{ width: tileEdge, height: tileEdge }}
        >
          <PhotoImage photo={image} className="flex-1">
            <View className="absolute bottom-1.5 left-1.5 items-start gap-1">
              {badge && <Badge {...badge} />}
              {index === 0 && <Badge tone="overlay" label="Cover" />}
            </View>
          </PhotoImage>
          {/* A stable pointer target. Browsers drop the pointer capture of an element
              that unmounts, as the badge and image do when the upload finishes. */}
          <View className="absolute inset-0" />
        </Pressable>
        {!isReadOnly && (
          <TileMenu label={label} actions={listActions(image, index)} />
        )}
      </>
    );
  }

  return (
    <Animated.ScrollView
      horizontal
      {...autoScrollProps}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1, gap: TILE_GAP }}
    >
      {images.map((image, index) => (
        <SortableItem
          key={image.id}
          index={index}
          itemCount={images.length}
          stride={stride}
          drag={drag}
          isEnabled={!isReadOnly && images.length > 1}
          onDrop={targetIndex => {
            onReorder(image.id, targetIndex);
            drag.set(null);
          }}
        >
          {wasDragged => renderTile(image, index, wasDragged)}
        </SortableItem>
      ))}
      {children}
    </Animated.ScrollView>
  );
}
