import type { ReactNode } from "react";

import { inviteSchema } from "@lotwright/core/contract/team";
import { INVITE_LIFETIME_DAYS } from "@lotwright/core/entities/member";
import { EMAIL_FIELD_PROPS } from "@/components/auth/auth-layout";
import { CommandDialog } from "@/components/ui/command-dialog";
import { Field } from "@/components/ui/field";
import { FormTextField } from "@/components/ui/form-text-field";

import { RolePicker } from "./role-picker";

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <CommandDialog
      title="Invite a member"
      submitLabel="Send invite"
      schema={inviteSchema}
      defaultValues={{ email: "", role: "cataloger" }}
      runCommand={(api, invite) => api.team.inviteMember(invite)}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <FormTextField
            control={control}
            name="email"
            {...EMAIL_FIELD_PROPS}
            autoFocus
            autoComplete="off"
            placeholder="name@company.com"
            hint={`They get a link that works for ${INVITE_LIFETIME_DAYS} days.`}
          />
          <Field label="Role">
            <RolePicker control={control} name="role" />
          </Field>
        </>
      )}
    </CommandDialog>
  );
}
