import type { ReactNode } from "react";
import { View } from "react-native";

import { groupItems } from "@lotwright/core/collections";
import type { Claim } from "@lotwright/core/wording";
import { Notice } from "@/components/ui/notice";

/** Shows which words need checking and why. */
export function ClaimList({ claims }: { claims: Claim[] }): ReactNode {
  if (claims.length === 0) return null;
  return (
    <View className="gap-1.5 self-stretch">
      {[...groupItems(claims, claim => claim.reason)].map(([reason, group]) => (
        <Notice
          key={reason}
          tone="warning"
          icon="triangle-alert"
          message={`${group.map(claim => `“${claim.words}”`).join(", ")}: ${reason}`}
        />
      ))}
    </View>
  );
}
