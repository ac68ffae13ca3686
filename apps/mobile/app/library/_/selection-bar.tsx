import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/screen";
import { SavedLotActions } from "@/components/library/saved-lot-actions";
import { IconButton } from "@/components/ui/button";
import { useHiddenTabBar } from "@/lib/tab-bar";

import type { BrowserState } from "./use-browser-state";

export function SelectionBar({
  browser,
}: {
  browser: BrowserState;
}): ReactNode {
  const { selectedLots, targetAuctionId } = browser;
  const clearSelection = (): void => browser.setSelectedIds(null);
  useHiddenTabBar();

  return (
    <ActionBar>
      <IconButton icon="x" label="Clear selection" onPress={clearSelection} />
      <SavedLotActions
        savedLots={selectedLots}
        copyLabel={
          selectedLots.length > 0
            ? `Copy ${selectedLots.length} to auction`
            : "Select lots to copy"
        }
        targetAuctionId={targetAuctionId}
        onCompleted={clearSelection}
        onDeleted={clearSelection}
      />
    </ActionBar>
  );
}
