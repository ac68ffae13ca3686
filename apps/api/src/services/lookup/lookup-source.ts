import type { CatalogText } from "@lotwright/core/entities/lot";

/** A database of books or of products. */
export type LookupSource = {
  /** Resolves to null if `gtin` is unknown, and rejects if the source is unavailable. */
  findItem(gtin: string): Promise<CatalogText | null>;
};

export type LookupKind = "book" | "product";
