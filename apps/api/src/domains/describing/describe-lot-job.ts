import { listUserWrittenFields } from "@lotwright/core/authorship";
import {
  AI_TEXT_FIELDS,
  type CatalogText,
  isDescriptionPending,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
} from "@lotwright/core/entities/lot";
import { sanitizeText, truncateAtWord } from "@lotwright/core/text";
import { CompanyReader } from "@/api/db/company-reader";
import type { RowPatch } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { runWrite } from "@/api/db/run-write";
import type { Job } from "@/api/jobs/job";
import type { ServerContext } from "@/api/server-context";
import { VisionError } from "@/api/services/vision/vision-service";

import { buildLotPrompt } from "./prompt";

type DescribeLotPayload = {
  companyId: string;
  lotId: string;
  /** The lot's version when it was queued. Later edits are never overwritten. */
  queuedVersion: number;
  overwrite: boolean;
};

export const VISION_NOT_CONFIGURED_MESSAGE =
  "AI descriptions are not set up on your server. Ask whoever runs it to connect a model.";

/** Builds the patch that stores `answer`, as the lot's text or as a suggestion. */
function buildAnswerPatch(
  lot: StoredRow<"lot">,
  answer: CatalogText,
  { queuedVersion, overwrite }: DescribeLotPayload,
): RowPatch<"lot"> {
  const text: CatalogText = {
    title: truncateAtWord(sanitizeText(answer.title), MAX_TITLE_LENGTH),
    description: truncateAtWord(
      sanitizeText(answer.description),
      MAX_DESCRIPTION_LENGTH,
    ),
  };
  const wasEditedMeanwhile = AI_TEXT_FIELDS.some(
    field => (lot.fieldStamps[field]?.version ?? 0) > queuedVersion,
  );
  const protectedFields = overwrite ? [] : listUserWrittenFields(lot);
  const aiFields = AI_TEXT_FIELDS.filter(
    field => !protectedFields.includes(field),
  );

  if (wasEditedMeanwhile || aiFields.length === 0)
    return { aiSuggestion: text };
  return {
    ...Object.fromEntries(aiFields.map(field => [field, text[field]])),
    aiFields,
    aiSuggestion: null,
    isApproved: false,
  };
}

/** Patches the lot if it still awaits a description; otherwise resolves to null. */
function patchPendingLot(
  { database }: ServerContext,
  { companyId, lotId }: DescribeLotPayload,
  buildPatch: (lot: StoredRow<"lot">) => RowPatch<"lot">,
): Promise<StoredRow<"lot"> | null> {
  return runWrite(database, { companyId, memberId: null }, async writer => {
    const lot = await writer.findRow("lot", lotId, { includeDeleted: true });
    return lot && isDescriptionPending(lot)
      ? writer.updateRow("lot", lot, buildPatch(lot))
      : null;
  });
}

export const describeLotJob: Job<DescribeLotPayload> = {
  name: "describe_lot",

  async run(context, payload, signal) {
    const { database, media, vision, logger } = context;
    const runningLot = await patchPendingLot(context, payload, () => ({
      aiStatus: "running",
    }));
    if (!runningLot) return;

    try {
      if (!vision) throw new VisionError(VISION_NOT_CONFIGURED_MESSAGE);
      const prompt = await buildLotPrompt(
        new CompanyReader(database, payload.companyId),
        media,
        runningLot,
      );
      const answer = await vision.generateText(prompt, signal);
      await patchPendingLot(context, payload, lot => ({
        ...buildAnswerPatch(lot, answer, payload),
        aiStatus: "done",
        isAiSample: vision.isSample,
      }));
    } catch (error) {
      // On shutdown, rethrowing leaves the job for the next process.
      if (signal.aborted) throw error;
      logger.warn(
        { err: error, lotId: payload.lotId },
        "Describing a lot failed",
      );
      const aiError =
        error instanceof VisionError
          ? error.message
          : "Something went wrong while describing this lot.";
      await patchPendingLot(context, payload, () => ({
        aiStatus: "failed",
        aiError,
      }));
    }
  },
};
