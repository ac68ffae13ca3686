import type { ReactNode } from "react";

import { inviteSchema } from "@lotwright/core/contract/team";
import type { Member } from "@lotwright/core/entities/member";
import { CommandDialog } from "@/components/ui/command-dialog";
import { Text } from "@/components/ui/text";

import { RolePicker } from "./role-picker";

const formSchema = inviteSchema.pick({ role: true });

export function RoleDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  return (
    <CommandDialog
      title="Change role"
      submitLabel="Save"
      schema={formSchema}
      defaultValues={{ role: member.role }}
      runCommand={(api, { role }) =>
        api.team.changeRole({ id: member.id, role })
      }
      confirmsDiscard={false}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Text className="text-muted">{`It applies to ${member.name || member.email} at once, on every device.`}</Text>
          <RolePicker control={control} name="role" />
        </>
      )}
    </CommandDialog>
  );
}
