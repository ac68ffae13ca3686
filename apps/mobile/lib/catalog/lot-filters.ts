import { getReviewStatus, type ReviewStatus } from "@lotwright/core/describing";
import type { Lot } from "@lotwright/core/entities/lot";
import { createSearchMatcher, normalizeSearchText } from "@lotwright/core/text";
import type { Replica } from "@/lib/sync/replica";

type LotFilter = {
  label: string;
  matches: (lot: Lot, replica: Replica) => boolean;
};

export function hasPhotos(lot: Lot, replica: Replica): boolean {
  return replica.listRows("photo", "lotId", lot.id).length > 0;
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
  },
  noText: {
    label: "No text",
    matches: lot => lot.title === "" || lot.description === "",
  },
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

export function filterLots(
  replica: Replica,
  auctionId: string,
  filterName: LotFilterName,
  query = "",
): Lot[] {
  const filter: LotFilter = LOT_FILTERS[filterName];
  const matchesQuery = createSearchMatcher(query);
  return replica
    .listRows("lot", "auctionId", auctionId)
    .filter(
      lot =>
        filter.matches(lot, replica) &&
        (query === "" || matchesQuery(getSearchText(lot))),
    );
}
