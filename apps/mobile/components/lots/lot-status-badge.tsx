import type { ReactNode } from "react";

import { getReviewStatus } from "@lotwright/core/describing";
import type { Lot } from "@lotwright/core/entities/lot";
import { Badge } from "@/components/ui/badge";

export function LotStatusBadge({ lot }: { lot: Lot }): ReactNode {
  if (lot.aiStatus === "queued") return <Badge icon="clock" label="Queued" />;
  if (lot.aiStatus === "running")
    return <Badge tone="info" icon="loader" label="Describing" />;
  if (lot.isApproved)
    return <Badge tone="success" icon="check" label="Approved" />;
  if (lot.aiStatus === "failed")
    return <Badge tone="danger" icon="circle-alert" label="AI failed" />;

  const reviewStatus = getReviewStatus(lot);
  if (reviewStatus === "checkWording")
    return <Badge tone="warning" icon="triangle-alert" label="Check wording" />;
  if (reviewStatus === "suggestion")
    return <Badge tone="info" icon="sparkles" label="Suggestion" />;
  if (reviewStatus === "aiDraft")
    return <Badge tone="info" icon="sparkles" label="AI draft" />;
  if (reviewStatus === "libraryCopy")
    return <Badge tone="info" icon="bookmark" label="From library" />;
  return null;
}
