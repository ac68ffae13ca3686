import type { ReactNode } from "react";
import { View } from "react-native";

import type { Member } from "@lotwright/core/entities/member";
import { Text } from "@/components/ui/text";

import { Avatar } from "./avatar";

/** The avatar and name at the start of a row. `children` go under the name. */
export function MemberSummary({
  member,
  children,
}: {
  member: Member;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <Avatar member={member} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {member.name || member.email}
        </Text>
        {children}
      </View>
    </>
  );
}
