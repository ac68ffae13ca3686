import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import {
  formatUseCount,
  type SavedLot,
} from "@lotwright/core/entities/library";
import { getFolderPath } from "@lotwright/core/library/folders";
import { formatFolderPath } from "@lotwright/core/library/tree";
import { ScreenScrollView } from "@/components/layout/screen";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAllRows } from "@/lib/sync/hooks";

import { SavedLotFields } from "./saved-lot-fields";
import { SavedPhotoStrip } from "./saved-photo-strip";

function MetadataItem({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={15} className="text-muted" />
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function SavedLotEditor({
  savedLot,
}: {
  savedLot: SavedLot;
}): ReactNode {
  const folderPath = getFolderPath(useAllRows("folder"), savedLot.folderId);

  // The key keeps one saved lot's drafts from carrying over to the next.
  return (
    <ScreenScrollView key={savedLot.id} className="gap-3 pb-10">
      <SavedPhotoStrip savedLotId={savedLot.id} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <MetadataItem icon="folder" text={formatFolderPath(folderPath)} />
        <MetadataItem icon="gavel" text={formatUseCount(savedLot)} />
        <MetadataItem
          icon="bookmark"
          text={`Saved by ${savedLot.createdBy} on ${format(savedLot.createdAt, "MMM d, yyyy")}`}
        />
      </View>
      <SavedLotFields savedLot={savedLot} />
    </ScreenScrollView>
  );
}
