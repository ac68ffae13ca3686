import type { ReactNode } from "react";

import { getRemainingDays } from "@lotwright/core/retention";
import { formatCount } from "@lotwright/core/text";
import { Badge } from "@/components/ui/badge";

const WARNING_THRESHOLD_DAYS = 3;

export function RetentionBadge({
  deletedAt,
}: {
  deletedAt: string | null;
}): ReactNode {
  if (!deletedAt) return null;
  const remainingDays = getRemainingDays(deletedAt);
  return (
    <Badge
      tone={remainingDays <= WARNING_THRESHOLD_DAYS ? "warning" : "neutral"}
      label={
        remainingDays > 0
          ? `${formatCount(remainingDays, "day")} left`
          : "Last day"
      }
    />
  );
}
