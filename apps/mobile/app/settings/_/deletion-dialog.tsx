import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { passwordConfirmationSchema } from "@lotwright/core/contract/accounts";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { FormPasswordField } from "@/components/ui/form-text-field";
import { Notice } from "@/components/ui/notice";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { eraseWorkspace } from "@/lib/session/session";
import { showToast } from "@/lib/toast";

const WARNINGS = {
  account:
    "Your login and any work that you have not sent will be lost for good. Your lots and photos stay with the company.",
  company:
    "Every auction, lot and photo, and the account of every member, yours included, will be lost for good.",
};

export type DeletionTarget = keyof typeof WARNINGS;

export function DeletionDialog({
  target,
  onClose,
}: {
  target: DeletionTarget;
  onClose: () => void;
}): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
  });
  const deletion = useOnlineCommand(
    async (api, confirmation: { password: string }) => {
      if (target === "company") await api.account.deleteCompany(confirmation);
      else await api.account.delete(confirmation);
      await eraseWorkspace();
      showToast({ message: `Your ${target} was deleted` });
    },
  );

  return (
    <Dialog
      title={`Delete your ${target}?`}
      onClose={onClose}
      actions={
        <Button
          variant="danger"
          size="large"
          label="Delete for good"
          isLoading={deletion.isPending}
          onPress={handleSubmit(confirmation => deletion.mutate(confirmation))}
        />
      }
    >
      <Notice tone="warning" icon="triangle-alert" message={WARNINGS[target]} />
      <FormPasswordField
        control={control}
        name="password"
        label="Your password"
        autoComplete="current-password"
      />
    </Dialog>
  );
}
