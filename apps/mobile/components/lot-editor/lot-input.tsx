import type { ReactNode } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { useFieldPresence } from "@/components/team/use-field-presence";
import {
  AutosaveField,
  type AutosaveFieldProps,
} from "@/components/ui/autosave-field";
import { useCurrency, useWritePermission } from "@/lib/session/hooks";

import {
  LOT_FIELD_CODECS,
  type LotInputName,
  saveLotText,
} from "./lot-field-codecs";

type LotInputProps = Omit<
  AutosaveFieldProps,
  "savedText" | "saveText" | "onFocus" | "onBlur"
> & {
  lot: Lot;
  name: LotInputName;
};

/** An input bound to one field of a lot; read-only for a role that cannot edit it. */
export function LotInput({ lot, name, ...props }: LotInputProps): ReactNode {
  const currency = useCurrency();
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const { inputMode, saveOn, formatValue } = LOT_FIELD_CODECS[name];
  const value = lot[name];
  const presenceProps = useFieldPresence(lot.id, name);

  return (
    <AutosaveField
      savedText={value === null ? "" : formatValue(value, currency)}
      saveText={text => saveLotText(lot, name, text)}
      saveOn={saveOn}
      revalidationKey={lot}
      inputMode={inputMode}
      readOnly={!canEdit}
      {...props}
      {...presenceProps}
      onFocus={canEdit ? presenceProps.onFocus : undefined}
    />
  );
}
