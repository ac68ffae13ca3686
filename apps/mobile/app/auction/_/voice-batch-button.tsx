import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useWritePermission } from "@/lib/session/hooks";
import {
  useUnconfirmedSuffix,
  useVoiceBatch,
} from "@/lib/voice/use-voice-batch";

import { ToolbarButton } from "./toolbar-button";

export function VoiceBatchButton({
  auctionId,
}: {
  auctionId: string;
}): ReactNode {
  const navigation = useNavigation();
  const canEdit = useWritePermission("lot.edit", auctionId);
  const suffix = useUnconfirmedSuffix(useVoiceBatch(auctionId));
  if (!canEdit) return null;

  return (
    <ToolbarButton
      icon="mic"
      label={`Voice batch${suffix}`}
      shortLabel={`Voice${suffix}`}
      onPress={() => navigation.navigate("Voice", { auctionId })}
    />
  );
}
