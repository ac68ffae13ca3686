import { type ReactNode, useState } from "react";

import { isSoleAdmin, type Member } from "@lotwright/core/entities/member";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { Menu } from "@/components/ui/menu";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { useCurrentMember, useTeamMembers } from "@/lib/session/hooks";
import { showToast } from "@/lib/toast";

import { RoleDialog } from "./role-dialog";

export function MemberMenu({ member }: { member: Member }): ReactNode {
  const { id, name, email, status } = member;
  const isCurrentMember = useCurrentMember().id === id;
  const canChangeRole = !isSoleAdmin(member, useTeamMembers());
  const [isChangingRole, setIsChangingRole] = useState(false);
  const removal = useOnlineCommand(api => api.team.removeMember({ id }));
  const resend = useOnlineCommand(async api => {
    await api.team.resendInvite({ id });
    showToast({ message: `Sending a new invite to ${email}` });
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation(
      status === "invited"
        ? {
            title: "Revoke this invite?",
            message: `The link sent to ${email} will stop working.`,
            confirmLabel: "Revoke invite",
          }
        : {
            title: `Remove ${name}?`,
            message:
              "They are signed out at once. Their lots and photos stay, but work that has not left their devices will not arrive.",
            confirmLabel: "Remove member",
          },
    );
    if (isConfirmed) removal.mutate();
  }

  return (
    <>
      <Menu
        label={`Manage ${name || email}`}
        actions={[
          status === "invited" && {
            icon: "send",
            label: "Resend invite",
            onPress: () => resend.mutate(),
          },
          canChangeRole && {
            icon: "id-card",
            label: "Change role",
            onPress: () => setIsChangingRole(true),
          },
          !isCurrentMember && {
            icon: "user-round-x",
            label: status === "invited" ? "Revoke invite" : "Remove member",
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
      {isChangingRole && (
        <RoleDialog member={member} onClose={() => setIsChangingRole(false)} />
      )}
    </>
  );
}
