import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { UnavailableState } from "@/components/layout/unavailable-screen";
import { LotSummaryRow } from "@/components/lots/lot-summary-row";
import { useOpenLot } from "@/components/lots/use-open-lot";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card-list";
import { EmptyState } from "@/components/ui/empty-state";
import { ListChevron } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import {
  findMergeTarget,
  listMovedLots,
  shareNumberChanges,
} from "@/lib/catalog/merged-auctions";
import {
  useAuctionScopeStatus,
  useReplica,
  useRows,
  useSyncState,
} from "@/lib/sync/hooks";

function MovedLotList({
  source,
  target,
}: {
  source: Auction;
  target: Auction;
}): ReactNode {
  const navigation = useNavigation();
  const openLot = useOpenLot(target.id);
  const status = useAuctionScopeStatus(target.id);
  const hasMorePages = useSyncState(state => state.hasMoreByScope[target.id]);
  const targetLots = useRows("lot", "auctionId", target.id);

  return (
    <CardList
      items={listMovedLots(targetLots, source.id)}
      getKey={({ lot }) => lot.id}
      header={
        <View className="gap-3 pb-3">
          <Notice
            tone="info"
            icon="lock"
            message={`This auction is read-only. Its lots moved to ${target.title}.`}
          />
          <View className="gap-2 tablet:flex-row">
            <Button
              variant="primary"
              icon="arrow-right"
              label={`Open ${target.title}`}
              onPress={() =>
                navigation.navigate("Auction", { auctionId: target.id })
              }
              className="shrink"
            />
            <Button
              icon="download"
              label="Old and new numbers"
              disabled={status !== "ready" || hasMorePages}
              onPress={() => shareNumberChanges(target, [source])}
            />
          </View>
        </View>
      }
      emptyState={
        status === "ready" ? (
          <EmptyState icon="merge" title="No lots from this auction" />
        ) : (
          <UnavailableState reason={status} />
        )
      }
      renderItem={({ lot, oldLotNumber }) => (
        <LotSummaryRow
          lot={lot}
          detail={<Badge label={`Was ${oldLotNumber}`} />}
          trailing={<ListChevron />}
          onPress={() => openLot(lot.id)}
        />
      )}
    />
  );
}

/** The lots of a merged auction, with where each one went. */
export function MovedLots({ auction }: { auction: Auction }): ReactNode {
  const target = useReplica(replica => findMergeTarget(replica, auction.id));
  if (target) return <MovedLotList source={auction} target={target} />;
  return (
    <EmptyState
      icon="merge"
      title="This auction was merged"
      message="The auction that took its lots has since been deleted."
    />
  );
}
