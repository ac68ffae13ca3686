import { type ReactNode, useState } from "react";

import type { Member } from "@lotwright/core/entities/member";
import { FormDialog } from "@/components/ui/form-dialog";
import { Text } from "@/components/ui/text";
import { useOnlineCommand } from "@/lib/api/use-online-command";

import { RolePicker } from "./role-picker";

export function RoleDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const [role, setRole] = useState(member.role);
  const changeRole = useOnlineCommand(api =>
    api.team.changeRole({ id: member.id, role }),
  );

  return (
    <FormDialog
      title="Change role"
      submitLabel="Save"
      isDirty={false}
      isSubmitting={changeRole.isPending}
      onSubmit={() => changeRole.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text className="text-muted">{`It applies to ${member.name || member.email} at once, on every device.`}</Text>
      <RolePicker value={role} onChange={setRole} />
    </FormDialog>
  );
}
