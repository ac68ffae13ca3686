import { randomUUID } from "node:crypto";

import { eq, inArray } from "drizzle-orm";

import { groupItems } from "@lotwright/core/collections";
import {
  photoContentSchema,
  snapshotSchema,
} from "@lotwright/core/entities/library";
import { compareLots, type Lot } from "@lotwright/core/entities/lot";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyReader } from "@/api/db/company-reader";
import type { CompanyWriter } from "@/api/db/company-writer";
import { consigners } from "@/api/db/schema/consigners";
import { photos } from "@/api/db/schema/photos";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { assignNextLotNumbers } from "@/api/domains/lots/numbering";
import { ImageCopier } from "@/api/images/image-copier";
import type { MemberContext } from "@/api/procedures";

import { listRelistings } from "./relistings";

/** Maps each consigner id of `lots` to the target auction's consigner with the same code, created if missing. */
async function copyConsigners(
  writer: CompanyWriter,
  lots: Lot[],
  auctionId: string,
): Promise<Map<string | null, string>> {
  const sourceIds = lots.flatMap(lot => lot.consignerId ?? []);
  const sources = await writer.listRows(
    "consigner",
    inArray(consigners.id, sourceIds),
  );
  const targets = await writer.listRows(
    "consigner",
    eq(consigners.auctionId, auctionId),
  );
  const targetsByCode = new Map(targets.map(target => [target.code, target]));
  const targetIds = new Map<string | null, string>();

  for (const { id, code, name, note, commissionPct } of sources) {
    const target =
      targetsByCode.get(code) ??
      (await writer.insertRow("consigner", {
        auctionId,
        code,
        name,
        note,
        commissionPct,
      }));
    // An imported consigner has its code as its name, which matches any name.
    const distinctNames = new Set([
      code,
      name.toUpperCase(),
      target.name.toUpperCase(),
    ]);
    if (distinctNames.size > 2)
      throw createApiError(
        "CONFLICT",
        `The code ${code} is ${name} here but ${target.name} in that auction. Change one of the codes first.`,
      );
    targetsByCode.set(code, target);
    targetIds.set(id, target.id);
  }
  return targetIds;
}

/** Drops the lots that have a live copy in any auction. Throws if none remain. */
async function excludeRelistedLots(
  reader: CompanyReader,
  lots: Lot[],
): Promise<Lot[]> {
  const relistings = await listRelistings(reader, lots);
  const relistedIds = new Set(relistings.map(({ lotId }) => lotId));
  const auctionTitles = new Set(
    relistings.map(({ auctionTitle }) => auctionTitle),
  );
  const remainingLots = lots.filter(lot => !relistedIds.has(lot.id));
  if (remainingLots.length === 0)
    throw createApiError(
      "CONFLICT",
      `Already relisted in ${[...auctionTitles].join(", ")}`,
    );
  return remainingLots;
}

/** Copies unsold lots to the end of another auction, without their results. Skips those already relisted. */
export async function relistLots(
  context: MemberContext,
  lotIds: string[],
  auctionId: string,
): Promise<Lot[]> {
  const { reader } = context;
  const selectedLots = (await reader.getRows("lot", [...new Set(lotIds)])).sort(
    compareLots,
  );
  if (
    selectedLots.some(
      lot => lot.saleResult !== "unsold" || lot.auctionId === auctionId,
    )
  )
    throw createApiError(
      "BAD_REQUEST",
      "Only unsold lots can be relisted, and only in another auction",
    );

  const lots = await excludeRelistedLots(reader, selectedLots);
  const sourcePhotos = await reader.listRows(
    "photo",
    inArray(
      photos.lotId,
      lots.map(lot => lot.id),
    ),
  );
  if (sourcePhotos.some(photo => !photo.storageKey))
    throw createApiError(
      "CONFLICT",
      "Some photos of these lots are still uploading",
    );

  const photosByLotId = groupItems(sourcePhotos, photo => photo.lotId);
  const copies = lots.map(lot => ({ lot, lotId: randomUUID() }));
  const copier = new ImageCopier(context);
  const newPhotos = copies.flatMap(({ lot, lotId }) =>
    (photosByLotId.get(lot.id) ?? []).map(photo => ({
      ...copier.planCopy(photoContentSchema.parse(photo)),
      auctionId,
      lotId,
      sortKey: photo.position,
      position: photo.position,
    })),
  );

  return copier.commitWrite(async writer => {
    const auction = await getWritableAuction(writer, auctionId);
    // A concurrent request may have committed while the images were copied.
    if ((await excludeRelistedLots(writer, lots)).length < lots.length)
      throw createApiError(
        "CONFLICT",
        "A colleague just relisted some of these lots. Try again.",
      );
    const consignerIds = await copyConsigners(writer, lots, auctionId);
    const newLots = copies.map(({ lot, lotId }) => ({
      ...snapshotSchema.parse(lot),
      id: lotId,
      auctionId,
      consignerId: consignerIds.get(lot.consignerId),
      origins: [
        {
          auctionId: lot.auctionId,
          lotNumber: lot.lotNumber,
          relistedLotId: lot.id,
        },
      ],
      reserve: lot.reserve,
      location: lot.location,
      privateNotes: lot.privateNotes,
      aiFields: lot.aiFields,
      isAiSample: lot.isAiSample,
      isApproved: lot.isApproved,
    }));
    const insertedLots = await writer.insertRows(
      "lot",
      await assignNextLotNumbers(writer, auction, newLots),
    );
    await writer.insertRows("photo", newPhotos);
    return insertedLots;
  });
}
