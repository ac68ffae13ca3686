import type { ReactNode } from "react";
import { View } from "react-native";

import {
  getSavedLotTitle,
  type SavedLot,
} from "@lotwright/core/entities/library";
import { LotTag } from "@/components/lots/lot-tag";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { getNextLotNumber } from "@/lib/catalog/lot-actions";
import { useReplica } from "@/lib/sync/hooks";

import { SavedLotCover } from "./saved-lot-cover";

const MAX_PREVIEW_ROWS = 5;

function formatNumberRange(start: number, count: number): string {
  return count === 1 ? String(start) : `${start}–${start + count - 1}`;
}

type CopyPreviewProps = {
  auctionId: string;
  savedLots: readonly SavedLot[];
  copyCount: number;
};

/** Shows the lot numbers that the copies will get. */
export function CopyPreview({
  auctionId,
  savedLots,
  copyCount,
}: CopyPreviewProps): ReactNode {
  const firstNumber = useReplica(() => Number(getNextLotNumber(auctionId)));
  const hiddenCount = savedLots.length - MAX_PREVIEW_ROWS;

  return (
    <Card className="gap-2 p-2.5">
      {savedLots.slice(0, MAX_PREVIEW_ROWS).map((savedLot, index) => (
        <View key={savedLot.id} className="flex-row items-center gap-3">
          <SavedLotCover savedLotId={savedLot.id} className="size-11" />
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {getSavedLotTitle(savedLot)}
          </Text>
          <LotTag
            lotNumber={formatNumberRange(
              firstNumber + index * copyCount,
              copyCount,
            )}
          />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption">{`And ${hiddenCount} more, up to lot ${firstNumber + savedLots.length * copyCount - 1}`}</Text>
      )}
    </Card>
  );
}
