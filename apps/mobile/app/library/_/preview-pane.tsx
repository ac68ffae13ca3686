import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionBar } from "@/components/layout/screen";
import { SavedLotActions } from "@/components/library/saved-lot-actions";
import { SavedLotEditor } from "@/components/library/saved-lot-editor";
import { EmptyState } from "@/components/ui/empty-state";
import { useRow } from "@/lib/sync/hooks";

import type { BrowserState } from "./use-browser-state";

export function PreviewPane({ browser }: { browser: BrowserState }): ReactNode {
  const savedLot = useRow("savedLot", browser.previewId);
  if (browser.tree.savedLots.length === 0) return null;

  return (
    <View
      role="region"
      aria-label="Saved lot"
      className="w-1/3 min-w-80 max-w-xl border-line border-l bg-card pt-6"
    >
      {savedLot ? (
        <SavedLotEditor savedLot={savedLot} />
      ) : (
        <EmptyState
          icon="mouse-pointer-click"
          title="Choose a saved lot"
          message="See and edit it here. Drag it onto a folder to move it."
        />
      )}
      {savedLot && !browser.isSelecting && (
        <ActionBar>
          <SavedLotActions savedLots={[savedLot]} copyLabel="Copy to auction" />
        </ActionBar>
      )}
    </View>
  );
}
