import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** Expo puts a content hash in the name of every file under these paths. */
const HASHED_ASSET_PATH = /^\/(_expo|assets)\//;

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // blob: is for the audio worklet, and WebAssembly for the barcode decoder.
  "script-src 'self' blob: 'wasm-unsafe-eval'",
  // react-native-web inserts its style sheet at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join("; ");

/** Serves the exported web app, and index.html for every screen's URL. */
export function createWebApp(webDirectory: string): Hono {
  const app = new Hono();
  const serveIndex = serveStatic({ root: webDirectory, path: "index.html" });

  app.get("*", async (honoContext, next) => {
    await next();
    if (honoContext.res.headers.get("content-type")?.startsWith("text/html"))
      honoContext.header("content-security-policy", CONTENT_SECURITY_POLICY);
    const isImmutable =
      honoContext.res.ok && HASHED_ASSET_PATH.test(honoContext.req.path);
    honoContext.header(
      "cache-control",
      isImmutable ? "public, max-age=31536000, immutable" : "no-cache",
    );
  });
  app.get("*", serveStatic({ root: webDirectory, precompressed: true }));
  app.get("*", (honoContext, next) =>
    HASHED_ASSET_PATH.test(honoContext.req.path)
      ? next()
      : serveIndex(honoContext, next),
  );
  return app;
}
