import { signPath } from "@lotwright/core/signed-url";
import { getWorkspace } from "@/lib/session/workspace";

import { getApiBaseUrl } from "./base-url";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Returns a URL that can GET `path` without a header. It is the same for a
 * week, so that it caches, and expires a week later or with the session.
 */
export function createSignedUrl(path: string): string {
  const expiresAt = (Math.floor(Date.now() / WEEK_MS) + 2) * WEEK_MS;
  return (
    getApiBaseUrl() +
    signPath(path, getWorkspace().session.signingKey, expiresAt)
  );
}
