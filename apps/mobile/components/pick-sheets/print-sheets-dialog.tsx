import { type ReactNode, useState } from "react";

import type { Auction } from "@lotwright/core/entities/auction";
import { imageReferenceSchema } from "@lotwright/core/media";
import { buildPickSheetsDocument } from "@lotwright/core/pick-sheets/document";
import type { PickLine, PickSheet } from "@lotwright/core/pick-sheets/sheets";
import {
  PAPER_OPTIONS,
  type PaperSize,
  type PrintDocument,
} from "@lotwright/core/print-document";
import { buildFilename, formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useDownload } from "@/lib/api/use-download";
import { printDocument, shareAsPdf } from "@/lib/device/print";
import { getImageSource } from "@/lib/photos/image-source";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

function getThumbnailUrl({ item }: PickLine): string | undefined {
  const photo = getEngine()
    .replica.listRows("photo", "lotId", item.lotId ?? "")
    .find(({ storageKey }) => storageKey);
  return (
    photo && getImageSource(imageReferenceSchema.parse(photo), "thumbnail").uri
  );
}

type PrintSheetsDialogProps = {
  auction: Auction;
  sheets: PickSheet[];
  onClose: () => void;
};

export function PrintSheetsDialog({
  auction,
  sheets,
  onClose,
}: PrintSheetsDialogProps): ReactNode {
  const [paperSize, setPaperSize] = useState<PaperSize>("Letter");
  const csvDownload = useDownload(
    `/auctions/${auction.id}/pick-sheets.csv`,
    buildFilename(auction.title, "pick-sheets.csv"),
  );
  const pdfFilename = buildFilename(auction.title, "pick-sheets.pdf");

  function outputSheets(
    outputDocument: (printable: PrintDocument) => Promise<void>,
  ): void {
    const options = { auctionTitle: auction.title, paperSize, getThumbnailUrl };
    outputDocument(buildPickSheetsDocument(sheets, options)).catch(() =>
      showToast({
        message: "The pick sheets could not be printed. Try again.",
        isError: true,
      }),
    );
  }

  return (
    <Dialog
      title="Pick sheets"
      onClose={onClose}
      actions={
        <>
          <Button
            variant="primary"
            size="large"
            icon="file-text"
            label="Save as PDF"
            onPress={() =>
              outputSheets(printable => shareAsPdf(printable, pdfFilename))
            }
          />
          <Button
            size="large"
            icon="printer"
            label="Print"
            onPress={() => outputSheets(printDocument)}
          />
        </>
      }
    >
      <Text className="text-muted">
        {`${formatCount(sheets.length, "bidder")}. Each starts a page, with photos, locations, tick boxes and a signature line.`}
      </Text>
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={paperSize}
        onChange={setPaperSize}
      />
      <Button
        variant="ghost"
        icon="table"
        label="Download all as CSV"
        isLoading={csvDownload.isPending}
        onPress={csvDownload.startDownload}
      />
    </Dialog>
  );
}
