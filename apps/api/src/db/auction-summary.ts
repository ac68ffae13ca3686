import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";

import type { EntityName } from "@lotwright/core/entities";

import type { CompanyWriter, RowWrite } from "./company-writer";
import { lots } from "./schema/lots";
import { photos } from "./schema/photos";

const COVER_PHOTO_COUNT = 4;

/** The fields that `lotCount` and `coverPhotos` are computed from. */
const SUMMARY_SOURCE_FIELDS: Partial<Record<EntityName, string[]>> = {
  lot: ["auctionId", "lotNumber", "deletedAt"],
  photo: ["lotId", "position", "storageKey", "rotation", "crop", "deletedAt"],
};

function isSummarySource({ entity, fields }: RowWrite): boolean {
  const sourceFields = SUMMARY_SOURCE_FIELDS[entity];
  if (!sourceFields) return false;
  return fields === null || fields.some(field => sourceFields.includes(field));
}

/** Recomputes the denormalized fields of each auction that `writer` affected. */
export async function refreshAuctionSummaries(
  writer: CompanyWriter,
): Promise<void> {
  const auctionIds = new Set(
    writer.writes.filter(isSummarySource).flatMap(write => write.scopes),
  );

  for (const auctionId of auctionIds) {
    const liveLotFilter = and(
      eq(lots.auctionId, auctionId),
      isNull(lots.deletedAt),
    );
    const lotCount = await writer.database.$count(lots, liveLotFilter);
    const coverPhotos = await writer.database
      .select({
        storageKey: sql<string>`${photos.storageKey}`,
        rotation: photos.rotation,
        crop: photos.crop,
      })
      .from(lots)
      .innerJoin(photos, eq(photos.lotId, lots.id))
      .where(
        and(
          liveLotFilter,
          eq(photos.position, 1),
          isNull(photos.deletedAt),
          isNotNull(photos.storageKey),
        ),
      )
      .orderBy(lots.sortKey, lots.lotNumber)
      .limit(COVER_PHOTO_COUNT);

    const auction = await writer.getRow("auction", auctionId, {
      includeDeleted: true,
    });
    await writer.updateRow("auction", auction, { lotCount, coverPhotos });
  }
}
