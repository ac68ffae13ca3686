import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { mergeClasses } from "@/lib/class-names";
import { usePresentMembers } from "@/lib/presence/hooks";

import { Avatar } from "./avatar";

const MAX_AVATARS = 3;

type PresenceAvatarsProps = {
  auctionId?: string;
  lotId?: string;
  className?: string;
};

/** Shows the colleagues who have an auction or a lot open. */
export function PresenceAvatars({
  className,
  ...location
}: PresenceAvatarsProps): ReactNode {
  const members = usePresentMembers(location);
  if (members.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`Here now: ${members.map(member => member.name).join(", ")}`}
      className={mergeClasses("flex-row items-center pl-1", className)}
    >
      {members.slice(0, MAX_AVATARS).map(member => (
        <View key={member.id} className="-ml-1 rounded-full bg-card p-0.5">
          <Avatar member={member} size={28} />
        </View>
      ))}
      {members.length > MAX_AVATARS && (
        <Badge label={`+${members.length - MAX_AVATARS}`} />
      )}
    </View>
  );
}
