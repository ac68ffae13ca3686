import { useLayoutEffect } from "react";
import { Appearance } from "react-native";

import { useThemeStore } from "./theme";

/** Overrides the app's appearance, which NativeWind and system controls follow. */
export function useAppliedTheme(): void {
  const preference = useThemeStore(state => state.preference);
  useLayoutEffect(() => {
    Appearance.setColorScheme(
      preference === "system" ? "unspecified" : preference,
    );
  }, [preference]);
}
