import { and, eq, gte } from "drizzle-orm";

import type { Lot } from "@lotwright/core/entities/lot";
import {
  advanceNextLotNumber,
  findFreeLotNumber,
  getLotSortKey,
} from "@lotwright/core/lot-number";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { lots } from "@/api/db/schema/lots";

type NumberRequest = { lotNumber?: string; fallbackLotNumber?: number };

async function listLotNumbersFrom(
  writer: CompanyWriter,
  auctionId: string,
  start: number,
): Promise<string[]> {
  const laterLots = await writer.listRows(
    "lot",
    and(eq(lots.auctionId, auctionId), gte(lots.sortKey, start)),
  );
  return laterLots.map(lot => lot.lotNumber);
}

async function findNextLotNumber(
  writer: CompanyWriter,
  auction: StoredRow<"auction">,
  minimum = 1,
): Promise<string> {
  const start = Math.max(auction.nextLotNumber, minimum);
  return findFreeLotNumber(
    start,
    await listLotNumbersFrom(writer, auction.id, start),
  );
}

/** Gives each of `newLots` the auction's next free number, and advances its sequence. */
export async function assignNextLotNumbers<NewLot>(
  writer: CompanyWriter,
  auction: StoredRow<"auction">,
  newLots: NewLot[],
): Promise<(NewLot & Pick<Lot, "lotNumber" | "sortKey">)[]> {
  let { nextLotNumber } = auction;
  const usedNumbers = await listLotNumbersFrom(
    writer,
    auction.id,
    nextLotNumber,
  );
  const numberedLots = [];
  for (const newLot of newLots) {
    const lotNumber = findFreeLotNumber(nextLotNumber, usedNumbers);
    usedNumbers.push(lotNumber);
    nextLotNumber = advanceNextLotNumber(nextLotNumber, lotNumber);
    numberedLots.push({
      ...newLot,
      lotNumber,
      sortKey: getLotSortKey(lotNumber),
    });
  }
  await writer.updateRow("auction", auction, { nextLotNumber });
  return numberedLots;
}

/**
 * Chooses a new lot's number. A number without `fallbackLotNumber` was chosen
 * by a person and is never changed; the unique index rejects a duplicate.
 */
export async function chooseLotNumber(
  writer: CompanyWriter,
  auction: StoredRow<"auction">,
  { lotNumber, fallbackLotNumber }: NumberRequest,
): Promise<Pick<Lot, "lotNumber" | "renumberedFrom">> {
  if (lotNumber === undefined) {
    return {
      lotNumber: await findNextLotNumber(writer, auction),
      renumberedFrom: null,
    };
  }
  if (fallbackLotNumber !== undefined) {
    const [duplicate] = await writer.listRows(
      "lot",
      and(eq(lots.auctionId, auction.id), eq(lots.lotNumber, lotNumber)),
    );
    if (duplicate) {
      return {
        lotNumber: await findNextLotNumber(writer, auction, fallbackLotNumber),
        renumberedFrom: lotNumber,
      };
    }
  }
  return { lotNumber, renumberedFrom: null };
}

/** Advances the auction's sequence past `lotNumber` and returns the lot's number columns. */
export async function claimLotNumber(
  writer: CompanyWriter,
  auction: StoredRow<"auction">,
  lotNumber: string,
): Promise<Pick<Lot, "lotNumber" | "sortKey">> {
  await writer.updateRow("auction", auction, {
    nextLotNumber: advanceNextLotNumber(auction.nextLotNumber, lotNumber),
  });
  return { lotNumber, sortKey: getLotSortKey(lotNumber) };
}
