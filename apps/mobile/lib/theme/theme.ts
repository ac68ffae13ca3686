import { useColorScheme } from "react-native";

import { createPersistedStore } from "@/lib/persisted-store";
import { type ColorToken, PALETTES } from "@/styles/tokens";

export type ThemeName = "light" | "dark";
export type ThemePreference = ThemeName | "system";

export const useThemeStore = createPersistedStore<{
  preference: ThemePreference;
}>("theme", { preference: "system" });

export function useThemeName(): ThemeName {
  const preference = useThemeStore(state => state.preference);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  return preference === "system" ? systemTheme : preference;
}

/** Resolves a token for a prop that takes a color and not a class name. */
export function useThemeColor(token: ColorToken): string {
  return `hsl(${PALETTES[useThemeName()][token].replaceAll(" ", ", ")})`;
}
