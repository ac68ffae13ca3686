import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";
import { mergeClasses } from "@/lib/class-names";

import type { GroupRow } from "./group-rows";
import type { NumberRequest } from "./number-dialog";
import { PhotoTile } from "./photo-tile";

type PhotoRowProps = {
  draft: UploadDraft;
  row: GroupRow;
  columnCount: number;
  duplicateIds: ReadonlySet<string>;
  onRequestNumber: (request: NumberRequest) => void;
};

export function PhotoRow({
  draft,
  row,
  columnCount,
  duplicateIds,
  onRequestNumber,
}: PhotoRowProps): ReactNode {
  const groupPhotos = row.group.photos;
  return (
    <View
      className={mergeClasses(
        "flex-row border-line border-x bg-card pb-3 pl-3",
        row.isLast && "rounded-b-2xl border-b",
      )}
    >
      {row.photos.map((photo, columnIndex) => {
        const nextPhoto = groupPhotos[groupPhotos.indexOf(photo) + 1];
        const canSplit = nextPhoto && !nextPhoto.targetPhotoId && !photo.marker;
        return (
          <View
            key={photo.id}
            className="justify-center pr-5"
            // The split button's touch target overlaps the next cell.
            style={{
              width: `${100 / columnCount}%`,
              zIndex: columnCount - columnIndex,
            }}
          >
            <PhotoTile
              draft={draft}
              photo={photo}
              isDuplicate={duplicateIds.has(photo.id)}
              onRequestNumber={onRequestNumber}
            />
            {canSplit && (
              <IconButton
                variant="ghost"
                icon="scissors"
                label={`Split after ${photo.name}`}
                onPress={() =>
                  draft.adjustPhotos([nextPhoto.id], { startsGroup: true })
                }
                className="absolute -right-3"
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
