import { type ReactNode, useState } from "react";

import {
  SelectField,
  type SelectFieldProps,
} from "@/components/ui/select-field";
import { useRows } from "@/lib/sync/hooks";

import { ConsignerFormDialog } from "./consigner-form-dialog";

type ConsignerSelectProps = Omit<
  SelectFieldProps<string | null>,
  "label" | "options" | "extraAction"
> & { auctionId: string };

export function ConsignerSelect({
  auctionId,
  ...selectProps
}: ConsignerSelectProps): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const consigners = useRows("consigner", "auctionId", auctionId);
  const options = consigners.map(({ id, code, name }) => ({
    value: id,
    label: name === code ? code : `${code} · ${name}`,
  }));

  return (
    <>
      <SelectField
        label="Consigner"
        options={[{ value: null, label: "No consigner" }, ...options]}
        extraAction={{
          icon: "plus",
          label: "New consigner",
          onPress: () => setIsFormOpen(true),
        }}
        {...selectProps}
      />
      {isFormOpen && (
        <ConsignerFormDialog
          auctionId={auctionId}
          onCreated={selectProps.onChange}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
