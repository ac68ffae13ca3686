import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import {
  consignerFieldsSchema,
  DUPLICATE_CONSIGNER_MESSAGE,
} from "@lotwright/core/entities/consigner";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { getEngine } from "@/lib/session/workspace";

const formSchema = consignerFieldsSchema.pick({ name: true, code: true });

type ConsignerFormDialogProps = {
  auctionId: string;
  onCreated: (consignerId: string) => void;
  onClose: () => void;
};

export function ConsignerFormDialog({
  auctionId,
  onCreated,
  onClose,
}: ConsignerFormDialogProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: "", code: "" },
  });

  const submitForm = handleSubmit(async fields => {
    const { replica, mutations } = getEngine();
    if (
      replica
        .listRows("consigner", "auctionId", auctionId)
        .some(consigner => consigner.code === fields.code)
    ) {
      setError("code", { message: DUPLICATE_CONSIGNER_MESSAGE });
      return;
    }
    onCreated(await mutations.createRow("consigner", { ...fields, auctionId }));
    onClose();
  });

  return (
    <FormDialog
      title="New consigner"
      submitLabel="Add consigner"
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="code"
        label="Code"
        hint="A few letters that identify them in exports."
        autoCapitalize="characters"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
