import { Hono } from "hono";

import APP_LINK_PATHS from "@lotwright/core/app-link-paths.json" with {
  type: "json",
};
import type { Settings } from "@/api/settings";

/** Serves the files by which iOS and Android verify that the app may open this host's links. */
export function createAppLinks({
  IOS_APP_ID,
  ANDROID_PACKAGE,
  ANDROID_CERT_FINGERPRINTS,
}: Settings): Hono {
  const app = new Hono();

  app.get("/apple-app-site-association", honoContext => {
    if (!IOS_APP_ID) return honoContext.notFound();
    const components = APP_LINK_PATHS.map(path => ({ "/": path }));
    return honoContext.json({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
    });
  });

  app.get("/assetlinks.json", honoContext => {
    if (!ANDROID_PACKAGE) return honoContext.notFound();
    return honoContext.json([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  });
  return app;
}
