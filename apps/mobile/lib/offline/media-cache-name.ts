/** The browser cache that the page and the service worker share, keyed by unsigned URL. */
export const MEDIA_CACHE_NAME = "media";
