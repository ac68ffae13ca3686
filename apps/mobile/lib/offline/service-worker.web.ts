import { showToast } from "@/lib/toast";

function reloadIntoUpdate({ waiting }: ServiceWorkerRegistration): void {
  if (waiting) {
    navigator.serviceWorker.addEventListener("controllerchange", () =>
      location.reload(),
    );
    waiting.postMessage({ type: "SKIP_WAITING" });
    // The browser defers the activation until the old worker is idle.
    showToast({ message: "Updating. Lotwright will reload by itself." });
  } else {
    // Another tab has already activated the update.
    location.reload();
  }
}

/** Caches the app for offline use. A new version waits for the user, or for every tab to close. */
export async function registerServiceWorker(): Promise<void> {
  // Only the production build has a worker, and browsers run one only over HTTPS.
  if (__DEV__ || !navigator.serviceWorker) return;

  await navigator.serviceWorker.register("/service-worker.js");
  const registration = await navigator.serviceWorker.ready;
  const initialWorker = registration.active;

  function offerUpdate(): void {
    if (!registration.waiting && registration.active === initialWorker) return;
    showToast({
      message: "A new version of Lotwright is ready",
      action: {
        label: "Reload",
        onPress: () => reloadIntoUpdate(registration),
      },
    });
  }

  function watchInstallation(): void {
    registration.installing?.addEventListener("statechange", offerUpdate);
  }

  offerUpdate();
  watchInstallation();
  registration.addEventListener("updatefound", watchInstallation);
  // A browser checks on page loads, which an installed app can go days without.
  document.addEventListener("visibilitychange", () => {
    if (document.hidden) return;
    offerUpdate();
    // The check rejects while offline, and the next one replaces it.
    registration.update().catch(() => {});
  });
}
