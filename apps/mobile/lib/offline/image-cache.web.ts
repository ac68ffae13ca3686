import { createSignedUrl } from "@/lib/api/signed-url";

import { MEDIA_CACHE_NAME } from "./media-cache-name";

const DOWNLOAD_TIMEOUT_MS = 60_000;

export async function cacheImage(mediaPath: string): Promise<void> {
  // The Cache API exists only over HTTPS. Without it, the fetch fills the HTTP cache.
  const cache = await globalThis.caches?.open(MEDIA_CACHE_NAME);
  if (await cache?.match(mediaPath, { ignoreVary: true })) return;

  const response = await fetch(createSignedUrl(mediaPath), {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`GET ${mediaPath} returned ${response.status}`);
  await cache?.put(mediaPath, response);
}

export async function clearImageCache(): Promise<void> {
  await globalThis.caches?.delete(MEDIA_CACHE_NAME);
}
