import { getReviewStatus, type ReviewStatus } from "@lotwright/core/describing";
import type { Lot } from "@lotwright/core/entities/lot";
import { createSearchMatcher, normalizeSearchText } from "@lotwright/core/text";
import type { Replica } from "@/lib/sync/replica";

type LotFilter = {
  label: string;
  matches: (lot: Lot, replica: Replica) => boolean;
  dependsOnPhotos?: boolean;
};

export function hasPhotos(lot: Lot, replica: Replica): boolean {
  return replica.countRows("photo", "lotId", lot.id) > 0;
}

function createStatusFilter(
  label: string,
  statuses: ReviewStatus[],
): LotFilter {
  return { label, matches: lot => statuses.includes(getReviewStatus(lot)) };
}

export const LOT_FILTERS = {
  all: { label: "All", matches: () => true },
  toReview: createStatusFilter("To review", [
    "checkWording",
    "suggestion",
    "aiDraft",
    "libraryCopy",
  ]),
  checkWording: createStatusFilter("Check wording", ["checkWording"]),
  aiDraft: createStatusFilter("AI draft", ["aiDraft"]),
  approved: createStatusFilter("Approved", ["approved"]),
  failed: {
    label: "AI failed",
    matches: lot => lot.aiStatus === "failed" && !lot.isApproved,
  },
  noPhotos: {
    label: "No photos",
    matches: (lot, replica) => !hasPhotos(lot, replica),
    dependsOnPhotos: true,
  },
  noText: {
    label: "No text",
    matches: lot => lot.title === "" || lot.description === "",
  },
  sold: { label: "Sold", matches: lot => lot.saleResult === "sold" },
  unsold: { label: "Unsold", matches: lot => lot.saleResult === "unsold" },
} satisfies Record<string, LotFilter>;

export type LotFilterName = keyof typeof LOT_FILTERS;

export const LOT_FILTER_NAMES = Object.keys(LOT_FILTERS) as LotFilterName[];

// Rows are immutable, so a row's search text can be cached by identity.
const searchTextCache = new WeakMap<Lot, string>();

function getSearchText(lot: Lot): string {
  const searchText =
    searchTextCache.get(lot) ??
    normalizeSearchText(
      [
        lot.lotNumber,
        lot.title,
        lot.description,
        lot.barcode,
        lot.location,
      ].join(" "),
    );
  searchTextCache.set(lot, searchText);
  return searchText;
}

type FilterResult = {
  lots: readonly Lot[];
  /** Identifies the inputs other than `lots`. */
  inputKey: string;
  /** Parallel to `lots`. */
  matchFlags: boolean[];
  matchingLots: readonly Lot[];
};

const resultCaches = new WeakMap<Replica, Map<string, FilterResult>>();

/** Lists the matching lots in sale order. Only lots that changed since the last call are tested. */
export function filterLots(
  replica: Replica,
  auctionId: string,
  filterName: LotFilterName,
  query = "",
): readonly Lot[] {
  const filter: LotFilter = LOT_FILTERS[filterName];
  const lots = replica.listRows("lot", "auctionId", auctionId);
  const photoRevision = filter.dependsOnPhotos
    ? replica.getEntityRevision("photo")
    : 0;
  const inputKey = `${photoRevision}/${query}`;

  const resultCache =
    resultCaches.get(replica) ?? new Map<string, FilterResult>();
  resultCaches.set(replica, resultCache);
  // A search has its own entry, so that it does not evict the filter's count.
  const cacheKey = `${auctionId}/${filterName}/${query !== ""}`;
  const cachedResult = resultCache.get(cacheKey);
  const previous =
    cachedResult?.inputKey === inputKey ? cachedResult : undefined;
  if (previous?.lots === lots) return previous.matchingLots;

  const matchesQuery = createSearchMatcher(query);
  const matchFlags = lots.map((lot, index) =>
    previous?.lots[index] === lot
      ? previous.matchFlags[index] === true
      : filter.matches(lot, replica) &&
        (query === "" || matchesQuery(getSearchText(lot))),
  );
  const matchingLots = lots.filter((_lot, index) => matchFlags[index]);
  resultCache.set(cacheKey, { lots, inputKey, matchFlags, matchingLots });
  return matchingLots;
}
