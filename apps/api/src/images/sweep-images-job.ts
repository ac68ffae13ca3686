import { eq } from "drizzle-orm";

import { groupItems } from "@lotwright/core/collections";
import { idSchema } from "@lotwright/core/entities/base";
import type { Database } from "@/api/db/connection";
import { companies } from "@/api/db/schema/accounts";
import { savedPhotos } from "@/api/db/schema/library";
import { photos } from "@/api/db/schema/photos";
import type { Job } from "@/api/jobs/job";
import type { ServerContext } from "@/api/server-context";

import { deleteImage } from "./image-store";

/** Covers writes in progress, and leaves time to recover files after a database restore. */
export const ORPHAN_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** Includes the keys of tombstones, which can still be restored. */
async function listReferencedKeys(
  database: Database,
  companyId: string,
): Promise<Set<string | null>> {
  const rows = await database
    .select({ storageKey: photos.storageKey })
    .from(photos)
    .where(eq(photos.companyId, companyId))
    .unionAll(
      database
        .select({ storageKey: savedPhotos.storageKey })
        .from(savedPhotos)
        .where(eq(savedPhotos.companyId, companyId)),
    );
  return new Set(rows.map(row => row.storageKey));
}

/** Deletes the company's images that no row references and that predate the grace period. */
export async function sweepImages(
  { database, media }: ServerContext,
  companyId: string,
  nowMs: number,
): Promise<void> {
  const objectsByKey = groupItems(
    await media.listObjects(companyId),
    ({ path }) => path.split("/")[1] ?? "",
  );
  const referencedKeys = await listReferencedKeys(database, companyId);
  const cutoffMs = nowMs - ORPHAN_GRACE_PERIOD_MS;

  for (const [key, objects] of objectsByKey) {
    // Other directories, such as imports/, have their own cleanup.
    const isImage = idSchema.safeParse(key).success;
    const isExpired = objects.every(
      ({ modifiedAt }) => modifiedAt.getTime() < cutoffMs,
    );
    if (isImage && isExpired && !referencedKeys.has(key))
      await deleteImage(media, companyId, key);
  }
}

export const sweepImagesJob: Job<unknown> = {
  name: "sweep_images",
  schedule: "30 8 * * 0",
  async run(context, _payload, signal) {
    const rows = await context.database
      .select({ id: companies.id })
      .from(companies);
    for (const { id } of rows) {
      signal.throwIfAborted();
      await sweepImages(context, id, Date.now());
    }
  },
};
