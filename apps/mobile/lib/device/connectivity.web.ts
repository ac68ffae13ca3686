export function subscribeToConnectivity(listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of ["online", "offline", "focus"]) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}
