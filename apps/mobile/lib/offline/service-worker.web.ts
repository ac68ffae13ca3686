import { showToast } from "@/lib/toast";

function offerUpdate({ waiting }: ServiceWorkerRegistration): void {
  if (!waiting) return;
  showToast({
    message: "A new version of Lotwright is ready",
    action: {
      label: "Reload",
      onPress() {
        navigator.serviceWorker.addEventListener("controllerchange", () =>
          location.reload(),
        );
        waiting.postMessage({ type: "SKIP_WAITING" });
      },
    },
  });
}

/** Caches the app for offline use. A new version waits for the user, or for every tab to close. */
export async function registerServiceWorker(): Promise<void> {
  // Only the production build has a worker, and browsers run one only over HTTPS.
  if (__DEV__ || !navigator.serviceWorker) return;

  await navigator.serviceWorker.register("/service-worker.js");
  const registration = await navigator.serviceWorker.ready;
  const watchInstallation = (): void =>
    registration.installing?.addEventListener("statechange", () =>
      offerUpdate(registration),
    );

  offerUpdate(registration);
  watchInstallation();
  registration.addEventListener("updatefound", watchInstallation);
}
