import type { ReactNode } from "react";

import type { AuctionStatus } from "@lotwright/core/entities/auction";
import { Badge } from "@/components/ui/badge";
import { AUCTION_STATUS_LABELS } from "@/lib/catalog/auction-labels";

export function AuctionStatusBadge({
  status,
}: {
  status: AuctionStatus;
}): ReactNode {
  return (
    <Badge
      label={AUCTION_STATUS_LABELS[status]}
      tone={status === "live" ? "success" : "neutral"}
      className="border border-line"
    />
  );
}
