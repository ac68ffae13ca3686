import { afterEach, expect, test, vi } from "vitest";

import { useToastStore } from "@/lib/toast";

import { registerServiceWorker } from "./service-worker.web";

afterEach(() => {
  vi.unstubAllGlobals();
  useToastStore.setState({ toasts: [] });
});

async function startApp() {
  const registration = Object.assign(new EventTarget(), {
    active: {},
    update: vi.fn(async () => {}),
  });
  const serviceWorker = Object.assign(new EventTarget(), {
    register: async () => registration,
    ready: Promise.resolve(registration),
  });
  vi.stubGlobal("__DEV__", false);
  vi.stubGlobal("navigator", { serviceWorker });
  vi.stubGlobal("document", new EventTarget());
  vi.stubGlobal("location", { reload: vi.fn() });
  await registerServiceWorker();
  return registration;
}

function enterForeground() {
  document.dispatchEvent(new Event("visibilitychange"));
}

function pressReload() {
  useToastStore.getState().toasts[0].action.onPress();
}

test("entering the foreground checks for an update", async () => {
  const registration = await startApp();
  enterForeground();
  expect(registration.update).toHaveBeenCalledOnce();
});

test("the current version offers no reload", async () => {
  await startApp();
  enterForeground();
  expect(useToastStore.getState().toasts).toEqual([]);
});

test("Reload activates the waiting worker", async () => {
  const registration = await startApp();
  registration.waiting = { postMessage: vi.fn() };
  enterForeground();
  pressReload();
  expect(registration.waiting.postMessage).toHaveBeenCalledWith({
    type: "SKIP_WAITING",
  });
});

test("Reload works after another tab activated the update", async () => {
  const registration = await startApp();
  registration.active = {};
  enterForeground();
  pressReload();
  expect(location.reload).toHaveBeenCalledOnce();
});
