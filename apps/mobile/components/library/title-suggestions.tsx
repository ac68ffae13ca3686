import { type ReactNode, useDeferredValue, useState } from "react";
import { Keyboard, Pressable, View } from "react-native";

import {
  getSavedLotTitle,
  type SavedLot,
} from "@lotwright/core/entities/library";
import type { Lot } from "@lotwright/core/entities/lot";
import { getSuggestionPatch } from "@lotwright/core/library/suggestion";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { updateLot } from "@/lib/catalog/lot-actions";
import { useLibrarySearch } from "@/lib/library/use-library-search";
import { useLibraryTree } from "@/lib/library/use-library-tree";

import { SavedLotCover } from "./saved-lot-cover";

const MIN_QUERY_LENGTH = 3;
const MAX_SUGGESTIONS = 3;

function SuggestionList({
  lot,
  onDismiss,
}: {
  lot: Lot;
  onDismiss: () => void;
}): ReactNode {
  const matches = useLibrarySearch(useLibraryTree("mostUsed"), lot.title);
  if (!matches?.length) return null;

  function applySuggestion(savedLot: SavedLot): void {
    // The title input shows its draft until it loses focus.
    Keyboard.dismiss();
    void updateLot(lot, getSuggestionPatch(lot, savedLot));
    onDismiss();
  }

  return (
    <Card className="pb-1">
      <View className="flex-row items-center pl-3">
        <Text variant="label" className="flex-1 text-muted">
          From your library
        </Text>
        <IconButton
          variant="ghost"
          icon="x"
          label="Hide suggestions"
          onPress={onDismiss}
        />
      </View>
      {matches.slice(0, MAX_SUGGESTIONS).map(savedLot => (
        <Pressable
          key={savedLot.id}
          role="button"
          aria-label={`Use ${getSavedLotTitle(savedLot)}`}
          onPress={() => applySuggestion(savedLot)}
          className="flex-row items-center gap-3 px-3 py-1.5 hover:bg-tint/50 active:bg-tint web:-outline-offset-2"
        >
          <SavedLotCover savedLotId={savedLot.id} className="size-11" />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {getSavedLotTitle(savedLot)}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {savedLot.description}
            </Text>
          </View>
        </Pressable>
      ))}
    </Card>
  );
}

/** Offers library matches while a title is typed in a lot that opened without one. */
export function TitleSuggestions({ lot }: { lot: Lot }): ReactNode {
  const [isEnabled, setIsEnabled] = useState(lot.title === "");
  // Deferred, so that indexing a large library does not delay the keystroke.
  const isVisible = useDeferredValue(
    isEnabled &&
      lot.description === "" &&
      lot.title.trim().length >= MIN_QUERY_LENGTH,
  );
  return (
    isVisible && (
      <SuggestionList lot={lot} onDismiss={() => setIsEnabled(false)} />
    )
  );
}
