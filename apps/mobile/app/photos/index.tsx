import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";

import { PhotoBrowser } from "./_/photo-browser";

export function PhotosScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId}>
      {auction => <PhotoBrowser auctionId={auction.id} />}
    </AuctionGate>
  );
}
