import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import type { ApiInputs } from "@lotwright/core/contract";
import { inviteSchema } from "@lotwright/core/contract/team";
import { INVITE_LIFETIME_DAYS } from "@lotwright/core/entities/member";
import { EMAIL_FIELD_PROPS } from "@/components/auth/auth-layout";
import { Field } from "@/components/ui/field";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { useOnlineCommand } from "@/lib/api/use-online-command";

import { RolePicker } from "./role-picker";

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: "", role: "cataloger" as const },
  });
  const { field: roleField } = useController({ control, name: "role" });
  const invite = useOnlineCommand(
    (api, input: ApiInputs["team"]["inviteMember"]) =>
      api.team.inviteMember(input),
  );
  const submitForm = handleSubmit(input =>
    invite.mutate(input, { onSuccess: onClose }),
  );

  return (
    <FormDialog
      title="Invite a member"
      submitLabel="Send invite"
      isDirty={formState.isDirty}
      isSubmitting={invite.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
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
        <RolePicker value={roleField.value} onChange={roleField.onChange} />
      </Field>
    </FormDialog>
  );
}
