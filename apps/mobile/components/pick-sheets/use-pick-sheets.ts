import { useMemo } from "react";

import {
  buildPickSheets,
  type PickSheet,
} from "@lotwright/core/pick-sheets/sheets";
import { useRows } from "@/lib/sync/hooks";

export function usePickSheets(auctionId: string): PickSheet[] {
  const items = useRows("pickListItem", "auctionId", auctionId);
  const lots = useRows("lot", "auctionId", auctionId);
  return useMemo(() => buildPickSheets(items, lots), [items, lots]);
}
