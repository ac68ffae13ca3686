import { formatCatalogCsv } from "@lotwright/core/catalog-export";
import { formatCsv } from "@lotwright/core/csv";
import type { PickSheet } from "@lotwright/core/pick-sheets/sheets";
import { CATALOG_FORMATS } from "@lotwright/core/platforms";
import { buildFilename } from "@lotwright/core/text";
import { loadPickSheets } from "@/api/domains/pick-list/queries";
import { memberProcedures } from "@/api/procedures";

import { loadCatalog } from "./catalog";
import { createCsvFile } from "./csv-file";
import { streamImagesZip } from "./images-zip";
import { scheduleImagePreparation } from "./prepare-images-job";

const procedures = memberProcedures.export;

function formatPickSheetsCsv(sheets: PickSheet[]): string {
  return formatCsv([
    [
      "BidderNumber",
      "BidderName",
      "LotNumber",
      "Title",
      "Quantity",
      "Location",
      "Picked",
    ],
    ...sheets.flatMap(({ bidderNumber, bidderName, lines }) =>
      lines.map(({ item, lotNumber, title, location }) => [
        bidderNumber,
        bidderName,
        lotNumber,
        title,
        item.quantity,
        location,
        item.picked ? "Yes" : "No",
      ]),
    ),
  ]);
}

export const exportRouter = {
  getLotsCsv: procedures.getLotsCsv.handler(
    async ({ context: { reader }, input }) => {
      const auction = await reader.getRow("auction", input.id);
      const csv = formatCatalogCsv(
        await loadCatalog(reader, auction.id),
        CATALOG_FORMATS[input.format],
      );
      return createCsvFile(csv, auction.title, "lots.csv");
    },
  ),

  getImagesZip: procedures.getImagesZip.handler(
    async ({ context: { reader, media, resHeaders }, input }) => {
      const auction = await reader.getRow("auction", input.id);
      const catalog = await loadCatalog(reader, auction.id);
      const filename = buildFilename(auction.title, "photos.zip");
      resHeaders?.set("content-type", "application/zip");
      resHeaders?.set(
        "content-disposition",
        `attachment; filename="${filename}"`,
      );
      return streamImagesZip(
        media,
        reader.companyId,
        catalog,
        CATALOG_FORMATS[input.format],
      );
    },
  ),

  prepareImages: procedures.prepareImages.handler(
    async ({ context: { reader }, input }) => {
      const auction = await reader.getRow("auction", input.id);
      await scheduleImagePreparation(reader, {
        auctionId: auction.id,
        format: input.format,
      });
      return { status: "queued" };
    },
  ),

  getPickSheetsCsv: procedures.getPickSheetsCsv.handler(
    async ({ context: { reader }, input }) => {
      const auction = await reader.getRow("auction", input.id);
      const csv = formatPickSheetsCsv(await loadPickSheets(reader, auction.id));
      return createCsvFile(csv, auction.title, "pick-sheets.csv");
    },
  ),
};
