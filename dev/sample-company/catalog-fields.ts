import type { Snapshot } from "@lotwright/core/entities/library";

import type { SampleObject } from "./objects/sample-object";

export function getCatalogFields({
  title,
  description,
  estimateLow,
}: SampleObject): Partial<Snapshot> {
  return {
    title,
    description,
    startingBid: String(estimateLow / 2),
    estimateLow: String(estimateLow),
    estimateHigh: String(estimateLow * 1.5),
  };
}
