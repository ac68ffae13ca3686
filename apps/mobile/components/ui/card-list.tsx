import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { VirtualList } from "./virtual-list";

type CardListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A virtualized list whose rows look like one Card. `header` scrolls with it. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
}: CardListProps<Item>): ReactNode {
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<View className="h-16" />}
      renderItem={({ item, index }) => (
        <View
          className={mergeClasses(
            "overflow-hidden border-line border-x border-t bg-card",
            index === 0 && "rounded-t-2xl",
            index === items.length - 1 && "rounded-b-2xl border-b",
          )}
        >
          {renderItem(item)}
        </View>
      )}
    />
  );
}
