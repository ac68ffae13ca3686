import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { getApiBaseUrl } from "@/lib/api/base-url";

/** Calls `listener` whenever the server's reachability may have changed. */
export function subscribeToConnectivity(listener: () => void): () => void {
  // NetInfo probes a Google host by default.
  NetInfo.configure({
    reachabilityUrl: `${getApiBaseUrl()}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async response => response.ok,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(listener);
  const appStateSubscription = AppState.addEventListener("change", state => {
    if (state === "active") listener();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
