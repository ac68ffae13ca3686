import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { ICON_FONT } from "@/components/ui/icon";
import { subscribeToConnectivity } from "@/lib/device/connectivity";
import { restoreSession } from "@/lib/session/session";
import { useSessionStore } from "@/lib/session/workspace";

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stored session. Returns true once the app can render. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
    ...ICON_FONT,
  });
  const isSessionRestored = useSessionStore(
    state => state.status !== "restoring",
  );
  const [startupError, setStartupError] = useState<unknown>();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    restoreSession().catch(setStartupError);
    return subscribeToConnectivity(() =>
      useSessionStore.getState().workspace?.engine.syncNow(),
    );
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (startupError) throw startupError;
  return isReady;
}
