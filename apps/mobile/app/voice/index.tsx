import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";

import { BatchView } from "./_/batch-view";

export function VoiceScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId} permission="lot.edit">
      {auction => <BatchView auctionId={auction.id} />}
    </AuctionGate>
  );
}
