import { type ReactNode, useState } from "react";
import { View } from "react-native";

import {
  AUCTION_STATUSES,
  type Auction,
  type AuctionStatus,
} from "@lotwright/core/entities/auction";
import { createSearchMatcher, normalizeSearchText } from "@lotwright/core/text";
import { ChipGroup } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/text-field";
import { VirtualList } from "@/components/ui/virtual-list";
import { AUCTION_STATUS_LABELS } from "@/lib/catalog/auction-labels";
import { useLayout } from "@/lib/theme/use-layout";

import { AuctionCard } from "./auction-card";

const COLUMN_COUNTS = { phone: 1, tablet: 2, desktop: 3 };

const STATUS_OPTIONS = [
  { value: null, label: "All" },
  ...AUCTION_STATUSES.map(value => ({
    value,
    label: AUCTION_STATUS_LABELS[value],
  })),
];

type AuctionBrowserProps = {
  auctions: readonly Auction[];
  /** In the order of selection; null unless the user is selecting. */
  selectedIds: string[] | null;
  onSelectionChange: (selectedIds: string[]) => void;
};

export function AuctionBrowser({
  auctions,
  selectedIds,
  onSelectionChange,
}: AuctionBrowserProps): ReactNode {
  const columnCount = COLUMN_COUNTS[useLayout()];
  const [query, setQuery] = useState("");
  const [status, setStatus] = useState<AuctionStatus | null>(null);

  function toggleSelection(auctionId: string): void {
    if (!selectedIds) return;
    onSelectionChange(
      selectedIds.includes(auctionId)
        ? selectedIds.filter(id => id !== auctionId)
        : [...selectedIds, auctionId],
    );
  }

  const matchesQuery = createSearchMatcher(query);
  const matchingAuctions = auctions
    .filter(auction => !selectedIds || auction.status !== "merged")
    .filter(auction => status === null || auction.status === status)
    .filter(auction =>
      matchesQuery(
        normalizeSearchText(`${auction.title} ${auction.description}`),
      ),
    )
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt));

  return (
    <>
      <View className="gap-1.5 px-4 tablet:flex-row tablet:gap-3 tablet:px-6 tablet:pb-2">
        <View className="tablet:max-w-sm tablet:flex-1">
          <SearchField
            label="Search auctions"
            value={query}
            onChange={setQuery}
          />
        </View>
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </View>
      <View className="flex-1 px-2.5 tablet:px-4">
        <VirtualList
          key={columnCount}
          data={matchingAuctions}
          numColumns={columnCount}
          keyExtractor={auction => auction.id}
          renderItem={({ item }) => (
            <AuctionCard
              auction={item}
              isSelected={selectedIds?.includes(item.id)}
              onToggle={() => toggleSelection(item.id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title="No auctions match"
              message="Try other words or another status."
            />
          }
          ListFooterComponent={<View className="h-28" />}
        />
      </View>
    </>
  );
}
