import type { CatalogText } from "@lotwright/core/entities/lot";

export type SampleObject = CatalogText & {
  estimateLow: number;
  /** Half the width of the floor shadow. */
  shadowRadius: number;
  /** The height that the close-up view centers on. */
  detailHeight: number;
  /** SVG fragments, back to front. */
  shapes: string[];
};
