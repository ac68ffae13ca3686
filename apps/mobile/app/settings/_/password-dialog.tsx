import type { ReactNode } from "react";

import { changePasswordSchema } from "@lotwright/core/contract/accounts";
import { NEW_PASSWORD_FIELD_PROPS } from "@/components/auth/auth-layout";
import { CommandDialog } from "@/components/ui/command-dialog";
import { FormPasswordField } from "@/components/ui/form-text-field";
import { Text } from "@/components/ui/text";
import { showToast } from "@/lib/toast";

export function PasswordDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  return (
    <CommandDialog
      title="Change password"
      submitLabel="Save"
      schema={changePasswordSchema}
      defaultValues={{ currentPassword: "", newPassword: "" }}
      runCommand={async (api, passwords) => {
        await api.account.changePassword(passwords);
        showToast({ message: "Password changed" });
      }}
      onClose={onClose}
    >
      {({ control, submitForm }) => (
        <>
          <Text className="text-muted">
            This signs you out on your other devices.
          </Text>
          <FormPasswordField
            control={control}
            name="currentPassword"
            label="Current password"
            autoFocus
            autoComplete="current-password"
          />
          <FormPasswordField
            control={control}
            name="newPassword"
            label="New password"
            {...NEW_PASSWORD_FIELD_PROPS}
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </CommandDialog>
  );
}
