import { randomUUID } from "node:crypto";

import { and, eq, lt, or } from "drizzle-orm";

import { chunkItems } from "@lotwright/core/collections";
import type { EntityName } from "@lotwright/core/entities";
import { getPurgeCutoff } from "@lotwright/core/retention";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { Database } from "@/api/db/connection";
import { getEntityTable } from "@/api/db/entity-tables";
import { runWrite } from "@/api/db/run-write";
import { auctions } from "@/api/db/schema/auctions";
import { savedLots, savedPhotos } from "@/api/db/schema/library";
import { lots } from "@/api/db/schema/lots";
import { photos } from "@/api/db/schema/photos";
import { deleteImage } from "@/api/images/image-store";
import { enqueueJob, type Job } from "@/api/jobs/job";

/** Foreign keys cascade from each of these to the rows that it contains. */
const PURGED_ENTITIES: EntityName[] = [
  "auction",
  "lot",
  "photo",
  "consigner",
  "pickListItem",
  "savedLot",
  "savedPhoto",
  "folder",
];
const IMAGES_PER_JOB = 200;

export const deleteImagesJob: Job<{
  companyId: string;
  storageKeys: string[];
}> = {
  name: "delete_images",
  async run({ media }, { companyId, storageKeys }) {
    for (const storageKey of storageKeys)
      await deleteImage(media, companyId, storageKey);
  },
};

async function listCompaniesToPurge(
  database: Database,
  cutoff: string,
): Promise<Set<string>> {
  const companyIds = new Set<string>();
  for (const table of PURGED_ENTITIES.map(getEntityTable)) {
    const rows = await database
      .selectDistinct({ companyId: table.companyId })
      .from(table)
      .where(lt(table.deletedAt, cutoff));
    for (const { companyId } of rows) companyIds.add(companyId);
  }
  return companyIds;
}

/** Lists the keys of the photos that expired themselves or whose container did. */
async function listExpiredStorageKeys(
  { database, companyId }: CompanyWriter,
  cutoff: string,
): Promise<string[]> {
  const photoRows = await database
    .select({ storageKey: photos.storageKey })
    .from(photos)
    .innerJoin(lots, eq(lots.id, photos.lotId))
    .innerJoin(auctions, eq(auctions.id, lots.auctionId))
    .where(
      and(
        eq(photos.companyId, companyId),
        or(
          lt(photos.deletedAt, cutoff),
          lt(lots.deletedAt, cutoff),
          lt(auctions.deletedAt, cutoff),
        ),
      ),
    );
  const savedPhotoRows = await database
    .select({ storageKey: savedPhotos.storageKey })
    .from(savedPhotos)
    .innerJoin(savedLots, eq(savedLots.id, savedPhotos.savedLotId))
    .where(
      and(
        eq(savedPhotos.companyId, companyId),
        or(lt(savedPhotos.deletedAt, cutoff), lt(savedLots.deletedAt, cutoff)),
      ),
    );
  return [...photoRows, ...savedPhotoRows].flatMap(row => row.storageKey ?? []);
}

async function purgeCompany(
  writer: CompanyWriter,
  cutoff: string,
): Promise<void> {
  const { database, companyId } = writer;
  // Jobs exist only if the transaction commits, so no surviving row loses its file.
  const expiredKeys = await listExpiredStorageKeys(writer, cutoff);
  for (const storageKeys of chunkItems(expiredKeys, IMAGES_PER_JOB))
    await enqueueJob(database, deleteImagesJob, { companyId, storageKeys });
  for (const table of PURGED_ENTITIES.map(getEntityTable))
    await database
      .delete(table)
      .where(and(eq(table.companyId, companyId), lt(table.deletedAt, cutoff)));

  // A device that never pulled the tombstones must pull from the start.
  const company = await writer.getRow("company", companyId);
  await writer.updateRow("company", company, { syncEpoch: randomUUID() });
}

/** Permanently removes the rows and files whose retention period has ended. */
export const purgeDeletedJob: Job<unknown> = {
  name: "purge_deleted",
  schedule: "45 7 * * *",
  async run({ database }) {
    const cutoff = getPurgeCutoff();
    for (const companyId of await listCompaniesToPurge(database, cutoff))
      await runWrite(database, { companyId, memberId: null }, writer =>
        purgeCompany(writer, cutoff),
      );
  },
};
