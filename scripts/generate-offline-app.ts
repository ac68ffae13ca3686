// Adds the manifest's icons and the service worker to the web export.
import { join } from "node:path";

import sharp from "sharp";
import { generateSW } from "workbox-build";

import { MEDIA_CACHE_NAME } from "@/lib/offline/media-cache-name";

const WEB_DIRECTORY = "apps/mobile/dist";
const ICON_SIZES = [192, 512];
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;
const MAX_CACHED_IMAGES = 20_000;

for (const size of ICON_SIZES)
  await sharp("apps/mobile/assets/icon.png")
    .resize(size)
    .toFile(join(WEB_DIRECTORY, `icon-${size}.png`));

const { warnings } = await generateSW({
  swDest: join(WEB_DIRECTORY, "service-worker.js"),
  globDirectory: WEB_DIRECTORY,
  globPatterns: ["**/*"],
  // Replaces the default, which would skip the fonts under node_modules.
  globIgnores: ["**/*.gz", "metadata.json"],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [
    /[?&]signature=/,
    /^\/(health|openapi\.json|\.well-known)/,
  ],
  runtimeCaching: [
    {
      urlPattern: /\/media\/[^?]+\?size=(thumbnail|preview)&/,
      handler: "CacheFirst",
      options: {
        cacheName: MEDIA_CACHE_NAME,
        matchOptions: { ignoreVary: true },
        expiration: { maxEntries: MAX_CACHED_IMAGES, purgeOnQuotaError: true },
        // The signature changes weekly, so the key omits it.
        plugins: [
          {
            cacheKeyWillBeUsed: async ({ request }) =>
              request.url.replace(/&keyId=.*/, ""),
          },
        ],
      },
    },
  ],
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
