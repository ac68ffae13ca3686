import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";

import { useOpenLot } from "@/components/lots/use-open-lot";
import { EmptyState } from "@/components/ui/empty-state";

import { LotRow } from "./lot-row";

type LotListProps = {
  auctionId: string;
  lotIds: string[];
  activeLotId?: string;
};

export function LotList({
  auctionId,
  lotIds,
  activeLotId,
}: LotListProps): ReactNode {
  const listRef = useRef<FlashListRef<string>>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const openLot = useOpenLot(auctionId);

  const scrollLotIntoView = useEffectEvent((lotId: string) => {
    const index = lotIds.indexOf(lotId);
    if (index < 0 || !listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index < startIndex || index >= endIndex)
      void listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  });

  useEffect(() => {
    if (isMeasured && activeLotId) scrollLotIntoView(activeLotId);
  }, [isMeasured, activeLotId]);

  return (
    <FlashList
      ref={listRef}
      data={lotIds}
      extraData={activeLotId}
      keyExtractor={lotId => lotId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsMeasured(true)}
      renderItem={({ item: lotId }) => (
        <LotRow
          lotId={lotId}
          isActive={lotId === activeLotId}
          onPress={openLot}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No lots match"
          message="Try other words or another filter."
        />
      }
    />
  );
}
