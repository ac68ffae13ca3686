import type { ReactNode } from "react";
import { View } from "react-native";

import { formatSaleResult, type Lot } from "@lotwright/core/entities/lot";
import { useFieldPresence } from "@/components/team/use-field-presence";
import { SelectField } from "@/components/ui/select-field";
import { updateLot } from "@/lib/catalog/lot-actions";
import { useWritePermission } from "@/lib/session/hooks";

import { LotInput } from "./lot-input";

const RESULT_OPTIONS = ([null, "sold", "unsold", "pending"] as const).map(
  value => ({
    value,
    label: formatSaleResult(value),
  }),
);

export function ResultFields({ lot }: { lot: Lot }): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const presenceProps = useFieldPresence(lot.id, "saleResult");
  return (
    <View className="flex-row gap-2">
      <SelectField
        label="Result"
        options={RESULT_OPTIONS}
        value={lot.saleResult}
        disabled={!canEdit}
        onChange={saleResult => updateLot(lot, { saleResult })}
        className="flex-1"
        {...presenceProps}
      />
      <LotInput
        lot={lot}
        name="hammerPrice"
        label={lot.isPricedPerItem ? "Hammer price, total" : "Hammer price"}
        className="flex-1"
      />
    </View>
  );
}
