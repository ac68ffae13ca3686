import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";

import { LotPhotoEditor } from "./_/lot-photo-editor";

export function PhotoEditorScreen({
  route,
}: StaticScreenProps<{ auctionId: string; photoId: string }>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId} permission="photo.edit">
      {() => <LotPhotoEditor {...route.params} />}
    </AuctionGate>
  );
}
