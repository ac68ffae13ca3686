import type { ReactNode } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { Menu } from "@/components/ui/menu";
import { deleteLot } from "@/lib/catalog/lot-actions";
import { useWritePermission } from "@/lib/session/hooks";

export function LotMenu({
  lot,
  onDeleted,
}: {
  lot: Lot;
  onDeleted?: () => void;
}): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);

  function deleteAndLeave(): void {
    onDeleted?.();
    deleteLot(lot);
  }

  return (
    <Menu
      label="Lot actions"
      actions={[
        canEdit && {
          icon: "trash-2",
          label: "Delete lot",
          isDestructive: true,
          onPress: deleteAndLeave,
        },
      ]}
    />
  );
}
