import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";

import type { TabItem } from "./tab-items";

export function TabButton({
  tab,
  showsLabel,
}: {
  tab: TabItem;
  showsLabel: boolean;
}): ReactNode {
  const contentClasses = tab.isActive ? "text-deep" : "text-white";
  return (
    <Pressable
      role="tab"
      aria-label={tab.name}
      aria-selected={tab.isActive}
      onPress={tab.onPress}
      className={mergeClasses(
        "min-h-11 flex-row items-center gap-2.5 rounded-full px-4 hover:bg-white/15 active:opacity-70 web:focus-visible:outline-tag",
        tab.isActive && "bg-white hover:bg-white",
      )}
    >
      <Icon name={tab.icon} className={contentClasses} />
      {showsLabel && (
        <Text variant="strong" className={contentClasses}>
          {tab.name}
        </Text>
      )}
    </Pressable>
  );
}
