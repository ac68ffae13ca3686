import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { useRow } from "@/lib/sync/hooks";

import { LotReview } from "./_/lot-review";

export function ReviewScreen({
  route,
}: StaticScreenProps<{ auctionId: string; lotId: string }>): ReactNode {
  const lot = useRow("lot", route.params.lotId);
  return (
    <AuctionGate auctionId={route.params.auctionId}>
      {() =>
        lot ? (
          <LotReview key={lot.id} lot={lot} />
        ) : (
          <UnavailableScreen reason="notFound" />
        )
      }
    </AuctionGate>
  );
}
