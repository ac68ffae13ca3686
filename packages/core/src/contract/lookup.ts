import { z } from "zod";

import { barcodeSchema, catalogTextSchema } from "../entities/lot";
import { defineRoute } from "./base";

export const lookupCodeSchema = barcodeSchema.min(1, "Enter a code");

const lookupItemSchema = catalogTextSchema.extend({
  source: z.enum(["book", "product", "savedLot", "lot"]),
  /** The id of the matching lot or saved lot; null for an external source. */
  id: z.string().nullable(),
});
export type LookupItem = z.infer<typeof lookupItemSchema>;

const lookupResultSchema = z.object({
  status: z.enum(["found", "notFound", "unavailable"]),
  item: lookupItemSchema.optional(),
  alternatives: z.array(lookupItemSchema),
  message: z.string().optional().describe("Why the lookup is unavailable."),
});
export type LookupResult = z.infer<typeof lookupResultSchema>;

export const lookupContract = {
  find: defineRoute("GET", "/lookup", {
    permission: "lot.edit",
    summary: "Look up an ISBN, a UPC, an EAN or a custom code",
  })
    .input(z.object({ code: lookupCodeSchema }))
    .output(lookupResultSchema),
  readPhoto: defineRoute("POST", "/barcodes", {
    permission: "lot.edit",
    summary: "Read a UPC-A, EAN-13 or Code 128 barcode from a photo",
  })
    .input(z.object({ file: z.file("Attach the photo as a file") }))
    .output(z.object({ code: z.string().nullable() })),
};
