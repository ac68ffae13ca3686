import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import type { Auction } from "@lotwright/core/entities/auction";
import { CATALOG_FORMATS, type FormatName } from "@lotwright/core/platforms";
import { AuctionGate } from "@/components/auctions/auction-gate";
import { Screen, ScreenScrollView } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Section } from "@/components/ui/card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { FORMAT_OPTIONS } from "@/lib/catalog/format-options";

import { AfterSaleList } from "./_/after-sale-list";
import { CheckList } from "./_/check-list";
import { FileList } from "./_/file-list";

function ExportView({ auction }: { auction: Auction }): ReactNode {
  const [formatName, setFormatName] = useState<FormatName>(
    auction.platform ?? "standard",
  );
  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title="Export" />
      <ScreenScrollView>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={formatName}
          onChange={setFormatName}
        />
        <Section title="Before you upload">
          <CheckList
            auctionId={auction.id}
            format={CATALOG_FORMATS[formatName]}
          />
        </Section>
        <Section title="Files">
          <FileList auction={auction} formatName={formatName} />
        </Section>
        <Section title="After the sale">
          <AfterSaleList auctionId={auction.id} />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

export function ExportScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId} permission="auction.export">
      {auction => <ExportView auction={auction} />}
    </AuctionGate>
  );
}
