import type { RefObject } from "react";
import type { View } from "react-native";

// Drag and drop between views exists only on the web; phones move items by menu.

export function useDragSource(
  _viewRef: RefObject<View | null>,
  _itemId: string | null,
): void {}

/** Returns true while an item is dragged over the view. */
export function useDropTarget(
  _viewRef: RefObject<View | null>,
  _onDrop: (itemId: string) => void,
): boolean {
  return false;
}
