import { type ReactNode, useState } from "react";

import { type Lot, lotFieldsSchema } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { LOT_FIELD_CODECS } from "@/components/lot-editor/lot-field-codecs";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";
import { setLotsField } from "@/lib/catalog/bulk-lot-actions";

const FIELD_LABELS = { startingBid: "Starting bid", location: "Location" };

export type BulkField = keyof typeof FIELD_LABELS;

type BulkFieldDialogProps = {
  lots: Lot[];
  field: BulkField;
  onClose: () => void;
};

export function BulkFieldDialog({
  lots,
  field,
  onClose,
}: BulkFieldDialogProps): ReactNode {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const { inputMode, parseText } = LOT_FIELD_CODECS[field];
  const label = FIELD_LABELS[field];
  const lotCountLabel = formatCount(lots.length, "lot");

  function applyValue(): void {
    const result = lotFieldsSchema.shape[field].safeParse(parseText(text));
    setError(result.error?.issues[0]?.message);
    if (!result.success) return;
    setLotsField(
      lots,
      field,
      result.data,
      `${label} ${result.data ? "set" : "cleared"} for ${lotCountLabel}`,
    );
    onClose();
  }

  return (
    <FormDialog
      title={`${label} for ${lotCountLabel}`}
      submitLabel="Apply"
      isDirty={text !== ""}
      isSubmitting={false}
      onSubmit={applyValue}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={label}
        hint="Leave it empty to clear it."
        inputMode={inputMode}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={applyValue}
      />
    </FormDialog>
  );
}
