import { type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { LotNumberDialog } from "@/components/lots/lot-number-dialog";
import { LotSummaryRow } from "@/components/lots/lot-summary-row";
import { Button } from "@/components/ui/button";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { findLotByNumber } from "@/lib/catalog/lot-actions";
import { getEngine } from "@/lib/session/workspace";
import { useIsOnline } from "@/lib/sync/hooks";
import { showToast } from "@/lib/toast";

import { RetentionBadge } from "./retention-badge";

export function DeletedLotRow({ lot }: { lot: Lot }): ReactNode {
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const restoreCommand = useOnlineCommand(async (api, lotNumber: string) => {
    await api.lot.restore({ id: lot.id, lotNumber });
    getEngine().syncNow();
    showToast({ message: `Lot ${lotNumber} restored` });
  });

  function restoreLot(): void {
    if (findLotByNumber(lot.auctionId, lot.lotNumber)) setIsDialogOpen(true);
    else restoreCommand.mutate(lot.lotNumber);
  }

  return (
    <>
      <LotSummaryRow
        lot={lot}
        detail={<RetentionBadge deletedAt={lot.deletedAt} />}
        trailing={
          <Button
            label="Restore"
            aria-label={`Restore lot ${lot.lotNumber}`}
            disabled={!isOnline}
            isLoading={restoreCommand.isPending}
            onPress={restoreLot}
          />
        }
      />
      {isDialogOpen && (
        <LotNumberDialog
          auctionId={lot.auctionId}
          title="Restore with another number"
          submitLabel="Restore lot"
          hint={`Another lot is now number ${lot.lotNumber}.`}
          onSelectNumber={({ lotNumber }) => restoreCommand.mutate(lotNumber)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
