import { type ReactNode, useRef, useState } from "react";
import { Pressable, View } from "react-native";

import type { Photo } from "@lotwright/core/entities/photo";
import { formatCount } from "@lotwright/core/text";
import { LotTag } from "@/components/lots/lot-tag";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";

import { DraggablePhoto } from "./draggable-photo";

type SplitPart = { lotNumber: string; photoIds: string[] };

type PhotoAssignmentProps = {
  parts: SplitPart[];
  photos: readonly Photo[];
  onAssign: (photoId: string, partIndex: number) => void;
};

/** Assigns a photo to the selected part on a tap, and to any part on a drop. */
export function PhotoAssignment({
  parts,
  photos,
  onAssign,
}: PhotoAssignmentProps): ReactNode {
  const partViews = useRef<(View | null)[]>([]);
  const [requestedIndex, setRequestedIndex] = useState(1);
  const selectedIndex = Math.min(requestedIndex, parts.length - 1);

  function dropPhoto(photoId: string, x: number, y: number): void {
    for (const [partIndex, view] of partViews.current.entries()) {
      view?.measure((_x, _y, width, height, left, top) => {
        const isInside =
          x >= left && x <= left + width && y >= top && y <= top + height;
        if (isInside) onAssign(photoId, partIndex);
      });
    }
  }

  return (
    <>
      <View
        role="radiogroup"
        aria-label="Parts"
        className="flex-row flex-wrap gap-2"
      >
        {parts.map(({ lotNumber, photoIds }, partIndex) => (
          <Pressable
            key={lotNumber}
            ref={view => {
              partViews.current[partIndex] = view;
            }}
            role="radio"
            aria-label={`Lot ${lotNumber}, ${formatCount(photoIds.length, "photo")}`}
            aria-checked={partIndex === selectedIndex}
            onPress={() => setRequestedIndex(partIndex)}
            className={mergeClasses(
              "min-w-[76px] grow items-center gap-1 rounded-xl border-2 p-2.5 active:opacity-70 tablet:min-w-28 tablet:grow-0",
              partIndex === selectedIndex
                ? "border-primary bg-tint"
                : "border-line bg-card",
            )}
          >
            <LotTag lotNumber={lotNumber} />
            <Text variant="caption">
              {formatCount(photoIds.length, "photo")}
            </Text>
          </Pressable>
        ))}
      </View>
      <Text variant="caption">
        {photos.length > 0
          ? `Tap the photos for lot ${parts[selectedIndex]?.lotNumber}, or drag a photo onto any part. The rest stay with lot ${parts[0]?.lotNumber}.`
          : "This lot has no photos to deal out."}
      </Text>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, photoIndex) => {
          const partIndex = parts.findIndex(part =>
            part.photoIds.includes(photo.id),
          );
          return (
            <DraggablePhoto
              key={photo.id}
              photo={photo}
              label={`Photo ${photoIndex + 1}`}
              lotNumber={parts[partIndex]?.lotNumber ?? ""}
              onPress={() =>
                onAssign(
                  photo.id,
                  partIndex === selectedIndex ? 0 : selectedIndex,
                )
              }
              onDrop={(x, y) => dropPhoto(photo.id, x, y)}
            />
          );
        })}
      </View>
    </>
  );
}
