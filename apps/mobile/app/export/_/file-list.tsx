import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { CATALOG_FORMATS, type FormatName } from "@lotwright/core/platforms";
import {
  buildFilename,
  formatCount,
  formatMegabytes,
} from "@lotwright/core/text";
import { PrintSheetsDialog } from "@/components/pick-sheets/print-sheets-dialog";
import { usePickSheets } from "@/components/pick-sheets/use-pick-sheets";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useDownload } from "@/lib/api/use-download";
import { usePhotoGroups } from "@/lib/catalog/use-photo-groups";
import { getEngine } from "@/lib/session/workspace";
import { useIsOnline, useRows } from "@/lib/sync/hooks";

const DOWNLOAD_ICON = <Icon name="download" className="text-primary" />;

type DownloadItemProps = {
  icon: IconName;
  title: string;
  detail: string;
  path: string;
  filename: string;
};

function DownloadItem({
  path,
  filename,
  detail,
  ...itemProps
}: DownloadItemProps): ReactNode {
  const idleDetail = useIsOnline() ? detail : NEEDS_CONNECTION_MESSAGE;
  const { startDownload, stopDownload, isPending, receivedBytes } = useDownload(
    path,
    filename,
  );
  return (
    <ListItem
      {...itemProps}
      detail={
        receivedBytes > 0
          ? `${formatMegabytes(receivedBytes)} downloaded · Tap to stop`
          : idleDetail
      }
      trailing={isPending ? <ActivityIndicator /> : DOWNLOAD_ICON}
      onPress={receivedBytes > 0 ? stopDownload : startDownload}
    />
  );
}

type FileListProps = { auction: Auction; formatName: FormatName };

function PhotosZipItem({
  auction: { id, title },
  formatName,
}: FileListProps): ReactNode {
  const { maxPhotoCount } = CATALOG_FORMATS[formatName];
  const photoCount = usePhotoGroups(id).flatMap(({ photos }) =>
    photos.filter(photo => photo.storageKey).slice(0, maxPhotoCount),
  ).length;

  useEffect(() => {
    const engine = getEngine();
    // A failure needs no message, because the download renders whatever is missing.
    engine.adapters.transport.api.export
      .prepareImages({ id, format: formatName })
      .catch(error => engine.handleRequestError(error));
  }, [id, formatName]);

  if (photoCount === 0)
    return (
      <ListItem
        tone="neutral"
        icon="file-archive"
        title="Photos ZIP"
        detail="No uploaded photos yet"
      />
    );
  return (
    <DownloadItem
      icon="file-archive"
      title="Photos ZIP"
      detail={`${formatCount(photoCount, "photo")}, as cropped`}
      path={`/auctions/${id}/images.zip?format=${formatName}`}
      filename={buildFilename(title, "photos.zip")}
    />
  );
}

function PickSheetsItem({ auction }: { auction: Auction }): ReactNode {
  const sheets = usePickSheets(auction.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (sheets.length === 0)
    return (
      <ListItem
        tone="neutral"
        icon="clipboard-list"
        title="Pick sheets"
        detail="Ready once the results are imported"
      />
    );

  return (
    <>
      <ListItem
        icon="clipboard-list"
        title="Pick sheets"
        detail={`${formatCount(sheets.length, "bidder")} · PDF or CSV`}
        trailing={DOWNLOAD_ICON}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PrintSheetsDialog
          auction={auction}
          sheets={sheets}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function FileList({ auction, formatName }: FileListProps): ReactNode {
  const lots = useRows("lot", "auctionId", auction.id);
  return (
    <Card>
      <DownloadItem
        icon="table"
        title="Lots CSV"
        detail={formatCount(lots.length, "row")}
        path={`/auctions/${auction.id}/lots.csv?format=${formatName}`}
        filename={buildFilename(auction.title, "lots.csv")}
      />
      <PhotosZipItem auction={auction} formatName={formatName} />
      <PickSheetsItem auction={auction} />
    </Card>
  );
}
