import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useLayout } from "@/lib/theme/use-layout";

/** Opens a lot's editor: beside the list on a desktop, and as a screen elsewhere. */
export function useOpenLot(auctionId: string): (lotId: string) => void {
  const navigation = useNavigation();
  const screenName = useLayout() === "desktop" ? "Auction" : "Lot";
  return useCallback(
    lotId =>
      navigation.navigate(screenName, { auctionId, lotId }, { pop: true }),
    [navigation, screenName, auctionId],
  );
}
