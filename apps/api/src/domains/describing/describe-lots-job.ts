import { sql } from "drizzle-orm";

import { CompanyReader } from "@/api/db/company-reader";
import type { Database } from "@/api/db/connection";
import { runWrite } from "@/api/db/run-write";
import type { DescriptionRequest } from "@/api/db/schema/description-requests";
import { enqueueJob, type Job } from "@/api/jobs/job";
import type { ServerContext } from "@/api/server-context";

import {
  loadRequestPrompt,
  markLotRunning,
  type Outcome,
  runRequest,
  saveOutcome,
} from "./outcome";
import { readPromptImages } from "./prompt";
import {
  claimNextRequest,
  listUnclaimedRequests,
  releaseClaims,
  type WorkerSlot,
} from "./request-queue";

export const SLOTS_PER_AUCTION = 3;
/** After this long a slot yields its worker, so that other auctions get a turn. */
const TIME_SLICE_MS = 10_000;
const UPLOAD_POLL_INTERVAL_MS = 1000;
const PRERENDERED_LOT_COUNT = 2 * SLOTS_PER_AUCTION;

/** The slot's own job queue keeps it to one run at a time across processes. */
function enqueueSlot(
  database: Database,
  slot: WorkerSlot,
  delayMs = 0,
): Promise<void> {
  const queueName = `describe:${slot.auctionId}:${slot.slotIndex}`;
  return enqueueJob(database, describeLotsJob, slot, {
    queueName,
    jobKey: queueName,
    delayMs,
  });
}

export async function enqueueAuctionSlots(
  { database, companyId }: CompanyReader,
  auctionId: string,
): Promise<void> {
  for (let slotIndex = 0; slotIndex < SLOTS_PER_AUCTION; slotIndex += 1)
    await enqueueSlot(database, { companyId, auctionId, slotIndex });
}

/** Caches the images of the next lots. The slots share them out by `queuedVersion`, which is consecutive in a batch. */
async function prerenderNextImages(
  { database, media, logger }: ServerContext,
  slot: WorkerSlot,
): Promise<void> {
  try {
    const reader = new CompanyReader(database, slot.companyId);
    const requests = await listUnclaimedRequests(
      database,
      slot.auctionId,
      PRERENDERED_LOT_COUNT,
    );
    for (const { queuedVersion, lotId } of requests) {
      if (queuedVersion % SLOTS_PER_AUCTION === slot.slotIndex)
        await readPromptImages(reader, media, lotId);
    }
  } catch (error) {
    logger.warn({ err: error }, "Prerendering prompt images failed");
  }
}

function saveProgress(
  database: Database,
  { companyId, auctionId }: WorkerSlot,
  outcome?: Outcome,
  startedRequest?: DescriptionRequest,
): Promise<void> {
  return database.transaction(async transaction => {
    // The slots queue here, so a person's edit waits for at most one of them at the company lock.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${`describe:${auctionId}`}))`,
    );
    await runWrite(transaction, { companyId, memberId: null }, async writer => {
      if (outcome) await saveOutcome(writer, outcome);
      if (startedRequest) await markLotRunning(writer, startedRequest);
    });
  });
}

/** Describes an auction's queued lots, one at a time, for one time slice. */
export const describeLotsJob: Job<WorkerSlot> = {
  name: "describe_lots",

  async run(context, slot, signal) {
    const { database } = context;
    const deadline = Date.now() + TIME_SLICE_MS;
    await releaseClaims(database, slot);

    let lastOutcome: Outcome | undefined;
    while (Date.now() < deadline && lastOutcome?.type !== "outage") {
      const request = await claimNextRequest(database, slot);
      if (!request) break;
      // The model is idle until the prompt is loaded, so nothing else runs first.
      const pendingPrompt = loadRequestPrompt(context, slot.companyId, request);
      await Promise.allSettled([pendingPrompt]);
      // The previous lot is saved and the next one prepared while the model works.
      [lastOutcome] = await Promise.all([
        runRequest(context, request, pendingPrompt, signal),
        saveProgress(database, slot, lastOutcome, request).then(() =>
          prerenderNextImages(context, slot),
        ),
      ]);
    }
    if (lastOutcome) await saveProgress(database, slot, lastOutcome);

    const [nextRequest] = await listUnclaimedRequests(
      database,
      slot.auctionId,
      1,
    );
    if (nextRequest)
      await enqueueSlot(
        database,
        slot,
        lastOutcome ? 0 : UPLOAD_POLL_INTERVAL_MS,
      );
  },
};
