import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { ApiInputs } from "@lotwright/core/contract";
import { changePasswordSchema } from "@lotwright/core/contract/accounts";
import { NEW_PASSWORD_FIELD_PROPS } from "@/components/auth/auth-layout";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormPasswordField } from "@/components/ui/form-text-field";
import { Text } from "@/components/ui/text";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { showToast } from "@/lib/toast";

export function PasswordDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const change = useOnlineCommand(
    async (api, input: ApiInputs["account"]["changePassword"]) => {
      await api.account.changePassword(input);
      showToast({ message: "Password changed" });
    },
  );
  const submitForm = handleSubmit(input =>
    change.mutate(input, { onSuccess: onClose }),
  );

  return (
    <FormDialog
      title="Change password"
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={change.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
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
    </FormDialog>
  );
}
