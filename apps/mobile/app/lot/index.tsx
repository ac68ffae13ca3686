import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import type { ReactNode } from "react";

import { AuctionGate } from "@/components/auctions/auction-gate";
import { Screen } from "@/components/layout/screen";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { LotEditor } from "@/components/lot-editor/lot-editor";
import { useRow } from "@/lib/sync/hooks";

type LotParams = { auctionId: string; lotId: string };

export function LotScreen({ route }: StaticScreenProps<LotParams>): ReactNode {
  const navigation = useNavigation();
  const lot = useRow("lot", route.params.lotId);

  return (
    <AuctionGate auctionId={route.params.auctionId}>
      {() =>
        lot ? (
          <Screen className="max-w-3xl">
            <LotEditor lot={lot} onClose={() => navigation.goBack()} />
          </Screen>
        ) : (
          <UnavailableScreen reason="notFound" />
        )
      }
    </AuctionGate>
  );
}
