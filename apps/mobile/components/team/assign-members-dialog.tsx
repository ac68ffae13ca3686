import { type ReactNode, useState } from "react";
import { Pressable } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { ROLE_LABELS } from "@lotwright/core/permissions";
import { CheckboxIndicator } from "@/components/ui/checkbox";
import { FormDialog } from "@/components/ui/form-dialog";
import { Text } from "@/components/ui/text";
import { useTeamMembers } from "@/lib/session/hooks";
import { getEngine } from "@/lib/session/workspace";

import { MemberSummary } from "./member-summary";

export function AssignMembersDialog({
  auction,
  onClose,
}: {
  auction: Auction;
  onClose: () => void;
}): ReactNode {
  const members = useTeamMembers();
  const [draftIds, setDraftIds] = useState<string[]>();
  const assignedMemberIds = draftIds ?? auction.assignedMemberIds;

  function toggleMember(memberId: string): void {
    setDraftIds(
      assignedMemberIds.includes(memberId)
        ? assignedMemberIds.filter(id => id !== memberId)
        : [...assignedMemberIds, memberId],
    );
  }

  function saveAssignment(): void {
    if (draftIds)
      void getEngine().mutations.updateRow("auction", auction.id, {
        assignedMemberIds,
      });
    onClose();
  }

  return (
    <FormDialog
      title="Assign team"
      submitLabel="Save"
      isDirty={draftIds !== undefined}
      isSubmitting={false}
      onSubmit={saveAssignment}
      onClose={onClose}
    >
      <Text className="text-muted">
        Their devices download this auction ahead, for work with no signal.
        Everyone else can still open it.
      </Text>
      {members.map(member => (
        <Pressable
          key={member.id}
          role="checkbox"
          aria-label={member.name || member.email}
          aria-checked={assignedMemberIds.includes(member.id)}
          onPress={() => toggleMember(member.id)}
          className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-xl px-2 hover:bg-tint/50 active:bg-tint"
        >
          <MemberSummary member={member}>
            <Text variant="caption">{ROLE_LABELS[member.role]}</Text>
          </MemberSummary>
          <CheckboxIndicator value={assignedMemberIds.includes(member.id)} />
        </Pressable>
      ))}
    </FormDialog>
  );
}
