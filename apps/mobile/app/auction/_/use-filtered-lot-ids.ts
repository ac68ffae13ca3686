import { useRef } from "react";

import { filterLots, type LotFilterName } from "@/lib/catalog/lot-filters";
import { useReplica } from "@/lib/sync/hooks";

/** The array keeps its identity while the ids do, so an edit re-renders its row and not the list. */
export function useFilteredLotIds(
  auctionId: string,
  filterName: LotFilterName,
  query: string,
): string[] {
  // useShallow would build two Maps of all ids for each comparison.
  const lotIdsRef = useRef<string[]>([]);
  return useReplica(replica => {
    const lots = filterLots(replica, auctionId, filterName, query);
    const previousIds = lotIdsRef.current;
    const isUnchanged =
      lots.length === previousIds.length &&
      lots.every((lot, index) => lot.id === previousIds[index]);
    if (!isUnchanged) lotIdsRef.current = lots.map(lot => lot.id);
    return lotIdsRef.current;
  });
}
