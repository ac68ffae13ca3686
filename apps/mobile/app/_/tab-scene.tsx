import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

/** On the web, an inactive tab is only covered, so it would still take keyboard focus. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View className={mergeClasses("flex-1", !isFocused && "web:invisible")}>
      {children}
    </View>
  );
}
