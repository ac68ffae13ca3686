import type { ReactNode } from "react";
import { View } from "react-native";

import type { Member } from "@lotwright/core/entities/member";
import { Text } from "@/components/ui/text";
import { getEngine } from "@/lib/session/workspace";
import { MEMBER_COLORS } from "@/styles/tokens";

/** Assigns colors in joining order, so that no two members of a small team share one. */
export function getMemberColor({ id, invitedAt }: Member): string {
  const joinIndex = getEngine()
    .replica.listAllRows("member")
    .filter(other => other.invitedAt + other.id < invitedAt + id).length;
  return MEMBER_COLORS[joinIndex % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}

function getInitials({ name, email }: Member): string {
  const [firstInitial, ...otherInitials] = (name || email)
    .split(/\s+/)
    .map(word => [...word][0]);
  return [firstInitial, otherInitials.at(-1)].join("").toUpperCase();
}

/** A decorative circle with the member's initials. */
export function Avatar({
  member,
  size = 40,
}: {
  member: Member;
  size?: number;
}): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: getMemberColor(member),
      }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold text-white"
        style={{ fontSize: size * 0.38 }}
      >
        {getInitials(member)}
      </Text>
    </View>
  );
}
