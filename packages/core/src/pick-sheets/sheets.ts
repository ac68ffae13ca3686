import { getFirstItem, groupItems } from "../collections";
import { compareLots, type Lot } from "../entities/lot";
import type { PickListItem } from "../entities/pick-list-item";
import { compareNaturally, normalizeLotNumber } from "../lot-number";
import { createSearchMatcher, normalizeSearchText } from "../text";

export type PickLine = {
  item: PickListItem;
  lotNumber: string;
  title: string;
  location: string;
};

export type PickSheet = {
  bidderNumber: string;
  bidderName: string;
  lines: PickLine[];
};

/** Makes "007" equal to "7", since a spreadsheet drops leading zeros. */
export function getBidderKey({
  bidderNumber,
}: {
  bidderNumber: string;
}): string {
  return normalizeLotNumber(bidderNumber);
}

/** Groups `items` by bidder, in bidder order, with each bidder's lots in sale order. */
export function buildPickSheets(
  items: readonly PickListItem[],
  lots: readonly Lot[],
): PickSheet[] {
  const lotsById = new Map(lots.map(lot => [lot.id, lot]));

  function buildLine(item: PickListItem): PickLine {
    const lot = lotsById.get(item.lotId ?? "");
    return {
      item,
      lotNumber: lot?.lotNumber ?? item.lotNumber,
      title: lot ? lot.title || "Untitled lot" : "Not in this catalog",
      location: lot?.location ?? "",
    };
  }

  return [...groupItems(items, getBidderKey).values()]
    .map(bidderItems => ({
      bidderNumber: getFirstItem(bidderItems).bidderNumber,
      bidderName: bidderItems.find(item => item.bidderName)?.bidderName ?? "",
      lines: bidderItems.map(buildLine).sort(compareLots),
    }))
    .sort((left, right) =>
      compareNaturally(left.bidderNumber, right.bidderNumber),
    );
}

/** Finds bidders by number or name. An exact number excludes partial matches. */
export function searchPickSheets(
  sheets: PickSheet[],
  query: string,
): PickSheet[] {
  const exactMatch = sheets.find(
    sheet => getBidderKey(sheet) === getBidderKey({ bidderNumber: query }),
  );
  if (exactMatch) return [exactMatch];
  const matchesQuery = createSearchMatcher(query);
  return sheets.filter(({ bidderNumber, bidderName }) =>
    matchesQuery(normalizeSearchText(`${bidderNumber} ${bidderName}`)),
  );
}

export function formatPickProgress(items: readonly PickListItem[]): string {
  return `${items.filter(item => item.picked).length} of ${items.length} picked`;
}
