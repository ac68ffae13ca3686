import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getHammerAmount } from "@lotwright/core/consigners/report";
import type { Auction } from "@lotwright/core/entities/auction";
import { formatSaleResult, type Lot } from "@lotwright/core/entities/lot";
import { formatExactAmount } from "@lotwright/core/money";
import { AuctionGate } from "@/components/auctions/auction-gate";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { LotSummaryRow } from "@/components/lots/lot-summary-row";
import { useOpenLot } from "@/components/lots/use-open-lot";
import { Badge } from "@/components/ui/badge";
import { CardList } from "@/components/ui/card-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useCompany, useCurrency } from "@/lib/session/hooks";
import { useRow, useRows, useSyncState } from "@/lib/sync/hooks";

import { ConsignerActions } from "./_/consigner-actions";
import { ReportCard } from "./_/report-card";

const RESULT_TONES = {
  sold: "success",
  unsold: "warning",
  pending: "info",
} as const;

function ResultRow({ lot }: { lot: Lot }): ReactNode {
  const currency = useCurrency();
  const openLot = useOpenLot(lot.auctionId);
  const amount = getHammerAmount(lot);
  return (
    <LotSummaryRow
      lot={lot}
      detail={
        <Badge
          tone={lot.saleResult ? RESULT_TONES[lot.saleResult] : "neutral"}
          label={formatSaleResult(lot.saleResult)}
        />
      }
      trailing={
        amount !== null && (
          <Text variant="strong" className="pr-1 tabular-nums">
            {formatExactAmount(amount, currency)}
          </Text>
        )
      }
      onPress={() => openLot(lot.id)}
    />
  );
}

function ConsignerReport({
  auction,
  consignerId,
}: {
  auction: Auction;
  consignerId: string;
}): ReactNode {
  const company = useCompany();
  const consigner = useRow("consigner", consignerId);
  const lots = useRows("lot", "consignerId", consignerId);
  // Totals over a partly pulled auction would be too low.
  const hasMorePages = useSyncState(state => state.hasMoreByScope[auction.id]);
  if (hasMorePages) return <UnavailableScreen reason="loading" />;
  if (!company || !consigner) return <UnavailableScreen reason="notFound" />;

  const statement = {
    companyName: company.name,
    currency: company.currency,
    auctionTitle: auction.title,
    saleDate: auction.saleDate,
    consigner,
    lots,
  };
  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title={consigner.name}>
        <ConsignerActions statement={statement} />
      </ScreenHeader>
      <View className="flex-1 px-4 tablet:px-6">
        <CardList
          items={lots}
          getKey={lot => lot.id}
          renderItem={lot => <ResultRow lot={lot} />}
          header={
            <View className="gap-3 pb-4">
              <Text selectable variant="caption">
                {[consigner.code, auction.title, consigner.note]
                  .filter(Boolean)
                  .join(" · ")}
              </Text>
              <ReportCard statement={statement} />
            </View>
          }
          emptyState={
            <EmptyState
              icon="tag"
              title="No lots linked yet"
              message="Choose this consigner in a lot, or select several lots and use Set consigner."
            />
          }
        />
      </View>
    </Screen>
  );
}

export function ConsignerScreen({
  route,
}: StaticScreenProps<{ auctionId: string; consignerId: string }>): ReactNode {
  const { auctionId, consignerId } = route.params;
  return (
    <AuctionGate auctionId={auctionId} permission="consigner.edit">
      {auction => (
        <ConsignerReport auction={auction} consignerId={consignerId} />
      )}
    </AuctionGate>
  );
}
