import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import { BookmarkButton } from "@/components/library/bookmark-button";
import { IconButton } from "@/components/ui/button";
import { DictateButton } from "@/components/voice/dictate-button";
import { useWritePermission } from "@/lib/session/hooks";

import { DescribeButton } from "./describe-button";

/** The ways to fill in a lot other than typing, and its bookmark. */
export function LotToolbar({ lot }: { lot: Lot }): ReactNode {
  const navigation = useNavigation();
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  if (!canEdit) return null;

  return (
    <View className="flex-row gap-2">
      <DescribeButton lot={lot} />
      <DictateButton lot={lot} />
      <IconButton
        icon="scan-barcode"
        label="Scan barcode"
        onPress={() =>
          navigation.navigate("Scanner", {
            auctionId: lot.auctionId,
            lotId: lot.id,
          })
        }
      />
      <BookmarkButton lot={lot} />
    </View>
  );
}
