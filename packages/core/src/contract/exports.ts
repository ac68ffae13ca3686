import { z } from "zod";

import { FORMAT_NAMES } from "../platforms";
import { defineRoute, idInputSchema } from "./base";

const permission = "auction.export";
const exportInputSchema = idInputSchema.extend({
  format: z.enum(FORMAT_NAMES).default("standard"),
});

export const exportContract = {
  getLotsCsv: defineRoute("GET", "/auctions/{id}/lots.csv", {
    permission,
    summary: "Export an auction's lots as CSV",
  })
    .input(exportInputSchema)
    .output(z.file()),

  getImagesZip: defineRoute("GET", "/auctions/{id}/images.zip", {
    permission,
    summary: "Stream an auction's photos as a ZIP",
  })
    .input(exportInputSchema)
    .output(z.custom<ReadableStream<Uint8Array>>()),

  prepareImages: defineRoute("POST", "/auctions/{id}/prepare-images", {
    permission,
    summary: "Render the ZIP's photos in the background",
  })
    .input(exportInputSchema)
    .output(z.object({ status: z.literal("queued") })),

  getPickSheetsCsv: defineRoute("GET", "/auctions/{id}/pick-sheets.csv", {
    permission,
    summary: "Export an auction's pick sheets as CSV",
  })
    .input(idInputSchema)
    .output(z.file()),
};
