import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { getScopeStatus, useReplica } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";

/** Returns the lot to show beside the list on a desktop: the URL's, or else the first. */
export function usePaneLotId(
  auctionId: string,
  requestedLotId: string | undefined,
): string | undefined {
  const navigation = useNavigation();
  const isDesktop = useLayout() === "desktop";
  const paneLotId = useReplica(replica => {
    const isMerged = replica.findRow("auction", auctionId)?.status === "merged";
    if (!isDesktop || isMerged) return undefined;
    // Before the first pull, the replica holds only the lots that events delivered.
    if (getScopeStatus(replica, auctionId) !== "ready") return undefined;
    return (
      replica.findLiveRow("lot", requestedLotId) ??
      replica.listRows("lot", "auctionId", auctionId)[0]
    )?.id;
  });

  // Pinning the lot keeps the editor on it when the order of the lots changes.
  useEffect(() => {
    if (paneLotId && !requestedLotId)
      navigation.dispatch(CommonActions.setParams({ lotId: paneLotId }));
  }, [navigation, paneLotId, requestedLotId]);

  return paneLotId;
}
