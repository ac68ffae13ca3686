import {
  createStaticNavigation,
  DefaultTheme,
  getStateFromPath,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { ReactNode } from "react";

import { useThemeColor } from "@/lib/theme/theme";

import { RootStack } from "./routes";

const StaticNavigation = createStaticNavigation(RootStack);

/** Stacks a linked screen on its parents, so that Back works after a reload. */
const getStackedState: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const linkedRoute = state?.routes.at(-1);
  if (!linkedRoute || linkedRoute.name === "Tabs") return state;

  const { auctionId }: { auctionId?: string } = linkedRoute.params ?? {};
  const auctionRoutes =
    auctionId && linkedRoute.name !== "Auction"
      ? [{ name: "Auction", params: { auctionId } }]
      : [];
  return { routes: [{ name: "Tabs" }, ...auctionRoutes, linkedRoute] };
};

export function Navigation(): ReactNode {
  const background = useThemeColor("background");
  return (
    <StaticNavigation
      linking={{
        enabled: true,
        prefixes: [createURL("/")],
        getStateFromPath: getStackedState,
      }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
      documentTitle={{ enabled: false }}
    />
  );
}
