import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Creates a store for small device preferences that survive a restart. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  return create<State>()(
    persist(() => initialState, {
      name: `preferences/${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}
