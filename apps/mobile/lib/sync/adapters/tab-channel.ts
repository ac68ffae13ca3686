import type { TabChannel } from "@/lib/sync/sync-adapters";

/** A phone runs one instance of the app, so there is nothing to coordinate. */
export function createTabChannel(_memberId: string): TabChannel {
  return {
    runExclusive: (_lockName, task) => task(),
    broadcastUpdate: () => {},
    subscribe: () => () => {},
  };
}
