import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { IconButton } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { SearchField } from "@/components/ui/text-field";
import {
  filterLots,
  LOT_FILTER_NAMES,
  LOT_FILTERS,
  type LotFilterName,
} from "@/lib/catalog/lot-filters";
import { useReplica } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";

type LotFilterBarProps = {
  auctionId: string;
  query: string;
  filterName: LotFilterName;
  onQueryChange: (query: string) => void;
  onFilterChange: (filterName: LotFilterName) => void;
};

export function LotFilterBar({
  auctionId,
  query,
  filterName,
  onQueryChange,
  onFilterChange,
}: LotFilterBarProps): ReactNode {
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const showsSearch =
    useLayout() !== "phone" || isSearchRequested || query !== "";
  const counts = useReplica(
    useShallow(replica =>
      LOT_FILTER_NAMES.map(name => filterLots(replica, auctionId, name).length),
    ),
  );

  const options = LOT_FILTER_NAMES.map((name, index) => ({
    value: name,
    label: `${LOT_FILTERS[name].label} ${counts[index]}`,
  })).filter(
    (option, index) => counts[index] !== 0 || option.value === filterName,
  );

  return (
    <>
      {showsSearch && (
        <SearchField
          label="Search lots"
          value={query}
          onChange={onQueryChange}
          autoFocus={isSearchRequested}
        />
      )}
      <View className="flex-row gap-1">
        <View className="flex-1">
          <ChipGroup
            label="Show"
            options={options}
            value={filterName}
            onChange={onFilterChange}
          />
        </View>
        {!showsSearch && (
          <IconButton
            variant="ghost"
            icon="search"
            label="Search lots"
            onPress={() => setIsSearchRequested(true)}
          />
        )}
      </View>
    </>
  );
}
