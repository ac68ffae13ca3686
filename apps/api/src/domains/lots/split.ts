import type { ApiInputs } from "@lotwright/core/contract";
import { snapshotSchema } from "@lotwright/core/entities/library";
import { type Lot, lotSchema } from "@lotwright/core/entities/lot";
import type { Photo } from "@lotwright/core/entities/photo";
import { createApiError } from "@lotwright/core/errors";
import {
  getSplitLotNumbers,
  SPLIT_NUMBERS_MESSAGE,
} from "@lotwright/core/split";
import type { CompanyWriter } from "@/api/db/company-writer";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { listLotPhotos } from "@/api/domains/photos/queries";

import { listAuctionLots } from "./queries";

type SplitInput = ApiInputs["lot"]["split"];

/** The fields that a new part inherits. Result, hammer price and approval are excluded. */
const inheritedFieldsSchema = lotSchema
  .pick({
    auctionId: true,
    sortKey: true,
    reserve: true,
    consignerId: true,
    location: true,
    privateNotes: true,
    aiFields: true,
    isAiSample: true,
    origins: true,
  })
  .extend(snapshotSchema.shape);

/** Maps each listed photo's id to the index of its part. */
function mapPhotosToParts(
  parts: SplitInput["parts"],
  lotPhotos: Photo[],
): Map<string, number> {
  const partIndexes = new Map<string, number>();
  for (const [partIndex, { photoIds }] of parts.entries()) {
    for (const photoId of photoIds) {
      if (!lotPhotos.some(photo => photo.id === photoId))
        throw createApiError(
          "BAD_REQUEST",
          "One of those photos is not in this lot",
        );
      if (partIndexes.has(photoId))
        throw createApiError("BAD_REQUEST", "A photo can go to only one part");
      partIndexes.set(photoId, partIndex);
    }
  }
  return partIndexes;
}

/** The original keeps its id as the first part, and every photo that `parts` omits. */
export async function splitLot(
  writer: CompanyWriter,
  { id, parts }: SplitInput,
): Promise<Lot[]> {
  const original = await writer.getRow("lot", id);
  await getWritableAuction(writer, original.auctionId);
  const lotPhotos = await listLotPhotos(writer, id);
  const partIndexes = mapPhotosToParts(parts, lotPhotos);
  const auctionLots = await listAuctionLots(writer, original.auctionId);
  const lotNumbers = getSplitLotNumbers(
    original.lotNumber,
    parts.length,
    auctionLots.map(lot => lot.lotNumber),
  );
  if (!lotNumbers) throw createApiError("BAD_REQUEST", SPLIT_NUMBERS_MESSAGE);

  const inheritedFields = inheritedFieldsSchema.parse(original);
  const partLots: Lot[] = [];
  for (const [partIndex, lotNumber] of lotNumbers.entries()) {
    const lot =
      partIndex === 0
        ? await writer.updateRow("lot", original, { lotNumber })
        : await writer.insertRow("lot", { ...inheritedFields, lotNumber });
    const partPhotos = lotPhotos.filter(
      photo => (partIndexes.get(photo.id) ?? 0) === partIndex,
    );
    await writer.updateRows(
      "photo",
      partPhotos.map((row, index) => ({
        row,
        patch: { lotId: lot.id, position: index + 1 },
      })),
    );
    partLots.push(lot);
  }
  return partLots;
}
