import { z } from "zod";

import { idSchema } from "../entities/base";
import { lotFieldsSchema, lotSchema } from "../entities/lot";
import { MAX_PHOTOS_PER_LOT } from "../entities/photo";
import { lotNumberSchema, MAX_SEQUENTIAL_LOT_NUMBER } from "../lot-number";
import { MAX_SPLIT_PARTS, MIN_SPLIT_PARTS } from "../split";
import {
  createListSchema,
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
  idInputSchema,
  listInputSchema,
} from "./base";

const createLotSchema = lotFieldsSchema.partial().extend({
  id: idSchema.optional(),
  auctionId: idSchema,
  fallbackLotNumber: z
    .int()
    .min(1)
    .max(MAX_SEQUENTIAL_LOT_NUMBER)
    .optional()
    .describe(
      "Makes lotNumber provisional: if it is taken, the lot gets a free number no lower than this.",
    ),
});

/** Server-written notices, which a client can only clear. */
const dismissalsSchema = z.object({
  renumberedFrom: z.null(),
  aiSuggestion: z.null(),
});

const PART_COUNT_MESSAGE = `Split a lot into ${MIN_SPLIT_PARTS} to ${MAX_SPLIT_PARTS} parts`;

const splitLotSchema = idInputSchema.extend({
  parts: z
    .array(z.object({ photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_LOT) }))
    .min(MIN_SPLIT_PARTS, PART_COUNT_MESSAGE)
    .max(MAX_SPLIT_PARTS, PART_COUNT_MESSAGE),
});

export const lotContract = {
  list: defineRoute("GET", "/auctions/{id}/lots", {
    permission: "company.read",
    summary: "List an auction's lots in sale order",
  })
    .input(listInputSchema.extend(idInputSchema.shape))
    .output(createListSchema(lotSchema)),
  get: defineRoute("GET", "/lots/{id}", {
    permission: "company.read",
    summary: "Get a lot",
  })
    .input(idInputSchema)
    .output(lotSchema),
  create: defineRoute("POST", "/lots", {
    permission: "lot.create",
    summary: "Create a lot, by default with the next number",
  })
    .input(createLotSchema)
    .output(lotSchema),
  update: defineRoute("PATCH", "/lots/{id}", {
    permission: "lot.create",
    summary: "Update the lot fields that the caller's role may write",
  })
    .input(createPatchSchema(lotFieldsSchema.extend(dismissalsSchema.shape)))
    .output(createPatchResultSchema(lotSchema)),
  delete: defineRoute("DELETE", "/lots/{id}", {
    permission: "lot.edit",
    summary: "Soft-delete a lot",
  })
    .input(idInputSchema)
    .output(lotSchema),
  split: defineRoute("POST", "/lots/{id}/split", {
    permission: "lot.edit",
    summary: "Split a lot into lettered parts, of which it becomes the first",
  })
    .input(splitLotSchema)
    .output(createListSchema(lotSchema)),
  restore: defineRoute("POST", "/lots/{id}/restore", {
    permission: "lot.edit",
    summary: "Restore a deleted lot, optionally under another number",
  })
    .input(idInputSchema.extend({ lotNumber: lotNumberSchema.optional() }))
    .output(lotSchema),
};
