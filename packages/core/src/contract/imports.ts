import { z } from "zod";

import { auctionFieldsSchema } from "../entities/auction";
import { idSchema } from "../entities/base";
import { IMPORT_TYPES, importJobSchema } from "../entities/import-job";
import { lotSchema } from "../entities/lot";
import {
  ENCODINGS,
  FILE_TOO_LARGE_MESSAGE,
  IMPORT_FIELD_LABELS,
  type ImportField,
  MAX_IMPORT_BYTES,
} from "../imports/fields";
import { FORMAT_NAMES, PLATFORMS } from "../platforms";
import { createListSchema, defineRoute, idInputSchema } from "./base";

const importFieldSchema = z.enum(
  Object.keys(IMPORT_FIELD_LABELS) as ImportField[],
);

/** Every value but `file` is a string, because the request is multipart. */
const importRequestSchema = z.object({
  platform: z.enum(FORMAT_NAMES),
  type: z.enum(IMPORT_TYPES),
  auctionId: idSchema.optional(),
  file: z
    .file("Attach the table as a file")
    .max(MAX_IMPORT_BYTES, FILE_TOO_LARGE_MESSAGE)
    .optional(),
  externalId: z
    .string()
    .trim()
    .regex(/^[\w-]{1,64}$/, "An auction ID has only digits, letters and dashes")
    .optional(),
  encoding: z.enum(ENCODINGS).optional(),
  columns: z
    .string()
    .describe(
      "The field of each column, comma-separated. An empty one is skipped.",
    )
    .transform((text): unknown => text.split(",").map(field => field || null))
    .pipe(z.array(importFieldSchema.nullable()))
    .optional(),
  imageNames: z
    .string()
    .describe("The filenames of the staged photos, one per line.")
    .optional(),
  existingValues: z.enum(["keep", "replace"]).optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const problemSchema = z.object({
  rowNumber: z.int().nullable(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof problemSchema>;

const previewSchema = z.object({
  columns: z.array(
    z.object({
      header: z.string(),
      example: z.string(),
      field: importFieldSchema.nullable(),
    }),
  ),
  /** Why the import cannot start with these columns. */
  mappingError: z.string().nullable(),
  lotCount: z.int(),
  problemCount: z.int(),
  replacementCount: z.int(),
  statistics: z.array(z.object({ label: z.string(), count: z.int() })),
  notes: z.array(z.string()),
  sampleRows: z.array(
    z.object({ lotNumber: z.string(), title: z.string(), detail: z.string() }),
  ),
  problems: z.array(problemSchema),
  replacements: z.array(
    z.object({
      lotNumber: z.string(),
      field: importFieldSchema,
      oldValue: z.string(),
      newValue: z.string(),
    }),
  ),
});
export type ImportPreview = z.infer<typeof previewSchema>;

const permission = "auction.manage";

/** The auction and number of the copy of the lot `lotId`. */
const relistingSchema = z.object({
  lotId: z.string(),
  auctionTitle: z.string(),
  lotNumber: z.string(),
});
export type Relisting = z.infer<typeof relistingSchema>;

export const importContract = {
  listFeeds: defineRoute("GET", "/import-feeds", {
    permission,
    summary: "List the platforms that can be imported from by auction ID",
  }).output(z.object({ platforms: z.array(z.enum(PLATFORMS)) })),

  stageImage: defineRoute("POST", "/import-images", {
    permission,
    summary: "Stage a photo for the import whose id will be `uploadKey`",
  })
    .input(
      z.object({
        uploadKey: idSchema,
        filename: z.string().max(255),
        file: z.file("Attach the photo as a file"),
      }),
    )
    .output(z.object({ filename: z.string() })),

  preview: defineRoute("POST", "/imports/preview", {
    permission,
    summary: "Report what an import would do, without writing",
  })
    .input(importRequestSchema)
    .output(previewSchema),

  start: defineRoute("POST", "/imports", {
    permission,
    summary: "Queue an import",
  })
    .input(
      importRequestSchema.extend({
        id: idSchema.optional(),
        title: auctionFieldsSchema.shape.title.optional(),
      }),
    )
    .output(importJobSchema),

  get: defineRoute("GET", "/imports/{id}", {
    permission,
    summary: "Get an import with its problems",
  })
    .input(idInputSchema)
    .output(importJobSchema.extend({ problems: z.array(problemSchema) })),

  stop: defineRoute("POST", "/imports/{id}/stop", {
    permission,
    summary: "Stop an import before it writes",
  })
    .input(idInputSchema)
    .output(importJobSchema),

  getErrorsCsv: defineRoute("GET", "/imports/{id}/errors.csv", {
    permission,
    summary: "Download an import's problems as CSV",
  })
    .input(idInputSchema)
    .output(z.file()),

  listRelistings: defineRoute("GET", "/auctions/{id}/relistings", {
    permission: "lot.edit",
    summary: "List where an auction's lots were relisted",
  })
    .input(idInputSchema)
    .output(createListSchema(relistingSchema)),

  relistLots: defineRoute("POST", "/relistings", {
    permission: "lot.edit",
    summary: "Copy unsold lots, with photos and consigners, to another auction",
  })
    .input(
      z.object({
        auctionId: idSchema,
        lotIds: z
          .array(idSchema)
          .min(1)
          .max(2000, "Relist up to 2,000 lots at a time"),
      }),
    )
    .output(createListSchema(lotSchema)),
};
