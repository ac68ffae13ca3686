import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import type { Relisting } from "@lotwright/core/contract/imports";
import { getEngine } from "@/lib/session/workspace";

/**
 * Maps the id of each relisted lot to its copy. It asks the server, because the
 * device holds only the auctions that were opened on it or assigned.
 */
export function useRelistings(
  auctionId: string,
): UseQueryResult<Map<string, Relisting>> {
  return useQuery({
    queryKey: ["relistings", auctionId],
    async queryFn() {
      const { api } = getEngine().adapters.transport;
      const { items } = await api.importJob.listRelistings({ id: auctionId });
      return new Map(items.map(relisting => [relisting.lotId, relisting]));
    },
    gcTime: 0,
    networkMode: "always",
    retry: false,
  });
}
