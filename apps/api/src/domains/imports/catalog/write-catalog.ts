import { deriveAuthorshipPatch } from "@lotwright/core/authorship";
import { resolveLotDefaults } from "@lotwright/core/entities/auction";
import type { Lot } from "@lotwright/core/entities/lot";
import {
  advanceNextLotNumber,
  getLotSortKey,
} from "@lotwright/core/lot-number";
import type { CompanyWriter, NewRow, RowUpdate } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";

import type { ImportTarget } from "../plan";
import type { LotRecord } from "./lot-records";

export type LotWrite = {
  record: LotRecord;
  /** Undefined for a new lot. */
  existingLot?: StoredRow<"lot">;
  patch: Partial<Lot>;
  /** Undefined leaves the lot's consigner unchanged. */
  consigner?: LotRecord["consigner"];
};

export function listNewConsigners(
  writes: LotWrite[],
  target: ImportTarget,
): NonNullable<LotWrite["consigner"]>[] {
  const knownCodes = new Set(target.consigners.map(({ code }) => code));
  const newConsigners = [];
  for (const { consigner } of writes) {
    if (!consigner || knownCodes.has(consigner.code)) continue;
    knownCodes.add(consigner.code);
    newConsigners.push(consigner);
  }
  return newConsigners;
}

export async function writeCatalog(
  writer: CompanyWriter,
  auction: StoredRow<"auction">,
  writes: LotWrite[],
  target: ImportTarget,
): Promise<void> {
  const auctionId = auction.id;
  const newConsigners = await writer.insertRows(
    "consigner",
    listNewConsigners(writes, target).map(consigner => ({
      ...consigner,
      auctionId,
    })),
  );
  const consignerIds = new Map(
    [...target.consigners, ...newConsigners].map(({ code, id }) => [code, id]),
  );

  const newLots: NewRow<"lot">[] = [];
  const updates: RowUpdate<"lot">[] = [];
  let { nextLotNumber } = auction;
  for (const { record, existingLot, patch, consigner } of writes) {
    const { lotNumber } = record;
    const values = {
      ...patch,
      consignerId: consigner && consignerIds.get(consigner.code),
    };
    if (existingLot) {
      updates.push({
        row: existingLot,
        patch: { ...values, ...deriveAuthorshipPatch(existingLot, patch) },
      });
    } else {
      newLots.push({
        ...values,
        ...resolveLotDefaults(auction, values),
        auctionId,
        lotNumber,
        sortKey: getLotSortKey(lotNumber),
      });
      nextLotNumber = advanceNextLotNumber(nextLotNumber, lotNumber);
    }
  }
  await writer.insertRows("lot", newLots);
  await writer.updateRows("lot", updates);
  await writer.updateRow("auction", auction, { nextLotNumber });
}
