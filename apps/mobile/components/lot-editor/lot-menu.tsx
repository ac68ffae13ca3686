import { useNavigation } from "@react-navigation/native";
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
  const navigation = useNavigation();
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
          icon: "split",
          label: "Split lot",
          onPress: () =>
            navigation.navigate("Split", {
              auctionId: lot.auctionId,
              lotId: lot.id,
            }),
        },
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
