import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { type Auction, isAuctionOpen } from "@lotwright/core/entities/auction";
import type { Lot } from "@lotwright/core/entities/lot";
import { getEngine } from "@/lib/session/workspace";

type Relisting = { auctionTitle: string; lotNumber: string };

export function isRelistTarget(
  auction: Auction,
  sourceAuctionId: string,
): boolean {
  return isAuctionOpen(auction) && auction.id !== sourceAuctionId;
}

async function fetchLots(auctionId: string, cursor?: string): Promise<Lot[]> {
  const { api } = getEngine().adapters.transport;
  const { items, nextCursor } = await api.lot.list({ id: auctionId, cursor });
  return nextCursor
    ? [...items, ...(await fetchLots(auctionId, nextCursor))]
    : items;
}

async function fetchRelistings(
  sourceAuctionId: string,
): Promise<Map<string, Relisting>> {
  const auctions = getEngine()
    .replica.listAllRows("auction")
    .filter(auction => isRelistTarget(auction, sourceAuctionId));
  const relistings = new Map<string, Relisting>();
  for (const { id, title } of auctions) {
    for (const { origins, lotNumber } of await fetchLots(id)) {
      for (const { relistedLotId } of origins) {
        if (relistedLotId)
          relistings.set(relistedLotId, { auctionTitle: title, lotNumber });
      }
    }
  }
  return relistings;
}

/**
 * Maps the id of each relisted lot to its copy in an open auction. It asks the server,
 * because the device holds only the auctions that were opened on it or assigned.
 */
export function useRelistings(
  sourceAuctionId: string,
): UseQueryResult<Map<string, Relisting>> {
  return useQuery({
    queryKey: ["relistings", sourceAuctionId],
    queryFn: () => fetchRelistings(sourceAuctionId),
    gcTime: 0,
    networkMode: "always",
    retry: false,
  });
}
