import type { RefObject } from "react";
import type { View } from "react-native";

/** Wheel events exist only on the web. */
export function useWheelZoom(
  _viewRef: RefObject<View | null>,
  _onZoom: (factor: number) => void,
): void {}
