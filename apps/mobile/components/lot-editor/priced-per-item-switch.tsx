import type { ReactNode } from "react";
import { View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import { EditorMarker } from "@/components/team/editor-marker";
import { SwitchField } from "@/components/ui/switch-field";
import { updateLot } from "@/lib/catalog/lot-actions";
import { useWritePermission } from "@/lib/session/hooks";
import { getWorkspace } from "@/lib/session/workspace";

export function PricedPerItemSwitch({ lot }: { lot: Lot }): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const focusedField = { lotId: lot.id, field: "isPricedPerItem" };

  return (
    <View className="-mx-2 px-2 py-1">
      <SwitchField
        label="Priced per item"
        hint="Bids and estimates are for each item, not the whole lot."
        value={lot.isPricedPerItem}
        disabled={!canEdit}
        onChange={isPricedPerItem => {
          getWorkspace().presence.focusFieldBriefly(focusedField);
          void updateLot(lot, { isPricedPerItem });
        }}
      />
      <EditorMarker {...focusedField} />
    </View>
  );
}
