import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import { isInviteExpired, type Member } from "@lotwright/core/entities/member";
import { ROLE_LABELS } from "@lotwright/core/permissions";
import { MemberSummary } from "@/components/team/member-summary";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { useCurrentMember } from "@/lib/session/hooks";

import { MemberMenu } from "./member-menu";

function getStatusBadge({
  status,
  invitedAt,
  inviteSentAt,
  inviteError,
}: Member): BadgeProps {
  if (status === "active") return { tone: "success", label: "Active" };
  if (inviteError)
    return { tone: "danger", icon: "circle-alert", label: "Not sent" };
  if (!inviteSentAt) return { icon: "send", label: "Sending" };
  if (isInviteExpired(invitedAt))
    return { tone: "warning", icon: "clock", label: "Expired" };
  return { icon: "mail", label: `Sent ${format(inviteSentAt, "MMM d")}` };
}

export function MemberRow({ member }: { member: Member }): ReactNode {
  const isCurrentMember = useCurrentMember().id === member.id;

  return (
    <View className="-mt-px flex-row items-center gap-3 border-line border-t px-3.5 py-3">
      <MemberSummary member={member}>
        {member.name ? (
          <Text variant="caption" numberOfLines={1}>
            {member.email}
          </Text>
        ) : null}
        {member.status === "invited" && member.inviteError ? (
          <Text variant="caption" className="text-danger">
            {member.inviteError}
          </Text>
        ) : null}
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Badge tone="info" label={ROLE_LABELS[member.role]} />
          <Badge {...getStatusBadge(member)} />
          {isCurrentMember && <Badge label="You" />}
        </View>
      </MemberSummary>
      <MemberMenu member={member} />
    </View>
  );
}
