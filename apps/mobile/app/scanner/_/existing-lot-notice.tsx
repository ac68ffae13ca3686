import type { ReactNode } from "react";

import { isSameBarcode } from "@lotwright/core/barcode";
import { useOpenLot } from "@/components/lots/use-open-lot";
import { Notice } from "@/components/ui/notice";
import { useRows } from "@/lib/sync/hooks";

type ExistingLotNoticeProps = {
  auctionId: string;
  code: string;
  excludedLotId: string | undefined;
};

/** Names the auction's lot that already has `code`, so that an item is not cataloged twice. */
export function ExistingLotNotice({
  auctionId,
  code,
  excludedLotId,
}: ExistingLotNoticeProps): ReactNode {
  const openLot = useOpenLot(auctionId);
  const lot = useRows("lot", "auctionId", auctionId).find(
    ({ id, barcode }) =>
      id !== excludedLotId && barcode && isSameBarcode(barcode, code),
  );
  if (!lot) return null;

  return (
    <Notice
      tone="warning"
      icon="triangle-alert"
      message={`Lot ${lot.lotNumber} already has this code`}
      action={{ label: "Open lot", onPress: () => openLot(lot.id) }}
      className="mb-2"
    />
  );
}
