import type { CatalogText } from "@lotwright/core/entities/lot";
import type { LookupSource } from "@/api/services/lookup/lookup-source";

const RECORDS_BY_GTIN: Record<string, CatalogText> = {
  "9780141439518": {
    title: "Pride and Prejudice",
    description:
      "Pride and Prejudice\nAuthor: Jane Austen\nPublisher: Penguin Classics",
  },
  "9780743273565": {
    title: "The Great Gatsby",
    description:
      "The Great Gatsby\nAuthor: F. Scott Fitzgerald\nPublisher: Scribner",
  },
  "0012345678905": {
    title: "Enameled Cast Iron Dutch Oven",
    description:
      "Enameled Cast Iron Dutch Oven\nBrand: Sample Kitchen\nSize: 5 qt",
  },
};

export function createSampleLookupSource(): LookupSource {
  return { findItem: async gtin => RECORDS_BY_GTIN[gtin] ?? null };
}
