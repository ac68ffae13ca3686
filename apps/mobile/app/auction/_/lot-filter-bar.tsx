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
} from "@/lib/catalog/lot-filters";
import {
  updateLotListState,
  useLotListState,
} from "@/lib/catalog/lot-list-store";
import { useWritePermission } from "@/lib/session/hooks";
import { useReplica } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";

export function LotFilterBar({ auctionId }: { auctionId: string }): ReactNode {
  const { query, filterName, selectedIds } = useLotListState(auctionId);
  const canEdit = useWritePermission("lot.edit", auctionId);
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const layout = useLayout();
  const showsSearch = layout !== "phone" || isSearchRequested || query !== "";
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
          onChange={value => updateLotListState(auctionId, { query: value })}
          autoFocus={isSearchRequested}
        />
      )}
      <View className="flex-row gap-1">
        <View className="flex-1">
          <ChipGroup
            label="Show"
            options={options}
            value={filterName}
            onChange={value =>
              updateLotListState(auctionId, { filterName: value })
            }
            isWrapping={layout === "desktop"}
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
        {canEdit && (
          <IconButton
            variant="ghost"
            icon="list-checks"
            label="Select lots"
            disabled={selectedIds !== null}
            onPress={() =>
              updateLotListState(auctionId, { selectedIds: new Set() })
            }
          />
        )}
      </View>
    </>
  );
}
