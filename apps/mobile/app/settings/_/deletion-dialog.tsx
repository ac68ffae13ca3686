import type { ReactNode } from "react";

import { passwordConfirmationSchema } from "@lotwright/core/contract/accounts";
import { CommandDialog } from "@/components/ui/command-dialog";
import { FormPasswordField } from "@/components/ui/form-text-field";
import { Notice } from "@/components/ui/notice";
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
  return (
    <CommandDialog
      title={`Delete your ${target}?`}
      submitLabel="Delete for good"
      submitVariant="danger"
      schema={passwordConfirmationSchema}
      defaultValues={{ password: "" }}
      runCommand={async (api, confirmation) => {
        if (target === "company") await api.account.deleteCompany(confirmation);
        else await api.account.delete(confirmation);
        await eraseWorkspace();
        showToast({ message: `Your ${target} was deleted` });
      }}
      confirmsDiscard={false}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Notice
            tone="warning"
            icon="triangle-alert"
            message={WARNINGS[target]}
          />
          <FormPasswordField
            control={control}
            name="password"
            label="Your password"
            autoComplete="current-password"
          />
        </>
      )}
    </CommandDialog>
  );
}
