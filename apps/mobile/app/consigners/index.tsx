import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { buildConsignerReport } from "@lotwright/core/consigners/report";
import type { Consigner } from "@lotwright/core/entities/consigner";
import { formatAmount } from "@lotwright/core/money";
import { formatCount } from "@lotwright/core/text";
import { AuctionGate } from "@/components/auctions/auction-gate";
import { ConsignerFormDialog } from "@/components/consigners/consigner-form-dialog";
import { Screen, ScreenScrollView } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { useCurrency } from "@/lib/session/hooks";
import { useRows } from "@/lib/sync/hooks";

import { LotDefaults } from "./_/lot-defaults";
import { ReuseDialog } from "./_/reuse-dialog";

function ConsignerItem({ consigner }: { consigner: Consigner }): ReactNode {
  const { id, auctionId, name, code, commissionPct } = consigner;
  const navigation = useNavigation();
  const currency = useCurrency();
  const report = buildConsignerReport(
    useRows("lot", "consignerId", id),
    commissionPct,
  );
  const salesLabel =
    report.soldCount > 0 &&
    `${report.soldCount} sold for ${formatAmount(report.hammerTotal, currency)}`;

  return (
    <ListItem
      icon="user-round"
      title={name}
      detail={[code, formatCount(report.lotCount, "lot"), salesLabel]
        .filter(Boolean)
        .join(" · ")}
      trailing={<ListChevron />}
      onPress={() =>
        navigation.navigate("Consigner", { auctionId, consignerId: id })
      }
    />
  );
}

export function ConsignersScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  const { auctionId } = route.params;
  const consigners = useRows("consigner", "auctionId", auctionId);
  const [openDialog, setOpenDialog] = useState<"create" | "reuse">();
  const dialogProps = { auctionId, onClose: () => setOpenDialog(undefined) };

  return (
    <AuctionGate auctionId={auctionId} permission="consigner.edit">
      {auction => (
        <Screen className="max-w-3xl">
          <ScreenHeader title="Consigners" />
          <ScreenScrollView className="gap-4">
            <Card>
              {consigners.length === 0 && (
                <EmptyState
                  icon="handshake"
                  title="No consigners yet"
                  message="Add the people you are selling for, and see what each is owed."
                />
              )}
              {consigners.map(consigner => (
                <ConsignerItem key={consigner.id} consigner={consigner} />
              ))}
            </Card>
            {auction.status !== "merged" && (
              <>
                <View className="gap-2 tablet:flex-row">
                  <Button
                    variant="primary"
                    icon="plus"
                    label="New consigner"
                    onPress={() => setOpenDialog("create")}
                  />
                  <Button
                    icon="history"
                    label="From an earlier auction"
                    onPress={() => setOpenDialog("reuse")}
                  />
                </View>
                <LotDefaults auction={auction} />
              </>
            )}
          </ScreenScrollView>
          {openDialog === "create" && <ConsignerFormDialog {...dialogProps} />}
          {openDialog === "reuse" && <ReuseDialog {...dialogProps} />}
        </Screen>
      )}
    </AuctionGate>
  );
}
