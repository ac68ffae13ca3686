import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";

export const useTabBarStore = create(() => ({ isHidden: false }));

/** Hides the phone's floating tabs while the caller is mounted on the focused screen. */
export function useHiddenTabBar(): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    useTabBarStore.setState({ isHidden: isFocused });
    return () => useTabBarStore.setState({ isHidden: false });
  }, [isFocused]);
}
