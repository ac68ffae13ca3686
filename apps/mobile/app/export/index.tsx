import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { buildFilename, formatCount } from "@lotwright/core/text";
import { AuctionGate } from "@/components/auctions/auction-gate";
import { Screen, ScreenScrollView } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Card, Section } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { createSignedUrl } from "@/lib/api/signed-url";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { downloadFile } from "@/lib/device/download-file";
import { useIsOnline, useRows } from "@/lib/sync/hooks";

function UploadCheck({ auctionId }: { auctionId: string }): ReactNode {
  const photos = useRows("photo", "auctionId", auctionId);
  const pendingCount = photos.filter(photo => !photo.storageKey).length;

  return pendingCount > 0 ? (
    <ListItem
      tone="warning"
      icon="cloud-upload"
      title={`${formatCount(pendingCount, "photo is", "photos are")} still uploading`}
      detail="The file lists only uploaded photos"
    />
  ) : (
    <ListItem tone="success" icon="check" title="Every photo is uploaded" />
  );
}

function LotsCsvItem({ auction }: { auction: Auction }): ReactNode {
  const isOnline = useIsOnline();
  const download = useOnlineCommand(() =>
    downloadFile(
      createSignedUrl(`/auctions/${auction.id}/lots.csv`),
      buildFilename(auction.title, "lots.csv"),
    ),
  );

  return (
    <ListItem
      icon="table"
      title="Lots CSV"
      detail={
        isOnline
          ? formatCount(auction.lotCount, "row")
          : NEEDS_CONNECTION_MESSAGE
      }
      trailing={
        download.isPending ? (
          <ActivityIndicator />
        ) : (
          <Icon name="download" className="text-primary" />
        )
      }
      onPress={() => download.mutate()}
    />
  );
}

export function ExportScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId} permission="auction.export">
      {auction => (
        <Screen className="max-w-3xl">
          <ScreenHeader title="Export" />
          <ScreenScrollView>
            <Section title="Before you upload">
              <Card>
                <UploadCheck auctionId={auction.id} />
              </Card>
            </Section>
            <Section title="Files">
              <Card>
                <LotsCsvItem auction={auction} />
              </Card>
            </Section>
          </ScreenScrollView>
        </Screen>
      )}
    </AuctionGate>
  );
}
