import { useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { getEngine } from "@/lib/session/workspace";

import { Screen } from "./screen";
import { ScreenHeader, TabHeader } from "./screen-header";

type UnavailableProps = {
  reason: "loading" | "unavailable" | "notFound" | "forbidden";
};

/** Explains why content is not shown. A ScopeStatus other than "ready" is a valid `reason`. */
export function UnavailableState({ reason }: UnavailableProps): ReactNode {
  switch (reason) {
    case "loading":
      return (
        <View className="px-1 tablet:px-3">
          <ListSkeleton />
        </View>
      );
    case "unavailable":
      return (
        <EmptyState
          icon="cloud-off"
          title={NEEDS_CONNECTION_MESSAGE}
          message="This has not been downloaded to this device yet."
        >
          <Button
            icon="refresh-cw"
            label="Retry"
            onPress={() => getEngine().syncNow()}
          />
        </EmptyState>
      );
    case "notFound":
      return (
        <EmptyState
          icon="search-x"
          title="Nothing here"
          message="It may have been deleted, or the link may be wrong."
        />
      );
    case "forbidden":
      return (
        <EmptyState
          icon="lock"
          title="Not part of your role"
          message="Ask an administrator if you need this."
        />
      );
  }
}

export function UnavailableScreen({ reason }: UnavailableProps): ReactNode {
  const isTab = useNavigationState(state => state.type === "tab");
  const route = useRoute();
  return (
    <Screen>
      {isTab ? (
        <TabHeader title={route.name} />
      ) : (
        <ScreenHeader title="Lotwright" />
      )}
      <UnavailableState reason={reason} />
    </Screen>
  );
}
