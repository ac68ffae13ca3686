import {
  createStaticNavigation,
  DefaultTheme,
  getStateFromPath,
  type ParamListBase,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { type ReactNode, useEffect, useRef } from "react";

import { getApiBaseUrl } from "@/lib/api/base-url";
import { useSessionStore } from "@/lib/session/workspace";
import { useThemeColor } from "@/lib/theme/theme";

import { RootStack } from "./routes";

type LinkedState = ReturnType<typeof getStateFromPath>;

const StaticNavigation = createStaticNavigation(RootStack);
const HOME_STATE = { routes: [{ name: "Tabs" }] };

function requiresSession(state: LinkedState): boolean {
  return (
    (state?.routes.at(-1)?.name ?? "") in
    RootStack.config.groups.SignedIn.screens
  );
}

/** Stacks a linked screen on its parents, so that Back works after a reload. */
function addParentRoutes(state: LinkedState): LinkedState {
  const linkedRoute = state?.routes.at(-1);
  if (!linkedRoute || linkedRoute.name === "Tabs") return state;

  const { auctionId }: { auctionId?: string } = linkedRoute.params ?? {};
  const auctionRoutes =
    auctionId && linkedRoute.name !== "Auction"
      ? [{ name: "Auction", params: { auctionId } }]
      : [];
  return { routes: [...HOME_STATE.routes, ...auctionRoutes, linkedRoute] };
}

/** With `startsAtHome`, the link that opened the app is ignored. */
export function Navigation({
  startsAtHome,
}: {
  startsAtHome: boolean;
}): ReactNode {
  const background = useThemeColor("background");
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const isSignedIn = useSessionStore(state => state.status === "signedIn");
  // The target of a link that was opened while signed out.
  const deferredState = useRef<LinkedState>(undefined);

  useEffect(() => {
    if (!isSignedIn || !deferredState.current) return;
    navigationRef.resetRoot(deferredState.current);
    deferredState.current = undefined;
  }, [isSignedIn, navigationRef]);

  const resolveLink: typeof getStateFromPath = (path, options) => {
    const state = getStateFromPath(path, options);
    if (!requiresSession(state)) return state;
    if (useSessionStore.getState().status === "signedIn")
      return addParentRoutes(state);
    if (path !== "/") deferredState.current = addParentRoutes(state);
    return undefined;
  };

  return (
    <StaticNavigation
      ref={navigationRef}
      initialState={startsAtHome ? HOME_STATE : undefined}
      linking={{
        enabled: true,
        prefixes: [createURL("/"), getApiBaseUrl()],
        getStateFromPath: resolveLink,
      }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
      documentTitle={{ enabled: false }}
    />
  );
}
