/** A phone app holds its own code, and its store delivers updates. */
export async function registerServiceWorker(): Promise<void> {}
