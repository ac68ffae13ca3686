import { isDescriptionPending, type Lot } from "@lotwright/core/entities/lot";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyWriter } from "@/api/db/company-writer";
import { getWritableLot } from "@/api/domains/lots/queries";
import { listLotPhotos } from "@/api/domains/photos/commands";
import { enqueueJob } from "@/api/jobs/job";

import { describeLotJob } from "./describe-lot-job";

/** Marks the lot as queued and adds its job in the same transaction. */
export async function queueDescription(
  writer: CompanyWriter,
  lotId: string,
  overwrite: boolean,
): Promise<Lot> {
  const { lot } = await getWritableLot(writer, lotId);
  if (isDescriptionPending(lot)) return lot;

  const lotPhotos = await listLotPhotos(writer, lotId);
  if (lotPhotos.length === 0)
    throw createApiError(
      "BAD_REQUEST",
      "Add a photo first, so that there is something to describe",
    );

  const queuedLot = await writer.updateRow("lot", lot, {
    aiStatus: "queued",
    aiError: null,
  });
  await enqueueJob(writer.database, describeLotJob, {
    companyId: writer.companyId,
    lotId,
    queuedVersion: queuedLot.version,
    overwrite,
  });
  return queuedLot;
}
