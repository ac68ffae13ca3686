import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";

import { useOpenLot } from "@/components/lots/use-open-lot";
import { EmptyState } from "@/components/ui/empty-state";
import { VirtualList, type VirtualListRef } from "@/components/ui/virtual-list";
import {
  toggleLotSelection,
  updateLotListState,
} from "@/lib/catalog/lot-list-store";
import { useWritePermission } from "@/lib/session/hooks";

import { LotRow } from "./lot-row";

type LotListProps = {
  auctionId: string;
  lotIds: string[];
  activeLotId?: string;
  selectedIds: ReadonlySet<string> | null;
};

export function LotList({
  auctionId,
  lotIds,
  activeLotId,
  selectedIds,
}: LotListProps): ReactNode {
  const listRef = useRef<VirtualListRef<string>>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const openLot = useOpenLot(auctionId);
  const canSelect = useWritePermission("lot.edit", auctionId);
  const selectLot = useCallback(
    (lotId: string, isRange: boolean) =>
      toggleLotSelection(auctionId, lotIds, lotId, isRange),
    [auctionId, lotIds],
  );

  useEffect(() => {
    if (activeLotId && !selectedIds)
      updateLotListState(auctionId, { anchorId: activeLotId });
  }, [auctionId, activeLotId, selectedIds]);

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
    <VirtualList
      ref={listRef}
      data={lotIds}
      extraData={[activeLotId, selectedIds]}
      keyExtractor={lotId => lotId}
      onLoad={() => setIsMeasured(true)}
      renderItem={({ item: lotId }) => (
        <LotRow
          lotId={lotId}
          isActive={lotId === activeLotId}
          isSelected={selectedIds?.has(lotId)}
          onOpen={openLot}
          onSelect={canSelect ? selectLot : undefined}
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
