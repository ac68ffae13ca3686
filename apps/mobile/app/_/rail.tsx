import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandGradient } from "@/components/brand/brand-gradient";
import { Logo } from "@/components/brand/logo";
import { SyncStatus } from "@/components/sync/sync-status";
import { Text } from "@/components/ui/text";
import { useLayout } from "@/lib/theme/use-layout";

import { ShortcutsButton } from "./shortcuts-button";
import { TabButton } from "./tab-button";
import { useTabItems } from "./tab-items";

export function Rail({ activeTabName }: { activeTabName?: string }): ReactNode {
  const tabs = useTabItems(activeTabName);
  const insets = useSafeAreaInsets();
  const isDesktop = useLayout() === "desktop";

  return (
    <View
      role="navigation"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingBottom: insets.bottom,
      }}
    >
      <BrandGradient />
      <View className="absolute inset-0 bg-deep/50" />
      <View className="flex-1 gap-6 px-3.5 py-6 desktop:w-[220px]">
        <View className="min-h-8 flex-row items-center gap-2.5 px-2.5">
          <Logo height={22} />
          {isDesktop && (
            <Text variant="title" className="text-white text-xl">
              Lotwright
            </Text>
          )}
        </View>
        <View role="tablist" className="flex-1 gap-1">
          {tabs.map(tab => (
            <TabButton key={tab.name} tab={tab} showsLabel={isDesktop} />
          ))}
        </View>
        {isDesktop && (
          <View className="px-3">
            <ShortcutsButton />
            <SyncStatus colorClassName="text-white" />
          </View>
        )}
      </View>
    </View>
  );
}
