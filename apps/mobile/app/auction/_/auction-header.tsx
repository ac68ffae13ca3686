import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { BackButton } from "@/components/layout/screen-header";
import { PresenceAvatars } from "@/components/team/presence-avatars";
import { Button } from "@/components/ui/button";
import { useWritePermission } from "@/lib/session/hooks";
import { useLayout } from "@/lib/theme/use-layout";

import { AuctionMenu } from "./auction-menu";
import { AuctionSummary } from "./auction-summary";

export function AuctionHeader({ auction }: { auction: Auction }): ReactNode {
  const navigation = useNavigation();
  const layout = useLayout();
  const canEditConsigners = useWritePermission("consigner.edit", auction.id);
  const canExport = useWritePermission("auction.export", auction.id);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        {layout !== "desktop" && <BackButton />}
        <View className="flex-1">
          {layout !== "phone" && <AuctionSummary auction={auction} />}
        </View>
        <PresenceAvatars auctionId={auction.id} />
        {canEditConsigners && layout !== "phone" && (
          <Button
            icon="handshake"
            label="Consigners"
            isIconOnly={layout === "tablet"}
            onPress={() =>
              navigation.navigate("Consigners", { auctionId: auction.id })
            }
          />
        )}
        {canExport && (
          <Button
            icon="share"
            label="Export"
            isIconOnly={layout !== "desktop"}
            onPress={() =>
              navigation.navigate("Export", { auctionId: auction.id })
            }
          />
        )}
        <AuctionMenu auction={auction} />
      </View>
      {layout === "phone" && <AuctionSummary auction={auction} />}
    </View>
  );
}
