import type { ReactNode } from "react";

import { profileSchema } from "@lotwright/core/contract/accounts";
import { CommandDialog } from "@/components/ui/command-dialog";
import { FormTextField } from "@/components/ui/form-text-field";

export function NameDialog({
  name,
  onClose,
}: {
  name: string;
  onClose: () => void;
}): ReactNode {
  return (
    <CommandDialog
      title="Your details"
      submitLabel="Save"
      schema={profileSchema}
      defaultValues={{ name }}
      runCommand={(api, profile) => api.account.update(profile)}
      onClose={onClose}
    >
      {({ control, submitForm }) => (
        <FormTextField
          control={control}
          name="name"
          label="Your name"
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={submitForm}
        />
      )}
    </CommandDialog>
  );
}
