import { and, eq, gt, isNull } from "drizzle-orm";

import { listProtectedFields } from "@lotwright/core/authorship";
import { AI_TEXT_FIELDS, compareLots } from "@lotwright/core/entities/lot";
import { CompanyReader } from "@/api/db/company-reader";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { Database } from "@/api/db/connection";
import type { StoredRow } from "@/api/db/entity-tables";
import { runWrite } from "@/api/db/run-write";
import { lots } from "@/api/db/schema/lots";
import { photos } from "@/api/db/schema/photos";
import { enqueueJob, type Job } from "@/api/jobs/job";

import { addLotsToBatch } from "./commands";

type AutoDescribePayload = {
  companyId: string;
  auctionId: string;
  /** A member who has closed the camera, so that their last lot is finished too. */
  finishedMemberId?: string;
};

/** A photographer who adds nothing for this long has finished their last lot. */
const IDLE_TIMEOUT_MS = 60_000;
const IDLE_POLL_INTERVAL_MS = 10_000;
const DEBOUNCE_MS = 500;

function enqueueAutoDescribe(
  database: Database,
  payload: AutoDescribePayload,
  delayMs: number,
): Promise<void> {
  return enqueueJob(database, autoDescribeJob, payload, {
    // With `delayMs` in the key, an idle poll cannot postpone a debounced run.
    jobKey: `auto-describe:${payload.auctionId}:${delayMs}`,
    delayMs,
  });
}

/** Call after adding a photo. Enqueues the job if the auction has the switch on. */
export async function scheduleAutoDescribe(
  writer: CompanyWriter,
  auctionId: string,
): Promise<void> {
  const { database, companyId } = writer;
  const auction = await writer.findRow("auction", auctionId);
  if (auction?.isAutoDescribeEnabled)
    await enqueueAutoDescribe(database, { companyId, auctionId }, DEBOUNCE_MS);
}

export async function finishShooting(
  reader: CompanyReader,
  auctionId: string,
  finishedMemberId: string,
): Promise<void> {
  const { database, companyId } = reader;
  const auction = await reader.getRow("auction", auctionId);
  if (auction.isAutoDescribeEnabled)
    await enqueueJob(database, autoDescribeJob, {
      companyId,
      auctionId,
      finishedMemberId,
    });
}

function getAddedVersion(photo: StoredRow<"photo">): number {
  return photo.fieldStamps.lotId?.version ?? 0;
}

/** Lists the photos added since the switch was turned on, oldest first. */
async function listNewPhotos(
  reader: CompanyReader,
  auction: StoredRow<"auction">,
): Promise<StoredRow<"photo">[]> {
  const enabledVersion =
    auction.fieldStamps.isAutoDescribeEnabled?.version ?? 0;
  const changedPhotos = await reader.listRows(
    "photo",
    and(eq(photos.auctionId, auction.id), gt(photos.version, enabledVersion)),
  );
  return changedPhotos
    .filter(photo => getAddedVersion(photo) > enabledVersion)
    .sort((left, right) => getAddedVersion(left) - getAddedVersion(right));
}

/** Lists the lot that each photographer is still shooting. */
function listActiveLotIds(
  newPhotos: StoredRow<"photo">[],
  finishedMemberId?: string,
): string[] {
  const lastPhotoByMember = new Map(
    newPhotos.map(photo => [photo.fieldStamps.lotId?.memberId, photo]),
  );
  if (finishedMemberId) lastPhotoByMember.delete(finishedMemberId);
  return [...lastPhotoByMember.values()]
    .filter(photo => Date.now() - Date.parse(photo.updatedAt) < IDLE_TIMEOUT_MS)
    .map(photo => photo.lotId);
}

/** Queues each newly photographed lot once its photographer has moved on. */
export const autoDescribeJob: Job<AutoDescribePayload> = {
  name: "auto_describe",

  async run({ database }, payload) {
    const { companyId, auctionId, finishedMemberId } = payload;
    const reader = new CompanyReader(database, companyId);
    const auction = await reader.findRow("auction", auctionId);
    if (!auction?.isAutoDescribeEnabled) return;

    const newPhotos = await listNewPhotos(reader, auction);
    const activeLotIds = listActiveLotIds(newPhotos, finishedMemberId);
    const finishedLotIds = new Set(
      newPhotos
        .map(photo => photo.lotId)
        .filter(lotId => !activeLotIds.includes(lotId)),
    );

    await runWrite(database, { companyId, memberId: null }, async writer => {
      // An undescribed lot with an aiBatchId was stopped, and stays stopped.
      const undescribedLots = await writer.listRows(
        "lot",
        and(
          eq(lots.auctionId, auctionId),
          eq(lots.aiStatus, "none"),
          isNull(lots.aiBatchId),
        ),
      );
      const readyLots = undescribedLots
        .filter(lot => finishedLotIds.has(lot.id) && !lot.isApproved)
        .filter(lot => listProtectedFields(lot).length < AI_TEXT_FIELDS.length)
        .sort(compareLots);
      await addLotsToBatch(
        writer,
        await writer.getRow("auction", auctionId),
        readyLots,
        false,
      );
    });
    if (activeLotIds.length > 0)
      await enqueueAutoDescribe(
        database,
        { companyId, auctionId },
        IDLE_POLL_INTERVAL_MS,
      );
  },
};
