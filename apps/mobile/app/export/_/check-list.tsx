import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";
import { Pressable } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import type { CatalogFormat } from "@lotwright/core/platforms";
import { formatCount } from "@lotwright/core/text";
import {
  type FailedCheck,
  runUploadChecks,
  type UploadCheckName,
} from "@lotwright/core/upload-checks";
import { LotLine } from "@/components/lots/lot-line";
import { Card } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import type { IconName } from "@/components/ui/icon";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import { useRows } from "@/lib/sync/hooks";

import { PagedLotList } from "./paged-lot-list";
import { ShortenTitlesDialog } from "./shorten-titles-dialog";

const MAX_LISTED_LOTS = 5;

const CHECK_ICONS: Record<UploadCheckName, IconName> = {
  longTitle: "type",
  noTitle: "type",
  noDescription: "file-text",
  noEstimate: "banknote",
  noStartingBid: "gavel",
  lotNumber: "hash",
  noPhotos: "image-off",
  extraPhotos: "images",
  smallPhotos: "shrink",
  pendingPhotos: "cloud-upload",
  unreviewedText: "sparkles",
  unreviewedCopy: "bookmark",
};

/** Formats "Lot 14", "Lots 14, 52 and 90" or "Lots 1, 2, 3, 4, 5 and 9 more". */
function formatLotNumbers(lots: Lot[]): string {
  const labels = lots.slice(0, MAX_LISTED_LOTS).map(lot => lot.lotNumber);
  if (lots.length > MAX_LISTED_LOTS)
    labels.push(`${lots.length - MAX_LISTED_LOTS} more`);
  const lastLabel = labels.pop();
  return labels.length > 0
    ? `Lots ${labels.join(", ")} and ${lastLabel}`
    : `Lot ${lastLabel}`;
}

function FailedCheckItem({
  check: { name, message, lots },
  format,
}: {
  check: FailedCheck;
  format: CatalogFormat;
}): ReactNode {
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function openLot({ auctionId, id }: Lot): void {
    closeDialog();
    navigation.navigate(name === "unreviewedText" ? "Review" : "Lot", {
      auctionId,
      lotId: id,
    });
  }

  function startFix(): void {
    const [firstLot] = lots;
    if (firstLot && lots.length === 1 && name !== "longTitle")
      openLot(firstLot);
    else setIsDialogOpen(true);
  }

  return (
    <>
      <ListItem
        tone="warning"
        icon={CHECK_ICONS[name]}
        title={message}
        detail={formatLotNumbers(lots)}
        trailing={
          <Text variant="label" className="text-primary">
            Fix
          </Text>
        }
        onPress={startFix}
      />
      {isDialogOpen && name === "longTitle" && (
        <ShortenTitlesDialog
          lots={lots}
          maxLength={format.maxTitleLength}
          onClose={closeDialog}
        />
      )}
      {isDialogOpen && name !== "longTitle" && (
        <Dialog title={message} onClose={closeDialog}>
          <PagedLotList
            lots={lots}
            renderLot={lot => (
              <Pressable
                role="button"
                className="hover:bg-tint/50 active:bg-tint"
                onPress={() => openLot(lot)}
              >
                <LotLine lotNumber={lot.lotNumber} title={lot.title}>
                  <ListChevron />
                </LotLine>
              </Pressable>
            )}
          />
        </Dialog>
      )}
    </>
  );
}

export function CheckList({
  auctionId,
  format,
}: {
  auctionId: string;
  format: CatalogFormat;
}): ReactNode {
  const lots = useRows("lot", "auctionId", auctionId);
  const photos = useRows("photo", "auctionId", auctionId);
  const failedChecks = useMemo(
    () => runUploadChecks(lots, photos, format),
    [lots, photos, format],
  );
  const range = format.lotCountRange;

  return (
    <Card>
      {failedChecks.map(check => (
        <FailedCheckItem key={check.name} check={check} format={format} />
      ))}
      {range && (lots.length < range.min || lots.length > range.max) && (
        <ListItem
          tone="warning"
          icon="list-ordered"
          title={`${format.label} takes ${range.min} to ${formatCount(range.max, "lot")}`}
          detail={`This auction has ${formatCount(lots.length, "lot")}`}
        />
      )}
      {lots.length === 0 && (
        <ListItem
          tone="neutral"
          icon="tag"
          title="No lots yet"
          detail="Add or import lots, then come back"
        />
      )}
      {lots.length > 0 && failedChecks.length === 0 && (
        <ListItem
          tone="success"
          icon="check"
          title="Every lot is ready"
          detail={formatCount(lots.length, "lot")}
        />
      )}
      {photos.length > 0 && photos.every(photo => photo.storageKey) && (
        <ListItem
          tone="success"
          icon="check"
          title="Every photo is uploaded"
          detail={formatCount(photos.length, "photo")}
        />
      )}
    </Card>
  );
}
