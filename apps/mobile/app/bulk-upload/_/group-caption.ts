import { format } from "date-fns/format";

import type { PhotoGroup } from "@lotwright/core/bulk-upload/types";
import { formatCount } from "@lotwright/core/text";

const MAX_RELATIVE_SECONDS = 3600;

export function formatGap(seconds: number): string {
  return seconds < 120
    ? `${Math.ceil(seconds)} s`
    : `${Math.round(seconds / 60)} min`;
}

function formatStartTime(
  group: PhotoGroup,
  previousGroup?: PhotoGroup,
): string {
  const startMs = group.photos[0]?.capturedAtMs;
  if (!startMs) return "No capture time";
  const previousEndMs = previousGroup?.photos.at(-1)?.capturedAtMs ?? 0;
  const gapSeconds = (startMs - previousEndMs) / 1000;
  return gapSeconds > 0 && gapSeconds < MAX_RELATIVE_SECONDS
    ? `${formatGap(gapSeconds)} later`
    : format(startMs, "MMM d, p");
}

/** Formats "3 min later · 3 photos". */
export function formatGroupCaption(
  group: PhotoGroup,
  previousGroup?: PhotoGroup,
): string {
  return `${formatStartTime(group, previousGroup)} · ${formatCount(group.includedCount, "photo")}`;
}
