import type { CatalogText } from "@lotwright/core/entities/lot";
import { createApiError } from "@lotwright/core/errors";
import { getTitleLimit } from "@lotwright/core/platforms";
import { type MemberContext, memberProcedures } from "@/api/procedures";
import {
  VisionError,
  type VisionPrompt,
  type VisionService,
} from "@/api/services/vision/vision-service";

import { normalizeAnswer } from "./answer";
import { finishShooting } from "./auto-describe-job";
import { queueAuctionLots, queueLot, restoreLotText } from "./commands";
import { VISION_NOT_CONFIGURED_MESSAGE } from "./outcome";
import { buildAuctionPrompt, buildLotPrompt } from "./prompt";
import { stopBatch } from "./stop-batch";
import { undoBatch } from "./undo-batch";

const procedures = memberProcedures.describing;

function requireVision({ vision }: MemberContext): VisionService {
  if (!vision)
    throw createApiError("NOT_CONFIGURED", VISION_NOT_CONFIGURED_MESSAGE);
  return vision;
}

/** Runs the model within the HTTP request and saves nothing. */
async function generatePreview(
  context: MemberContext,
  buildPrompt: () => Promise<VisionPrompt>,
  titleLimit?: number,
): Promise<CatalogText & { isSample: boolean }> {
  try {
    const prompt = await buildPrompt();
    const vision = requireVision(context);
    const answer = await vision.generateText(prompt, context.request.signal);
    return {
      ...normalizeAnswer(answer, titleLimit),
      isSample: vision.isSample,
    };
  } catch (error) {
    if (!(error instanceof VisionError)) throw error;
    context.logger.warn({ err: error }, "Generating a preview failed");
    throw createApiError("MODEL_FAILED", error.message);
  }
}

export const describingRouter = {
  describeLot: procedures.describeLot.handler(async ({ context, input }) => {
    await context.reader.getRow("lot", input.id);
    requireVision(context);
    return context.runWrite(writer => queueLot(writer, input));
  }),

  describeAll: procedures.describeAll.handler(async ({ context, input }) => {
    await context.reader.getRow("auction", input.id);
    requireVision(context);
    return context.runWrite(writer => queueAuctionLots(writer, input));
  }),

  stopBatch: procedures.stopBatch.handler(({ context, input }) =>
    context.runWrite(async writer => {
      await stopBatch(writer, input.id);
      return {};
    }),
  ),

  undoBatch: procedures.undoBatch.handler(({ context, input }) =>
    context.runWrite(async writer => {
      await undoBatch(writer, input);
      return {};
    }),
  ),

  finishShooting: procedures.finishShooting.handler(
    async ({ context, input }) => {
      await finishShooting(context.reader, input.id, context.actor.memberId);
      return {};
    },
  ),

  restoreLotText: procedures.restoreLotText.handler(({ context, input }) =>
    context.runWrite(writer => restoreLotText(writer, input.id)),
  ),

  previewLotText: procedures.previewLotText.handler(
    async ({ context, input: { id, ...overrides } }) => {
      const lot = await context.reader.getRow("lot", id);
      const auction = await context.reader.getRow("auction", lot.auctionId);
      return generatePreview(
        context,
        () => buildLotPrompt(context.reader, context.media, lot, overrides),
        getTitleLimit(auction.platform),
      );
    },
  ),

  generateAuctionText: procedures.generateAuctionText.handler(
    ({ context, input }) =>
      generatePreview(context, () =>
        buildAuctionPrompt(context.reader, input.id),
      ),
  ),
};
