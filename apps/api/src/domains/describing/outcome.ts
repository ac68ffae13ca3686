import type { CatalogText } from "@lotwright/core/entities/lot";
import { getTitleLimit } from "@lotwright/core/platforms";
import { CompanyReader } from "@/api/db/company-reader";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { DescriptionRequest } from "@/api/db/schema/description-requests";
import type { ServerContext } from "@/api/server-context";
import {
  VisionError,
  VisionOutageError,
  type VisionPrompt,
} from "@/api/services/vision/vision-service";

import { buildAnswerPatch } from "./answer";
import { buildLotPrompt } from "./prompt";
import { deleteRequest, hasRequest } from "./request-queue";
import { failBatch, getIdleStatus } from "./stop-batch";

export const VISION_NOT_CONFIGURED_MESSAGE =
  "AI descriptions are not set up on your server. Ask whoever runs it to connect a model.";

const CANCELLATION_POLL_INTERVAL_MS = 1000;

export type Outcome = { request: DescriptionRequest } & (
  | { type: "answer"; answer: CatalogText; isSample: boolean }
  | { type: "failure" | "outage"; message: string }
  | { type: "canceled" }
);

/** Resolves to null if the request's lot was deleted. */
export async function loadRequestPrompt(
  { database, media }: ServerContext,
  companyId: string,
  request: DescriptionRequest,
): Promise<VisionPrompt | null> {
  const reader = new CompanyReader(database, companyId);
  const lot = await reader.findRow("lot", request.lotId);
  return lot ? buildLotPrompt(reader, media, lot) : null;
}

/** Asks the model about one lot. Rejects only if `shutdownSignal` aborts. */
export async function runRequest(
  { database, vision, logger }: ServerContext,
  request: DescriptionRequest,
  pendingPrompt: Promise<VisionPrompt | null>,
  shutdownSignal: AbortSignal,
): Promise<Outcome> {
  // Stop may be handled by another process, so it is detected in the database.
  const cancellation = new AbortController();
  const pollTimer = setInterval(async () => {
    const isActive = await hasRequest(database, request.id).catch(() => true);
    if (!isActive) cancellation.abort();
  }, CANCELLATION_POLL_INTERVAL_MS);

  try {
    if (!vision) throw new VisionOutageError(VISION_NOT_CONFIGURED_MESSAGE);
    const prompt = await pendingPrompt;
    if (!prompt) return { request, type: "canceled" };

    const answer = await vision.generateText(
      prompt,
      AbortSignal.any([shutdownSignal, cancellation.signal]),
    );
    return { request, type: "answer", answer, isSample: vision.isSample };
  } catch (error) {
    shutdownSignal.throwIfAborted();
    if (cancellation.signal.aborted) return { request, type: "canceled" };

    logger.warn(
      { err: error, lotId: request.lotId },
      "Describing a lot failed",
    );
    return {
      request,
      type: error instanceof VisionOutageError ? "outage" : "failure",
      message:
        error instanceof VisionError
          ? error.message
          : "Something went wrong while describing this lot.",
    };
  } finally {
    clearInterval(pollTimer);
  }
}

export async function markLotRunning(
  writer: CompanyWriter,
  request: DescriptionRequest,
): Promise<void> {
  if (!(await hasRequest(writer.database, request.id))) return;
  const lot = await writer.getRow("lot", request.lotId, {
    includeDeleted: true,
  });
  await writer.updateRow("lot", lot, { aiStatus: "running" });
}

/** Completes the outcome's request. The outcome of a stopped request is discarded. */
export async function saveOutcome(
  writer: CompanyWriter,
  outcome: Outcome,
): Promise<void> {
  const { request } = outcome;
  if (!(await deleteRequest(writer.database, request.id))) return;
  const lot = await writer.getRow("lot", request.lotId, {
    includeDeleted: true,
  });

  if (outcome.type === "answer") {
    const { platform } = await writer.getRow("auction", lot.auctionId, {
      includeDeleted: true,
    });
    await writer.updateRow("lot", lot, {
      ...buildAnswerPatch(
        lot,
        outcome.answer,
        request,
        getTitleLimit(platform),
      ),
      aiStatus: "done",
      isAiSample: outcome.isSample,
    });
  } else if (outcome.type === "canceled") {
    await writer.updateRow("lot", lot, { aiStatus: getIdleStatus(lot) });
  } else {
    await writer.updateRow("lot", lot, {
      aiStatus: "failed",
      aiError: outcome.message,
    });
    if (outcome.type === "outage" && request.isBatch)
      await failBatch(writer, request.auctionId, outcome.message);
  }
}
