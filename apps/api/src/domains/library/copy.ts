import { randomUUID } from "node:crypto";

import type { ApiInputs } from "@lotwright/core/contract";
import {
  photoContentSchema,
  snapshotSchema,
} from "@lotwright/core/entities/library";
import type { Lot } from "@lotwright/core/entities/lot";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { assignNextLotNumbers } from "@/api/domains/lots/numbering";
import { ImageCopier } from "@/api/images/image-copier";
import type { MemberContext } from "@/api/procedures";

import { getCopySources } from "./queries";

/** Creates `copyCount` consecutive lots from each saved lot, in one transaction. */
export async function copyToAuction(
  context: MemberContext,
  { auctionId, savedLotIds, copyCount = 1 }: ApiInputs["savedLot"]["copy"],
): Promise<Lot[]> {
  const sources = await getCopySources(context.reader, savedLotIds);
  const copies = sources.flatMap(source =>
    Array.from({ length: copyCount }, () => ({
      ...source,
      lotId: randomUUID(),
    })),
  );
  const newLots = copies.map(({ savedLot, lotId }) => ({
    ...snapshotSchema.parse(savedLot),
    id: lotId,
    auctionId,
    isLibraryCopy: true,
  }));
  const copier = new ImageCopier(context);
  const newPhotos = copies.flatMap(({ photos, lotId }) =>
    photos.map((photo, index) => ({
      ...copier.planCopy(photoContentSchema.parse(photo)),
      auctionId,
      lotId,
      sortKey: index + 1,
      position: index + 1,
    })),
  );

  return copier.commitWrite(async writer => {
    const auction = await getWritableAuction(writer, auctionId);
    const pricedLots = newLots.map(lot => ({
      ...lot,
      startingBid: lot.startingBid ?? auction.defaultStartingBid,
    }));
    const lots = await writer.insertRows(
      "lot",
      await assignNextLotNumbers(writer, auction, pricedLots),
    );
    await writer.insertRows("photo", newPhotos);
    for (const savedLot of await writer.getRows("savedLot", savedLotIds))
      await writer.updateRow("savedLot", savedLot, {
        useCount: savedLot.useCount + copyCount,
      });
    return lots;
  });
}
