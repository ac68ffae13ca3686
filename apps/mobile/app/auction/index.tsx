import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AuctionGate } from "@/components/auctions/auction-gate";
import { PhotoDropZone } from "@/components/bulk-upload/photo-drop-zone";
import { ActionBar, Screen } from "@/components/layout/screen";
import { useLotListState } from "@/lib/catalog/lot-list-store";
import { useLayout } from "@/lib/theme/use-layout";

import { AuctionHeader } from "./_/auction-header";
import { AuctionToolbar, CameraButton } from "./_/auction-toolbar";
import { DescribePrompt } from "./_/describe-prompt";
import { LotBrowser } from "./_/lot-browser";
import { LotPane } from "./_/lot-pane";
import { MovedLots } from "./_/moved-lots";
import { NewLotButton } from "./_/new-lot-button";
import { SelectionBar } from "./_/selection-bar";
import { usePaneLotId } from "./_/use-pane-lot-id";

type AuctionParams = { auctionId: string; lotId?: string };

export function AuctionScreen({
  route,
}: StaticScreenProps<AuctionParams>): ReactNode {
  const { auctionId, lotId } = route.params;
  const isPhone = useLayout() === "phone";
  const paneLotId = usePaneLotId(auctionId, lotId);
  const isSelecting = useLotListState(auctionId).selectedIds !== null;

  return (
    <AuctionGate auctionId={auctionId}>
      {auction => (
        <Screen>
          <View className="flex-1 gap-3 px-4 pt-4 tablet:p-6">
            <AuctionHeader auction={auction} />
            {auction.status !== "merged" && (
              <AuctionToolbar auctionId={auctionId} />
            )}
            {!auction.isAutoDescribeEnabled && (
              <DescribePrompt auctionId={auctionId} />
            )}
            <View className="flex-1 flex-row gap-4">
              <View className={paneLotId ? "w-[38%] max-w-md" : "flex-1"}>
                {auction.status === "merged" ? (
                  <MovedLots auction={auction} />
                ) : (
                  <LotBrowser auctionId={auctionId} activeLotId={paneLotId} />
                )}
              </View>
              {paneLotId ? <LotPane lotId={paneLotId} /> : null}
            </View>
          </View>
          {isSelecting && <SelectionBar auctionId={auctionId} />}
          {isPhone && !isSelecting && auction.status !== "merged" && (
            <ActionBar>
              <NewLotButton auctionId={auctionId} />
              <CameraButton auctionId={auctionId} />
            </ActionBar>
          )}
          {auction.status !== "merged" && (
            <PhotoDropZone auctionId={auctionId} />
          )}
        </Screen>
      )}
    </AuctionGate>
  );
}
