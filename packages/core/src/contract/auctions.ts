import { z } from "zod";

import { auctionFieldsSchema, auctionSchema } from "../entities/auction";
import { idSchema } from "../entities/base";
import { consignerSchema } from "../entities/consigner";
import {
  createListSchema,
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
  idInputSchema,
  listInputSchema,
} from "./base";

export const MIN_MERGE_SOURCES = 2;
const MAX_MERGE_SOURCES = 50;

const mergeSourcesSchema = z.object({
  auctionIds: z
    .array(idSchema)
    .min(MIN_MERGE_SOURCES, `Choose at least ${MIN_MERGE_SOURCES} auctions`)
    .max(MAX_MERGE_SOURCES, `Merge up to ${MAX_MERGE_SOURCES} auctions at once`)
    .refine(
      ids => new Set(ids).size === ids.length,
      "Choose each auction once",
    ),
});

/** A code that has more than one name or commission in the source auctions. */
const consignerConflictSchema = z.object({
  code: z.string(),
  consigners: z.array(consignerSchema),
});
export type ConsignerConflict = z.infer<typeof consignerConflictSchema>;

const consignerResolutionSchema = z.object({
  code: consignerSchema.shape.code,
  consignerId: idSchema
    .nullable()
    .describe(
      "The consigner who gets all of the code's lots. Null keeps each one, under a code of their own.",
    ),
});
export type ConsignerResolution = z.infer<typeof consignerResolutionSchema>;

export const auctionContract = {
  list: defineRoute("GET", "/auctions", {
    permission: "company.read",
    summary: "List auctions, newest first",
  })
    .input(listInputSchema)
    .output(createListSchema(auctionSchema)),
  get: defineRoute("GET", "/auctions/{id}", {
    permission: "company.read",
    summary: "Get an auction",
  })
    .input(idInputSchema)
    .output(auctionSchema),
  create: defineRoute("POST", "/auctions", {
    permission: "auction.manage",
    summary: "Create an auction",
  })
    .input(
      auctionFieldsSchema
        .omit({ defaultConsignerId: true })
        .extend({ id: idSchema })
        .partial()
        .extend({ title: auctionFieldsSchema.shape.title }),
    )
    .output(auctionSchema),
  update: defineRoute("PATCH", "/auctions/{id}", {
    permission: "auction.edit",
    summary: "Update an auction",
  })
    .input(createPatchSchema(auctionFieldsSchema))
    .output(createPatchResultSchema(auctionSchema)),
  delete: defineRoute("DELETE", "/auctions/{id}", {
    permission: "auction.manage",
    summary: "Soft-delete an auction",
  })
    .input(idInputSchema)
    .output(auctionSchema),
  previewMerge: defineRoute("POST", "/auctions/preview-merge", {
    permission: "auction.manage",
    summary: "List the consigner conflicts that a merge must resolve",
  })
    .input(mergeSourcesSchema)
    .output(z.object({ conflicts: z.array(consignerConflictSchema) })),
  merge: defineRoute("POST", "/auctions/merge", {
    permission: "auction.manage",
    summary:
      "Move the lots of several auctions into a new one, numbered from 1",
  })
    .input(
      mergeSourcesSchema.extend({
        title: auctionFieldsSchema.shape.title,
        consignerResolutions: z.array(consignerResolutionSchema).optional(),
      }),
    )
    .output(auctionSchema),
  restore: defineRoute("POST", "/auctions/{id}/restore", {
    permission: "auction.manage",
    summary: "Restore a deleted auction",
  })
    .input(idInputSchema)
    .output(auctionSchema),
};
