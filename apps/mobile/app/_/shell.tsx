import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from "@react-navigation/native";
import { PortalHost } from "@rn-primitives/portal";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ChoiceDialogHost } from "@/components/ui/choice-dialog";
import { useFocusHistory } from "@/components/ui/focus-history";
import { ToastHost } from "@/components/ui/toast-host";
import { TopLayer } from "@/components/ui/top-layer";
import { useWidgetKeys } from "@/components/ui/widget-keys";
import { useAnnouncedLocation } from "@/lib/presence/hooks";
import { useLayout } from "@/lib/theme/use-layout";

import { Rail } from "./rail";

const FULL_WINDOW_SCREENS = [
  "Camera",
  "PhotoEditor",
  "Review",
  "SavedPhotoEditor",
  "Scanner",
];

/** Surrounds the stack with the rail, and hosts dialogs and toasts above it. */
export function Shell({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  useAnnouncedLocation(state.routes[state.index]?.params);
  useWidgetKeys();
  useFocusHistory();
  const tabsRoute = state.routes.find(route => route.name === "Tabs");
  const screenName = state.routes[state.index]?.name ?? "";
  const isFullWindow = FULL_WINDOW_SCREENS.includes(screenName);
  const hasRail = useLayout() !== "phone" && !isFullWindow;

  return (
    <View className="flex-1 flex-row bg-background">
      {tabsRoute && hasRail && (
        <Rail
          activeTabName={
            screenName === "SavedLot"
              ? "Library"
              : getFocusedRouteNameFromRoute(tabsRoute)
          }
        />
      )}
      <View role="main" className="flex-1">
        {children}
      </View>
      <ChoiceDialogHost />
      <PortalHost />
      <TopLayer>
        <ToastHost />
      </TopLayer>
    </View>
  );
}
