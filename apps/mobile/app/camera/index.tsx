import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";

import { CaptureView } from "./_/capture-view";

/** With `lotId`, shooting starts in that lot and not in a new one. */
type CameraParams = { auctionId: string; lotId?: string };

export function CameraScreen({
  route,
}: StaticScreenProps<CameraParams>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId} permission="photo.edit">
      {() => <CaptureView {...route.params} />}
    </AuctionGate>
  );
}
