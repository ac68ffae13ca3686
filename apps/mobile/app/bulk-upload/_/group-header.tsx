import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_PHOTOS_PER_LOT } from "@lotwright/core/entities/photo";
import { LotTag } from "@/components/lots/lot-tag";
import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";
import { findLotByNumber } from "@/lib/catalog/lot-actions";

import { formatGroupCaption } from "./group-caption";
import type { GroupRow } from "./group-rows";
import type { NumberRequest } from "./number-dialog";

type GroupHeaderProps = {
  draft: UploadDraft;
  row: GroupRow;
  onRequestNumber: (request: NumberRequest) => void;
};

export function GroupHeader({
  draft,
  row,
  onRequestNumber,
}: GroupHeaderProps): ReactNode {
  const { group, previousGroup } = row;
  const { lotNumber } = group;
  const lotTitle = findLotByNumber(draft.auctionId, lotNumber)?.title;

  return (
    <>
      {previousGroup && (
        <Button
          variant="ghost"
          icon="link"
          label="Join"
          aria-label={`Join lot ${lotNumber} to lot ${previousGroup.lotNumber}`}
          onPress={() =>
            draft.adjustPhotos(group.boundaryIds, {
              startsGroup: false,
              lotNumber: undefined,
            })
          }
          className="self-center"
        />
      )}
      <View className="items-start rounded-t-2xl border-line border-x border-t bg-card px-3">
        <View className="w-full flex-row items-center gap-2">
          <LotTag lotNumber={lotNumber} />
          <Text variant="caption" className="flex-1">
            {formatGroupCaption(group, previousGroup)}
          </Text>
          <Menu
            label={`Lot ${lotNumber}`}
            actions={[
              {
                icon: "hash",
                label: "Renumber…",
                onPress: () =>
                  onRequestNumber({ purpose: "renumber", photoId: group.id }),
              },
              {
                icon: "trash-2",
                label: "Remove these photos",
                isDestructive: true,
                onPress: () =>
                  draft.adjustPhotos(
                    group.photos.map(photo => photo.id),
                    { isRemoved: true },
                  ),
              },
            ]}
            renderTrigger={props => (
              <IconButton
                variant="ghost"
                icon="ellipsis"
                label={`Lot ${lotNumber} options`}
                className="-mr-2"
                {...props}
              />
            )}
          />
        </View>
        {group.isAddition && (
          <Badge
            tone="info"
            label={
              lotTitle
                ? `Adds to lot ${lotNumber}: ${lotTitle}`
                : `Adds to lot ${lotNumber}`
            }
            className="mb-2 max-w-full"
          />
        )}
        {group.excessCount > 0 && (
          <Badge
            tone="danger"
            label={`${group.excessCount} over the limit of ${MAX_PHOTOS_PER_LOT}: split or remove`}
            className="mb-2 max-w-full"
          />
        )}
      </View>
    </>
  );
}
