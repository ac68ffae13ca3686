import { z } from "zod";

import { idSchema } from "../entities/base";
import { aiInstructionsSchema } from "../entities/company";
import { catalogTextSchema, lotSchema } from "../entities/lot";
import { createTextSchema } from "../text";
import { defineRoute, idInputSchema } from "./base";

export const MAX_HINT_LENGTH = 500;

const describeInputSchema = idInputSchema.extend({
  overwrite: z
    .boolean()
    .default(false)
    .describe("Also replace text that a person wrote or approved."),
});

const lotIdsSchema = z.array(idSchema).max(20_000);

const previewSchema = catalogTextSchema.extend({ isSample: z.boolean() });

export const describingContract = {
  describeLot: defineRoute("POST", "/lots/{id}/describe", {
    permission: "lot.edit",
    summary: "Queue an AI description; progress shows in aiStatus",
  })
    .input(
      describeInputSchema.extend({
        hint: createTextSchema("The hint", MAX_HINT_LENGTH)
          .trim()
          .optional()
          .describe(
            "A correction for the model. It replaces the lot's aiHint.",
          ),
      }),
    )
    .output(lotSchema),
  describeAll: defineRoute("POST", "/auctions/{id}/describe-all", {
    permission: "lot.edit",
    summary: "Queue the lots that have photos and aiStatus none or failed",
  })
    .input(
      describeInputSchema.extend({
        lotIds: lotIdsSchema
          .optional()
          .describe("Queue these lots instead, even if already described."),
      }),
    )
    .output(z.object({ queuedCount: z.int(), baseVersion: z.int() })),
  undoBatch: defineRoute("POST", "/auctions/{id}/describe-all/undo", {
    permission: "lot.edit",
    summary: "Cancel lots' descriptions, and revert those that have arrived",
  })
    .input(
      idInputSchema.extend({
        lotIds: lotIdsSchema,
        baseVersion: z
          .int()
          .min(0)
          .describe("From the response that queued the lots."),
        approvedLotIds: lotIdsSchema
          .optional()
          .describe("The lots that were approved when they were queued."),
      }),
    )
    .output(z.object({})),
  finishShooting: defineRoute("POST", "/auctions/{id}/finish-shooting", {
    permission: "photo.edit",
    summary: "Auto-describe the caller's last lot without the idle timeout",
  })
    .input(idInputSchema)
    .output(z.object({})),
  stopBatch: defineRoute("POST", "/auctions/{id}/describe-all/stop", {
    permission: "lot.edit",
    summary: "Cancel the batch's unfinished lots and clear aiBatch",
  })
    .input(idInputSchema)
    .output(z.object({})),
  previewLotText: defineRoute("POST", "/lots/{id}/describe/preview", {
    permission: "lot.edit",
    summary: "Try unsaved instructions on a lot without saving the result",
  })
    .input(
      idInputSchema.extend({
        companyInstructions: aiInstructionsSchema.optional(),
        auctionInstructions: aiInstructionsSchema.optional(),
      }),
    )
    .output(previewSchema),
  restoreLotText: defineRoute("POST", "/lots/{id}/restore-text", {
    permission: "lot.edit",
    summary: "Swap the lot's text with aiPreviousText",
  })
    .input(idInputSchema)
    .output(lotSchema),
  generateAuctionText: defineRoute("POST", "/auctions/{id}/text", {
    permission: "auction.edit",
    summary: "Draft the auction's text from its first 200 lot titles",
  })
    .input(idInputSchema)
    .output(previewSchema),
};
