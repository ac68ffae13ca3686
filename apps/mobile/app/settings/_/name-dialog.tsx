import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { profileSchema } from "@lotwright/core/contract/accounts";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { useOnlineCommand } from "@/lib/api/use-online-command";

export function NameDialog({
  name,
  onClose,
}: {
  name: string;
  onClose: () => void;
}): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name },
  });
  const update = useOnlineCommand((api, profile: { name: string }) =>
    api.account.update(profile),
  );
  const submitForm = handleSubmit(profile =>
    update.mutate(profile, { onSuccess: onClose }),
  );

  return (
    <FormDialog
      title="Your details"
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={update.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoFocus
        autoComplete="name"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
