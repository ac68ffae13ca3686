import { CommonActions, useNavigation } from "@react-navigation/native";
import { useShallow } from "zustand/react/shallow";

import { compareLots, type Lot } from "@lotwright/core/entities/lot";
import { filterLots } from "@/lib/catalog/lot-filters";
import { useLotListState } from "@/lib/catalog/lot-list-store";
import { useReplica } from "@/lib/sync/hooks";

/** Each function is undefined at its end of the list. */
export type LotStepper = {
  nextLotId?: string;
  openPreviousLot?: () => void;
  openNextLot?: () => void;
};

/** Steps through the filtered lot list by setting the current route's `lotId`. */
export function useLotStepper(lot: Lot): LotStepper {
  const navigation = useNavigation();
  const openLot = (lotId: string): void =>
    navigation.dispatch(CommonActions.setParams({ lotId }));
  const { filterName, query } = useLotListState(lot.auctionId);
  const [previousLotId, nextLotId] = useReplica(
    useShallow(replica => {
      const lots = filterLots(replica, lot.auctionId, filterName, query);
      const index = lots.findIndex(other => other.id === lot.id);
      if (index >= 0) return [lots[index - 1]?.id, lots[index + 1]?.id];
      // `lot` has left the filter, so its neighbors are found by order.
      return [
        lots.filter(other => compareLots(other, lot) < 0).at(-1)?.id,
        lots.find(other => compareLots(other, lot) > 0)?.id,
      ];
    }),
  );
  return {
    nextLotId,
    openPreviousLot: previousLotId ? () => openLot(previousLotId) : undefined,
    openNextLot: nextLotId ? () => openLot(nextLotId) : undefined,
  };
}
