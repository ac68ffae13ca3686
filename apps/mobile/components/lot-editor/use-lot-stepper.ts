import { CommonActions, useNavigation } from "@react-navigation/native";
import { useShallow } from "zustand/react/shallow";

import type { Lot } from "@lotwright/core/entities/lot";
import { useReplica } from "@/lib/sync/hooks";

/** Each function is undefined at its end of the sale. */
export type LotStepper = {
  openPreviousLot?: () => void;
  openNextLot?: () => void;
};

/** Steps through the sale by setting the current route's `lotId`. */
export function useLotStepper(lot: Lot): LotStepper {
  const navigation = useNavigation();
  const openLot = (lotId: string): void =>
    navigation.dispatch(CommonActions.setParams({ lotId }));
  const [previousLotId, nextLotId] = useReplica(
    useShallow(replica => {
      const lots = replica.listRows("lot", "auctionId", lot.auctionId);
      const index = lots.findIndex(({ id }) => id === lot.id);
      return [lots[index - 1]?.id, lots[index + 1]?.id];
    }),
  );
  return {
    openPreviousLot: previousLotId ? () => openLot(previousLotId) : undefined,
    openNextLot: nextLotId ? () => openLot(nextLotId) : undefined,
  };
}
