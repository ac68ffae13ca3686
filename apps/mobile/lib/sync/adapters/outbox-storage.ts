import AsyncStorage from "@react-native-async-storage/async-storage";

import type { OutboxStorage } from "@/lib/sync/sync-adapters";

const FORMAT_VERSION = 1;

/** Stores one AsyncStorage key per change, under a prefix of the member's own. */
export function createOutboxStorage(memberId: string): OutboxStorage {
  const keyPrefix = `outbox/v${FORMAT_VERSION}/${memberId}/`;

  return {
    async loadChanges() {
      const keys = (await AsyncStorage.getAllKeys()).filter(key =>
        key.startsWith(keyPrefix),
      );
      const entries = await AsyncStorage.multiGet(keys);
      return entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
    },
    hasChange: async id =>
      (await AsyncStorage.getItem(keyPrefix + id)) !== null,
    saveChanges: changes =>
      AsyncStorage.multiSet(
        changes.map(change => [keyPrefix + change.id, JSON.stringify(change)]),
      ),
    removeChanges: ids =>
      AsyncStorage.multiRemove(ids.map(id => keyPrefix + id)),
  };
}
