import type { ReactNode } from "react";
import { View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { formatCount } from "@lotwright/core/text";
import { LotTag } from "@/components/lots/lot-tag";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

type SourceListProps = {
  sources: Auction[];
  onReorder: (auctionIds: string[]) => void;
};

export function countLots(auctions: Auction[]): number {
  return auctions.reduce((sum, auction) => sum + auction.lotCount, 0);
}

/** The source auctions in order, each with the numbers that its lots will get. */
export function SourceList({ sources, onReorder }: SourceListProps): ReactNode {
  function moveSource(sourceId: string, targetIndex: number): void {
    const auctionIds = sources
      .map(({ id }) => id)
      .filter(id => id !== sourceId);
    auctionIds.splice(targetIndex, 0, sourceId);
    onReorder(auctionIds);
  }

  return sources.map(({ id, title, lotCount }, index) => {
    const precedingCount = countLots(sources.slice(0, index));
    return (
      <Card key={id} className="flex-row items-center gap-2 p-3.5">
        <View className="flex-1 gap-1.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            {lotCount > 0 && <LotTag lotNumber={String(precedingCount + 1)} />}
            {lotCount > 1 && (
              <>
                <Text variant="caption">to</Text>
                <LotTag lotNumber={String(precedingCount + lotCount)} />
              </>
            )}
            <Text variant="caption">{formatCount(lotCount, "lot")}</Text>
          </View>
        </View>
        <IconButton
          icon="arrow-up"
          label={`Move ${title} earlier`}
          disabled={index === 0}
          onPress={() => moveSource(id, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${title} later`}
          disabled={index === sources.length - 1}
          onPress={() => moveSource(id, index + 1)}
        />
      </Card>
    );
  });
}
