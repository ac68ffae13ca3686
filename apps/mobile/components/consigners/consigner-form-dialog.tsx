import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import {
  type Consigner,
  consignerFieldsSchema,
  DUPLICATE_CONSIGNER_MESSAGE,
} from "@lotwright/core/entities/consigner";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { getEngine } from "@/lib/session/workspace";

const formSchema = consignerFieldsSchema.extend({
  commissionPct: consignerFieldsSchema.shape.commissionPct
    .unwrap()
    .or(z.literal("")),
});

type ConsignerFormDialogProps = {
  auctionId: string;
  /** The consigner to edit. Without one, the form creates a consigner. */
  consigner?: Consigner;
  onCreated?: (consignerId: string) => void;
  onClose: () => void;
};

export function ConsignerFormDialog({
  auctionId,
  consigner,
  onCreated,
  onClose,
}: ConsignerFormDialogProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: consigner?.name ?? "",
      code: consigner?.code ?? "",
      note: consigner?.note ?? "",
      commissionPct: consigner?.commissionPct ?? "",
    },
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;

  const submitForm = handleSubmit(async values => {
    const { replica, mutations } = getEngine();
    const isCodeUsed = replica
      .listRows("consigner", "auctionId", auctionId)
      .some(({ id, code }) => code === values.code && id !== consigner?.id);
    if (isCodeUsed)
      return setError("code", { message: DUPLICATE_CONSIGNER_MESSAGE });

    const fields = { ...values, commissionPct: values.commissionPct || null };
    if (!consigner) {
      const consignerId = await mutations.createRow("consigner", {
        ...fields,
        auctionId,
      });
      onCreated?.(consignerId);
    } else if (isDirty) {
      const editedEntries = Object.entries(fields).filter(
        ([field]) => field in dirtyFields,
      );
      await mutations.updateRow(
        "consigner",
        consigner.id,
        Object.fromEntries(editedEntries),
      );
    }
    onClose();
  });

  return (
    <FormDialog
      title={consigner ? "Edit consigner" : "New consigner"}
      submitLabel={consigner ? "Save" : "Add consigner"}
      isDirty={isDirty}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!consigner}
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="code"
          label="Code"
          hint="A few letters, for exports."
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submitForm}
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="commissionPct"
          label="Commission %"
          inputMode="decimal"
          onSubmitEditing={submitForm}
          className="flex-1"
        />
      </View>
      <FormTextField
        multiline
        control={control}
        name="note"
        label="Contact note"
        placeholder="Phone, email, where to send the check"
      />
    </FormDialog>
  );
}
