import type { ReactNode } from "react";
import { View } from "react-native";

import type { Member } from "@lotwright/core/entities/member";
import { Text } from "@/components/ui/text";
import { MEMBER_COLORS } from "@/styles/tokens";

export function getMemberColor({ id }: Member): string {
  return (
    MEMBER_COLORS[Number.parseInt(id.slice(-2), 16) % MEMBER_COLORS.length] ??
    MEMBER_COLORS[0]
  );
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
