import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactNode, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

export type VirtualListRef<Item> = FlashListRef<Item>;

const NO_SCROLL_ANCHORING = { disabled: true };
/** FlashList's default on phones. Its web default renders twice as many offscreen rows. */
const DRAW_DISTANCE = 250;

/**
 * Layout events are asynchronous, and FlashList's handler throws if the data shrank
 * below the index that it captured. The cell therefore calls only its current handler.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}

/**
 * The app's FlashList. It mutates its layout table while rendering, so `data` must not
 * come from a render that React can discard (a transition or `useDeferredValue`).
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
    />
  );
}
