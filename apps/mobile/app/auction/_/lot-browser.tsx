import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import {
  resetLotListState,
  useLotListState,
} from "@/lib/catalog/lot-list-store";
import { useReplica } from "@/lib/sync/hooks";

import { BatchProgress } from "./batch-progress";
import { LotFilterBar } from "./lot-filter-bar";
import { LotList } from "./lot-list";
import { NoLots } from "./no-lots";
import { SelectionHeader } from "./selection-header";
import { UploadProgress } from "./upload-progress";
import { useFilteredLotIds } from "./use-filtered-lot-ids";

type LotBrowserProps = { auctionId: string; activeLotId?: string };

export function LotBrowser({
  auctionId,
  activeLotId,
}: LotBrowserProps): ReactNode {
  const { query, filterName, selectedIds } = useLotListState(auctionId);
  useEffect(() => () => resetLotListState(auctionId), [auctionId]);
  const hasLots = useReplica(
    replica => replica.countRows("lot", "auctionId", auctionId) > 0,
  );
  const lotIds = useFilteredLotIds(auctionId, filterName, query);

  if (!hasLots) return <NoLots auctionId={auctionId} />;
  return (
    <View className="flex-1 gap-1.5">
      <LotFilterBar auctionId={auctionId} />
      <UploadProgress auctionId={auctionId} />
      <BatchProgress auctionId={auctionId} />
      <Card className="flex-1 rounded-b-none border-b-0 tablet:rounded-b-2xl tablet:border-b">
        {selectedIds && (
          <SelectionHeader
            auctionId={auctionId}
            lotIds={lotIds}
            selectedIds={selectedIds}
          />
        )}
        <LotList
          selectedIds={selectedIds}
          auctionId={auctionId}
          lotIds={lotIds}
          activeLotId={activeLotId}
        />
      </Card>
    </View>
  );
}
