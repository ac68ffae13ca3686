import { useNavigation } from "@react-navigation/native";

import { hasPermission } from "@lotwright/core/permissions";
import type { IconName } from "@/components/ui/icon";
import { useCurrentMember } from "@/lib/session/hooks";

const TABS = [
  { name: "Auctions", icon: "gavel", permission: "company.read" },
  { name: "Library", icon: "bookmark", permission: "library.manage" },
  { name: "Team", icon: "users-round", permission: "company.manage" },
  { name: "Settings", icon: "settings", permission: "company.read" },
] as const;

export type TabItem = {
  name: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
};

/** Lists the tabs that the member's role may see. */
export function useTabItems(activeTabName = "Auctions"): TabItem[] {
  const navigation = useNavigation();
  const { role } = useCurrentMember();

  return TABS.filter(tab => hasPermission(role, tab.permission)).map(
    ({ name, icon }) => ({
      name,
      icon,
      isActive: name === activeTabName,
      onPress: () =>
        navigation.navigate("Tabs", { screen: name }, { pop: true }),
    }),
  );
}
