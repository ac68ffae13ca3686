import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { searchPickSheets } from "@lotwright/core/pick-sheets/sheets";
import { AuctionGate } from "@/components/auctions/auction-gate";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { PrintSheetsDialog } from "@/components/pick-sheets/print-sheets-dialog";
import { usePickSheets } from "@/components/pick-sheets/use-pick-sheets";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/text-field";
import { VirtualList } from "@/components/ui/virtual-list";
import { usePermission, useWritePermission } from "@/lib/session/hooks";

import { BidderHeading, PickRow } from "./_/pick-rows";

function NoPickList({ auctionId }: { auctionId: string }): ReactNode {
  const navigation = useNavigation();
  const canImport = useWritePermission("auction.manage", auctionId);
  return (
    <EmptyState
      icon="clipboard-list"
      title="No pick list yet"
      message="Bidders appear here when an administrator imports the sale’s results or pick list."
    >
      {canImport && (
        <Button
          variant="primary"
          size="large"
          icon="import"
          label="Import pick list"
          onPress={() =>
            navigation.navigate("Import", { auctionId, type: "pickList" })
          }
        />
      )}
    </EmptyState>
  );
}

function PickSheetsView({ auction }: { auction: Auction }): ReactNode {
  const canExport = usePermission("auction.export");
  const allSheets = usePickSheets(auction.id);
  const [query, setQuery] = useState("");
  const [isPrintOpen, setIsPrintOpen] = useState(false);
  const sheets = searchPickSheets(allSheets, query);

  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title="Pick lots">
        {canExport && sheets.length > 0 && (
          <IconButton
            icon="printer"
            label="Print pick sheets"
            onPress={() => setIsPrintOpen(true)}
          />
        )}
      </ScreenHeader>
      {allSheets.length === 0 ? (
        <NoPickList auctionId={auction.id} />
      ) : (
        <>
          <View className="px-4 pb-1 tablet:px-6">
            <SearchField
              label="Find a bidder"
              value={query}
              onChange={setQuery}
            />
          </View>
          <VirtualList
            data={sheets.flatMap(sheet => [sheet, ...sheet.lines])}
            keyExtractor={row =>
              "item" in row ? row.item.id : row.bidderNumber
            }
            getItemType={row => ("item" in row ? "line" : "heading")}
            renderItem={({ item: row }) =>
              "item" in row ? (
                <PickRow line={row} />
              ) : (
                <BidderHeading sheet={row} />
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title="No bidder matches"
                message="Try their number or part of their name."
              />
            }
            ListFooterComponent={<View className="h-24" />}
          />
        </>
      )}
      {isPrintOpen && (
        <PrintSheetsDialog
          auction={auction}
          sheets={sheets}
          onClose={() => setIsPrintOpen(false)}
        />
      )}
    </Screen>
  );
}

export function PickSheetsScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId}>
      {auction => <PickSheetsView auction={auction} />}
    </AuctionGate>
  );
}
