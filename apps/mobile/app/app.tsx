import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useAppliedTheme } from "@/lib/theme/use-applied-theme";

import { useStartup } from "./_/use-startup";
import { Navigation } from "./navigation";

const queryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: "always" } },
});

export function App(): ReactNode {
  useAppliedTheme();
  const isReady = useStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <Navigation />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
