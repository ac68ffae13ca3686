import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useSessionStore } from "@/lib/session/workspace";
import { useAppliedTheme } from "@/lib/theme/use-applied-theme";

import { ErrorBoundary } from "./_/error-boundary";
import { useStartup } from "./_/use-startup";
import { Navigation } from "./navigation";

const queryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: "always" } },
});

// One member's cached responses must not be shown to the next.
useSessionStore.subscribe(() =>
  queryClient.removeQueries({ type: "inactive" }),
);

function AppContent({ startsAtHome }: { startsAtHome: boolean }): ReactNode {
  const isReady = useStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <Navigation startsAtHome={startsAtHome} />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(): ReactNode {
  useAppliedTheme();
  return (
    <ErrorBoundary>
      {hasRecovered => <AppContent startsAtHome={hasRecovered} />}
    </ErrorBoundary>
  );
}
