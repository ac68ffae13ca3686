import { colorScheme } from "nativewind";
import { useLayoutEffect } from "react";

import { useThemeName } from "./theme";

/** Sets the root class, which on the web does not follow the system by itself. */
export function useAppliedTheme(): void {
  const themeName = useThemeName();
  useLayoutEffect(() => colorScheme.set(themeName), [themeName]);
}
