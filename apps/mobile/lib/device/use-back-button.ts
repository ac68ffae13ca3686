import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Runs `onBack` for Android's back button on the focused screen. Null keeps the default. */
export function useBackButton(onBack: (() => void) | null): void {
  const isEnabled = useIsFocused() && onBack !== null;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      handleBackPress,
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
