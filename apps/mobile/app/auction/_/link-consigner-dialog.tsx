import { type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { ConsignerSelect } from "@/components/consigners/consigner-select";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { setLotsField } from "@/lib/catalog/bulk-lot-actions";

type LinkConsignerDialogProps = {
  auctionId: string;
  lots: Lot[];
  onClose: () => void;
};

export function LinkConsignerDialog({
  auctionId,
  lots,
  onClose,
}: LinkConsignerDialogProps): ReactNode {
  const [consignerId, setConsignerId] = useState(lots[0]?.consignerId ?? null);
  const lotCountLabel = formatCount(lots.length, "lot");

  function linkLots(): void {
    const message = `Consigner ${consignerId ? "set" : "cleared"} for ${lotCountLabel}`;
    setLotsField(lots, "consignerId", consignerId, message);
    onClose();
  }

  return (
    <Dialog
      title={`Consigner for ${lotCountLabel}`}
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          size="large"
          label="Apply"
          onPress={linkLots}
        />
      }
    >
      <ConsignerSelect
        auctionId={auctionId}
        value={consignerId}
        onChange={setConsignerId}
      />
    </Dialog>
  );
}
