import { type ReactNode, useState } from "react";

import { LotNumberDialog } from "@/components/lots/lot-number-dialog";
import { useOpenLot } from "@/components/lots/use-open-lot";
import { Button } from "@/components/ui/button";
import { createLot } from "@/lib/catalog/lot-actions";

export function NewLotButton({ auctionId }: { auctionId: string }): ReactNode {
  const openLot = useOpenLot(auctionId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        icon="plus"
        label="New lot"
        onPress={() => setIsDialogOpen(true)}
        className="min-h-12 tablet:min-h-11"
      />
      {isDialogOpen && (
        <LotNumberDialog
          auctionId={auctionId}
          title="New lot"
          submitLabel="Create lot"
          onSelectNumber={async choice =>
            openLot(await createLot(auctionId, choice))
          }
          onSelectLot={lot => openLot(lot.id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
