import { memo, type ReactNode, useRef } from "react";
import { Pressable, View } from "react-native";

import {
  formatUseCount,
  getSavedLotTitle,
  type SavedLot,
} from "@lotwright/core/entities/library";
import { formatFolderPath } from "@lotwright/core/library/tree";
import { formatEstimate } from "@lotwright/core/money";
import { SavedLotCover } from "@/components/library/saved-lot-cover";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { useDragSource } from "@/lib/device/use-drag-and-drop";
import { useCurrency } from "@/lib/session/hooks";

import type { BrowserState } from "./use-browser-state";

type SummaryProps = {
  savedLot: SavedLot;
  isGrid: boolean;
  folderLabel?: string;
};

const SavedLotSummary = memo(function SavedLotSummary({
  savedLot,
  isGrid,
  folderLabel,
}: SummaryProps): ReactNode {
  const estimate = formatEstimate(savedLot, useCurrency()) ?? "No estimate";
  return (
    <>
      <SavedLotCover
        savedLotId={savedLot.id}
        className={isGrid ? "aspect-[3/2] rounded-none" : "size-14"}
      />
      <View className={isGrid ? "px-2.5 py-2" : "flex-1"}>
        <Text variant="strong" numberOfLines={1}>
          {getSavedLotTitle(savedLot)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {isGrid ? estimate : `${estimate} · ${formatUseCount(savedLot)}`}
        </Text>
        {folderLabel !== undefined && (
          <View className="flex-row items-center gap-1">
            <Icon name="folder" size={13} className="text-primary" />
            <Text
              variant="caption"
              numberOfLines={1}
              className="flex-1 text-primary"
            >
              {folderLabel}
            </Text>
          </View>
        )}
      </View>
    </>
  );
});

function SelectionMark({
  isSelected,
  isGrid,
}: {
  isSelected: boolean;
  isGrid: boolean;
}): ReactNode {
  return (
    <View
      className={mergeClasses(
        "size-6 items-center justify-center rounded-full border-2",
        isGrid ? "bg-black/30" : "border-muted",
        isSelected && "border-primary bg-primary",
        isGrid && "border-white",
      )}
    >
      {isSelected && (
        <Icon name="check" size={14} className="text-on-primary" />
      )}
    </View>
  );
}

type SavedLotItemProps = {
  savedLot: SavedLot;
  isGrid: boolean;
  browser: BrowserState;
};

/** A card in the grid, or a row in the list. */
export function SavedLotItem({
  savedLot,
  isGrid,
  browser,
}: SavedLotItemProps): ReactNode {
  const { id, folderId } = savedLot;
  const viewRef = useRef<View>(null);
  useDragSource(viewRef, id);
  const title = getSavedLotTitle(savedLot);
  const isSelected = browser.selectedIds.has(id);
  const isHighlighted = browser.isSelecting
    ? isSelected
    : browser.previewId === id;
  const folderPath = browser.tree.nodesById.get(folderId)?.path ?? [];
  const toggleSelection = (): void => browser.toggleSelection(id);

  return (
    <View className="m-[5px] justify-center">
      <Pressable
        ref={viewRef}
        role="button"
        aria-label={title}
        onPress={
          browser.isSelecting ? toggleSelection : () => browser.openSavedLot(id)
        }
        onLongPress={toggleSelection}
        className={mergeClasses(
          "overflow-hidden rounded-2xl border border-line bg-card hover:border-primary active:opacity-70",
          !isGrid && "flex-row items-center gap-3 p-2 pr-11",
        )}
      >
        <SavedLotSummary
          savedLot={savedLot}
          isGrid={isGrid}
          folderLabel={
            browser.isSearching ? formatFolderPath(folderPath) : undefined
          }
        />
      </Pressable>
      {isHighlighted && (
        <View className="pointer-events-none absolute inset-0 rounded-2xl border-2 border-primary" />
      )}
      <Pressable
        role="checkbox"
        aria-label={`Select ${title}`}
        aria-checked={isSelected}
        onPress={toggleSelection}
        className={mergeClasses(
          "absolute right-0 size-11 items-center justify-center rounded-full active:opacity-70",
          isGrid && "top-0",
        )}
      >
        <SelectionMark isSelected={isSelected} isGrid={isGrid} />
      </Pressable>
    </View>
  );
}
