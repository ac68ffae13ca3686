import type { ReactNode } from "react";

import { PhotoImage } from "@/components/photos/photo-image";
import { useRows } from "@/lib/sync/hooks";

export function SavedLotCover({
  savedLotId,
  className,
}: {
  savedLotId: string;
  className: string;
}): ReactNode {
  const [coverPhoto] = useRows("savedPhoto", "savedLotId", savedLotId);
  return <PhotoImage photo={coverPhoto} className={className} />;
}
