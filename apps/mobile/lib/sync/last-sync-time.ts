import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Replica } from "./replica";

/** Restores `lastSyncedAt` into `replica`, and stores each later value. */
export async function persistLastSyncTime(
  { store }: Replica,
  memberId: string,
): Promise<void> {
  const storageKey = `last-sync/v1/${memberId}`;
  store.setState({ lastSyncedAt: await AsyncStorage.getItem(storageKey) });
  store.subscribe(({ lastSyncedAt }, previousState) => {
    if (lastSyncedAt && lastSyncedAt !== previousState.lastSyncedAt)
      void AsyncStorage.setItem(storageKey, lastSyncedAt);
  });
}
