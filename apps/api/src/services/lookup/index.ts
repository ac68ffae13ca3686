import type { Settings } from "@/api/settings";

import { createBookSource, createProductSource } from "./http-lookup-sources";
import type { LookupKind, LookupSource } from "./lookup-source";

export type LookupSources = Record<LookupKind, LookupSource | null>;

export function createLookupSources(settings: Settings): LookupSources {
  const { BOOK_LOOKUP_URL, PRODUCT_LOOKUP_URL, PUBLIC_URL } = settings;
  const options = {
    userAgent: PUBLIC_URL ? `Lotwright/1 (${PUBLIC_URL})` : "Lotwright/1",
    timeoutMs: Math.ceil(settings.LOOKUP_TIMEOUT_SECONDS * 1000),
  };
  return {
    book: BOOK_LOOKUP_URL
      ? createBookSource({ ...options, url: BOOK_LOOKUP_URL })
      : null,
    product: PRODUCT_LOOKUP_URL
      ? createProductSource({ ...options, url: PRODUCT_LOOKUP_URL })
      : null,
  };
}
