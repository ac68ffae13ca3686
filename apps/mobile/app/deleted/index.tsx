import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { AuctionGate } from "@/components/auctions/auction-gate";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { usePermission } from "@/lib/session/hooks";
import { useReplica } from "@/lib/sync/hooks";

import { DeletedAuctionRow } from "./_/deleted-auction-row";
import { DeletedList } from "./_/deleted-list";
import { DeletedLotRow } from "./_/deleted-lot-row";

export function DeletedLotsScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  const { auctionId } = route.params;
  const deletedLots = useReplica(
    useShallow(replica =>
      replica.listDeletedRows("lot").filter(lot => lot.auctionId === auctionId),
    ),
  );
  return (
    <AuctionGate auctionId={auctionId} permission="lot.edit">
      {() => (
        <DeletedList
          pluralNoun="lots"
          rows={deletedLots}
          renderRow={lot => <DeletedLotRow key={lot.id} lot={lot} />}
        />
      )}
    </AuctionGate>
  );
}

export function DeletedAuctionsScreen(): ReactNode {
  const canManage = usePermission("auction.manage");
  const deletedAuctions = useReplica(
    useShallow(replica => replica.listDeletedRows("auction")),
  );
  if (!canManage) return <UnavailableScreen reason="forbidden" />;
  return (
    <DeletedList
      pluralNoun="auctions"
      rows={deletedAuctions}
      renderRow={auction => (
        <DeletedAuctionRow key={auction.id} auction={auction} />
      )}
    />
  );
}
