import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { chunkItems } from "@lotwright/core/collections";
import { CROP_SHAPES } from "@lotwright/core/crop/shapes";
import { areEditsEqual, IDENTITY_EDIT } from "@lotwright/core/photo-geometry";
import {
  Button,
  IconButton,
  PRESS_FEEDBACK_CLASSES,
} from "@/components/ui/button";
import { type Action, Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { TileButton } from "@/components/ui/tile-button";
import { mergeClasses } from "@/lib/class-names";
import { useLayout } from "@/lib/theme/use-layout";

import { listFrameActions } from "./frame-actions";
import type { CropCommands } from "./use-crop-commands";

function ShapePicker({ commands }: { commands: CropCommands }): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Shape"
      className="flex-row flex-wrap gap-x-1.5"
    >
      {CROP_SHAPES.map(shape => {
        const isSelected = shape === commands.shape;
        return (
          <Pressable
            key={shape}
            role="radio"
            aria-checked={isSelected}
            onPress={() => commands.selectShape(shape)}
            className={mergeClasses(
              "min-h-11 min-w-11 grow justify-center rounded-full desktop:basis-1/4",
              PRESS_FEEDBACK_CLASSES,
            )}
          >
            <View
              className={mergeClasses(
                "items-center rounded-full p-2 tablet:px-3.5",
                isSelected ? "bg-white" : "bg-tint",
              )}
            >
              <Text
                variant="label"
                className={isSelected ? "text-black" : "text-white"}
              >
                {shape}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

type CropToolsProps = {
  commands: CropCommands;
  isCover: boolean;
  hasOtherImages: boolean;
  onCompare: (isComparing: boolean) => void;
  onSetCover: () => void;
  onDelete: () => void;
};

export function CropTools({
  commands,
  isCover,
  hasOtherImages,
  onCompare,
  onSetCover,
  onDelete,
}: CropToolsProps): ReactNode {
  const layout = useLayout();
  const { past, present, future } = commands.history;
  const isUnedited = areEditsEqual(present, IDENTITY_EDIT);
  const tiles: Action[] = [
    {
      icon: "rotate-ccw",
      label: "Left",
      onPress: () => commands.rotateImage(-90),
    },
    {
      icon: "rotate-cw",
      label: "Right",
      onPress: () => commands.rotateImage(90),
    },
    {
      icon: "wand-sparkles",
      label: layout === "phone" ? "Auto" : "Auto crop",
      onPress: commands.runAutoCrop,
    },
    {
      icon: "maximize",
      label: "Reset",
      disabled: isUnedited,
      onPress: commands.resetEdit,
    },
    { icon: "star", label: "Cover", disabled: isCover, onPress: onSetCover },
    { icon: "trash-2", label: "Delete", onPress: onDelete },
  ];

  return (
    <View className="gap-1.5 tablet:gap-3">
      <View className="gap-1.5 tablet:flex-row tablet:justify-between tablet:gap-3 desktop:flex-col">
        <View className="flex-row flex-wrap gap-1.5 desktop:gap-y-3">
          <IconButton
            icon="undo-2"
            label="Undo edit"
            disabled={past.length === 0}
            onPress={commands.undoEdit}
            className="desktop:grow"
          />
          <IconButton
            icon="redo-2"
            label="Redo edit"
            disabled={future.length === 0}
            onPress={commands.redoEdit}
            className="desktop:grow"
          />
          <IconButton
            icon="eye"
            label="Hold to compare"
            disabled={isUnedited}
            onPressIn={() => onCompare(true)}
            onPressOut={() => onCompare(false)}
            className="desktop:grow web:select-none"
          />
          <Menu
            label="Adjust frame"
            actions={listFrameActions(commands)}
            renderTrigger={triggerProps => (
              <IconButton
                icon="move"
                label="Adjust frame"
                className="desktop:grow"
                {...triggerProps}
              />
            )}
          />
          <Button
            label={
              layout === "desktop" ? "Apply to all in this lot" : "Apply to all"
            }
            aria-label="Apply to all in this lot"
            disabled={!hasOtherImages}
            onPress={commands.applyToAll}
            className="ml-auto desktop:w-full"
          />
        </View>
        <ShapePicker commands={commands} />
      </View>
      <View className="gap-1.5">
        {chunkItems(tiles, layout === "desktop" ? 3 : tiles.length).map(row => (
          <View key={row[0]?.label} className="flex-row gap-1.5">
            {row.map(tile => (
              <TileButton key={tile.label} {...tile} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
