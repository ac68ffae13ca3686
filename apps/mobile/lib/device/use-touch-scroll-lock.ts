import type { RefObject } from "react";
import type { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

/** On phones, an active gesture already cancels the scrolling around it. */
export function useTouchScrollLock(
  _viewRef: RefObject<View | null>,
  _isLocked: SharedValue<boolean>,
): void {}
