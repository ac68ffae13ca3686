import type { ReactNode } from "react";
import { useStore } from "zustand";

import { formatCount } from "@lotwright/core/text";
import { Badge } from "@/components/ui/badge";
import { getWorkspace } from "@/lib/session/workspace";

/** The download state of an auction that is assigned to the member. */
export function OfflineBadge({
  auctionId,
  className,
}: {
  auctionId: string;
  className?: string;
}): ReactNode {
  const download = useStore(
    getWorkspace().downloader.store,
    downloads => downloads[auctionId],
  );
  if (!download) return null;

  const { hasAllRows, missingImageCount } = download;
  if (hasAllRows && missingImageCount === 0)
    return (
      <Badge
        tone="success"
        icon="circle-check"
        label="Available offline"
        className={className}
      />
    );
  return (
    <Badge
      tone="overlay"
      icon="download"
      label={
        hasAllRows
          ? `${formatCount(missingImageCount, "photo")} to download`
          : "Lots to download"
      }
      className={className}
    />
  );
}
