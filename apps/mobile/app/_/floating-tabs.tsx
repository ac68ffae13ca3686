import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabBarStore } from "@/lib/tab-bar";
import { useLayout } from "@/lib/theme/use-layout";

import { TabButton } from "./tab-button";
import { useTabItems } from "./tab-items";

/** The phone's navigation. Wider layouts have the rail instead. */
export function FloatingTabs({
  activeTabName,
}: {
  activeTabName?: string;
}): ReactNode {
  const tabs = useTabItems(activeTabName);
  const bottom = Math.max(useSafeAreaInsets().bottom, 20);
  const { isHidden } = useTabBarStore();
  if (useLayout() !== "phone" || isHidden) return null;

  return (
    <View
      role="tablist"
      className="absolute flex-row gap-0.5 self-center rounded-full bg-sky p-1.5 shadow-black/30 shadow-lg"
      style={{ bottom }}
    >
      {tabs.map(tab => (
        <TabButton key={tab.name} tab={tab} showsLabel={tab.isActive} />
      ))}
    </View>
  );
}
