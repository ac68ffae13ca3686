import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { type LayoutChangeEvent, View } from "react-native";

import { chunkItems } from "@lotwright/core/collections";
import type { SavedLot } from "@lotwright/core/entities/library";
import type { FolderNode } from "@lotwright/core/library/tree";
import type { Size } from "@lotwright/core/photo-geometry";
import { VirtualList, type VirtualListRef } from "@/components/ui/virtual-list";

import { FolderCard } from "./folder-card";
import {
  EmptyLibrary,
  FoldersHeading,
  SavedLotsHeading,
} from "./list-sections";
import { SavedLotItem } from "./saved-lot-item";
import type { BrowserState } from "./use-browser-state";
import { useIsFirstFrame } from "./use-is-first-frame";
import { useViewPreferences } from "./view-preferences";

const MIN_COLUMN_COUNT = 2;
const MIN_CARD_WIDTH = 165;
const MIN_CARD_HEIGHT = 165;
const MIN_LIST_ROW_HEIGHT = 80;
/** FlashList lays out all of its data on each change, so it gets one page at a time. */
const PAGE_SIZE = 120;

/** Each list item is a whole row, since FlashList's own grid mislays items of mixed spans. */
type Row =
  | { type: "foldersHeading" | "savedLotsHeading" }
  | { type: "folders"; nodes: FolderNode[] }
  | { type: "savedLots"; savedLots: SavedLot[] };

function buildRows(
  folderChunks: FolderNode[][],
  lotChunks: SavedLot[][],
): Row[] {
  const rows: Row[] = [];
  if (folderChunks.length > 0) rows.push({ type: "foldersHeading" });
  for (const nodes of folderChunks) rows.push({ type: "folders", nodes });
  if (lotChunks.length > 0) rows.push({ type: "savedLotsHeading" });
  for (const savedLots of lotChunks)
    rows.push({ type: "savedLots", savedLots });
  return rows;
}

function GridRow({
  cells,
  columnCount,
}: {
  cells: ReactNode[];
  columnCount: number;
}): ReactNode {
  return (
    <View className="flex-row">
      {[...Array(columnCount).keys()].map(columnIndex => (
        <View key={columnIndex} className="flex-1">
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  );
}

function ItemGrid({
  browser,
  size,
}: {
  browser: BrowserState;
  size: Size;
}): ReactNode {
  const { isGrid, sortOrder } = useViewPreferences();
  const listRef = useRef<VirtualListRef<Row>>(null);
  const [lotLimit, setLotLimit] = useState(PAGE_SIZE);
  const { currentNode, query, isSearching, visibleLots } = browser;

  const contentKey = [currentNode.id, sortOrder, query].join();
  const resetScroll = useEffectEvent((_contentKey: string) => {
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    setLotLimit(PAGE_SIZE);
  });
  useEffect(() => resetScroll(contentKey), [contentKey]);

  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(size.width / MIN_CARD_WIDTH),
  );
  const lotColumnCount = isGrid ? columnCount : 1;
  // A folder appears sooner if its offscreen rows mount one frame later.
  const isOpeningFolder = useIsFirstFrame(currentNode.id);
  const screenRowCount = Math.ceil(
    size.height / (isGrid ? MIN_CARD_HEIGHT : MIN_LIST_ROW_HEIGHT),
  );
  const lotCount = isOpeningFolder ? screenRowCount * lotColumnCount : lotLimit;
  const rows = buildRows(
    chunkItems(isSearching ? [] : currentNode.children, columnCount),
    chunkItems(visibleLots.slice(0, lotCount), lotColumnCount),
  );

  function renderFolder(node: FolderNode): ReactNode {
    return <FolderCard node={node} browser={browser} />;
  }

  function renderSavedLot(savedLot: SavedLot): ReactNode {
    return (
      <SavedLotItem savedLot={savedLot} isGrid={isGrid} browser={browser} />
    );
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row.type) {
      case "foldersHeading":
        return <FoldersHeading />;
      case "savedLotsHeading":
        return <SavedLotsHeading browser={browser} />;
      case "folders":
        return (
          <GridRow
            cells={row.nodes.map(renderFolder)}
            columnCount={columnCount}
          />
        );
      case "savedLots":
        return (
          <GridRow
            cells={row.savedLots.map(renderSavedLot)}
            columnCount={lotColumnCount}
          />
        );
    }
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      getItemType={row => row.type}
      renderItem={renderRow}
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
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers reports a width of 0 on the web.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View
      role="region"
      aria-label="Library contents"
      className="mx-[11px] flex-1 tablet:mx-[19px]"
      onLayout={handleLayout}
    >
      <ItemGrid browser={browser} size={size} />
    </View>
  );
}
