import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_LIBRARY_BATCH_SIZE } from "@lotwright/core/entities/library";
import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { showToast } from "@/lib/toast";

import type { BrowserState } from "./use-browser-state";

function SectionHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center justify-between pl-[5px]">
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function FoldersHeading(): ReactNode {
  return <SectionHeading title="Folders" />;
}

export function SavedLotsHeading({
  browser,
}: {
  browser: BrowserState;
}): ReactNode {
  const { visibleLots, selectedIds, setSelectedIds } = browser;

  function selectVisibleLots(): void {
    const ids = new Set([...selectedIds, ...visibleLots.map(({ id }) => id)]);
    if (ids.size > MAX_LIBRARY_BATCH_SIZE)
      showToast({
        message: `Selected the first ${MAX_LIBRARY_BATCH_SIZE} lots`,
      });
    setSelectedIds(new Set([...ids].slice(0, MAX_LIBRARY_BATCH_SIZE)));
  }

  return (
    <SectionHeading
      title={
        browser.isSearching
          ? formatCount(visibleLots.length, "match", "matches")
          : "Saved lots"
      }
    >
      {browser.isSelecting && (
        <Button
          variant="ghost"
          label="Select all"
          className="px-2"
          onPress={selectVisibleLots}
        />
      )}
    </SectionHeading>
  );
}

export function EmptyLibrary({
  browser,
}: {
  browser: BrowserState;
}): ReactNode {
  if (browser.isSearching)
    return (
      <EmptyState
        icon="search"
        title="No saved lots match"
        message="Try fewer words, or the barcode."
      />
    );
  if (browser.currentNode.id)
    return (
      <EmptyState
        icon="folder-open"
        title="This folder is empty"
        message="Move saved lots here, or choose it when you save a lot."
      />
    );
  return (
    <EmptyState
      icon="bookmark"
      title="No saved lots yet"
      message="Press the bookmark on any lot to keep its text and photos for your next sale."
    />
  );
}
