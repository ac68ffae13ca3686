import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { type LayoutChangeEvent, View } from "react-native";

import type { SavedLot } from "@lotwright/core/entities/library";
import type { FolderNode } from "@lotwright/core/library/tree";
import { VirtualList, type VirtualListRef } from "@/components/ui/virtual-list";

import { FolderCard } from "./folder-card";
import {
  EmptyLibrary,
  FoldersHeading,
  SavedLotsHeading,
} from "./list-sections";
import { SavedLotItem } from "./saved-lot-item";
import type { BrowserState } from "./use-browser-state";
import { useViewPreferences } from "./view-preferences";

const MIN_COLUMN_COUNT = 2;
const MIN_CARD_WIDTH = 165;
/** FlashList lays out all of its data on each change, so it gets one page at a time. */
const PAGE_SIZE = 120;

type Item = { key: string } & (
  | { type: "foldersHeading" | "savedLotsHeading" }
  | { type: "folder"; node: FolderNode }
  | { type: "savedLot"; savedLot: SavedLot }
);

function buildItems(nodes: FolderNode[], savedLots: SavedLot[]): Item[] {
  const items: Item[] = [];
  if (nodes.length > 0) items.push({ key: "folders", type: "foldersHeading" });
  for (const node of nodes)
    items.push({ key: String(node.id), type: "folder", node });
  if (savedLots.length > 0)
    items.push({ key: "savedLots", type: "savedLotsHeading" });
  for (const savedLot of savedLots)
    items.push({ key: savedLot.id, type: "savedLot", savedLot });
  return items;
}

function ItemGrid({
  browser,
  columnCount,
}: {
  browser: BrowserState;
  columnCount: number;
}): ReactNode {
  const { isGrid, sortOrder } = useViewPreferences();
  const listRef = useRef<VirtualListRef<Item>>(null);
  const [lotLimit, setLotLimit] = useState(PAGE_SIZE);
  const { currentNode, query, isSearching, visibleLots } = browser;

  const contentKey = [currentNode.id, sortOrder, query].join();
  const resetScroll = useEffectEvent((_contentKey: string) => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setLotLimit(PAGE_SIZE);
  });
  useEffect(() => resetScroll(contentKey), [contentKey]);

  function renderItem({ item }: { item: Item }): ReactElement {
    switch (item.type) {
      case "foldersHeading":
        return <FoldersHeading />;
      case "savedLotsHeading":
        return <SavedLotsHeading browser={browser} />;
      case "folder":
        return <FolderCard node={item.node} browser={browser} />;
      case "savedLot":
        return (
          <SavedLotItem
            savedLot={item.savedLot}
            isGrid={isGrid}
            browser={browser}
          />
        );
    }
  }

  const folderNodes = isSearching ? [] : currentNode.children;
  // FlashList caches layouts by index, so a card at a heading's former index keeps
  // a full-width height. The key changes whenever the span at any index does.
  const layoutKey = [columnCount, isGrid, folderNodes.length].join();

  return (
    <VirtualList
      key={layoutKey}
      ref={listRef}
      data={buildItems(folderNodes, visibleLots.slice(0, lotLimit))}
      numColumns={columnCount}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      overrideItemLayout={(layout, { type }) => {
        const isCard = type === "folder" || (type === "savedLot" && isGrid);
        layout.span = isCard ? 1 : columnCount;
      }}
      renderItem={renderItem}
      onEndReached={() =>
        lotLimit < visibleLots.length && setLotLimit(lotLimit + PAGE_SIZE)
      }
      onEndReachedThreshold={2}
      ListEmptyComponent={<EmptyLibrary browser={browser} />}
      ListFooterComponent={<View className="h-28" />}
    />
  );
}

export function LibraryList({ browser }: { browser: BrowserState }): ReactNode {
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers reports a width of 0 on the web.
    if (layout.width > 0)
      setColumnCount(
        Math.max(MIN_COLUMN_COUNT, Math.floor(layout.width / MIN_CARD_WIDTH)),
      );
  }

  return (
    <View
      role="region"
      aria-label="Library contents"
      className="mx-[11px] flex-1 tablet:mx-[19px]"
      onLayout={handleLayout}
    >
      <ItemGrid browser={browser} columnCount={columnCount} />
    </View>
  );
}
