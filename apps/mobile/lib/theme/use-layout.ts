import { useWindowDimensions } from "react-native";

import { BREAKPOINTS } from "@/styles/tokens";

export type Layout = "phone" | "tablet" | "desktop";

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINTS.desktop) return "desktop";
  return width >= BREAKPOINTS.tablet ? "tablet" : "phone";
}
