import { createStore, type StoreApi } from "zustand/vanilla";

export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

/**
 * Wraps `store` so that a synchronous burst of updates notifies twice: at once,
 * which a controlled input needs, and again in a microtask.
 */
export function createCoalescedStore<State>(
  store: StoreApi<State>,
): ReadonlyStore<State> {
  const notifier = createStore(store.getState);
  let isInBurst = false;

  store.subscribe(state => {
    if (isInBurst) return;
    isInBurst = true;
    void Promise.resolve().then(() => {
      isInBurst = false;
      notifier.setState(store.getState(), true);
    });
    notifier.setState(state, true);
  });
  return { ...store, subscribe: notifier.subscribe };
}
