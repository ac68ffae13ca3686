import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useThemeColor } from "@/lib/theme/theme";

/** Fills its parent, behind the siblings that follow it. */
export function BrandGradient(): ReactNode {
  const topColor = useThemeColor("sky");
  const bottomColor = useThemeColor("deep");
  return (
    <LinearGradient
      colors={[topColor, bottomColor]}
      style={StyleSheet.absoluteFill}
    />
  );
}
