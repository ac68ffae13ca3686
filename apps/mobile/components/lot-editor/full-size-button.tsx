import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { IconButton } from "@/components/ui/button";
import { useShortcuts } from "@/lib/device/use-shortcuts";

export function FullSizeButton({ lot }: { lot: Lot }): ReactNode {
  const navigation = useNavigation();
  const openReview = (): void =>
    navigation.navigate("Review", { auctionId: lot.auctionId, lotId: lot.id });
  useShortcuts({ f: openReview });

  return (
    <IconButton
      size="large"
      icon="maximize-2"
      label="Review at full size"
      onPress={openReview}
    />
  );
}
