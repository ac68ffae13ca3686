import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { formatCount } from "@lotwright/core/text";
import { AuctionStatusBadge } from "@/components/auctions/auction-status-badge";
import { BackButton } from "@/components/layout/screen-header";
import { PresenceAvatars } from "@/components/team/presence-avatars";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { formatSaleDate } from "@/lib/catalog/auction-labels";
import { useWritePermission } from "@/lib/session/hooks";
import { useReplica } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";

import { AuctionMenu } from "./auction-menu";

function AuctionSummary({ auction }: { auction: Auction }): ReactNode {
  const lotCounts = useReplica(replica => {
    const lots = replica.listRows("lot", "auctionId", auction.id);
    const approvedCount = lots.filter(lot => lot.isApproved).length;
    return (
      formatCount(lots.length, "lot") +
      (approvedCount > 0 ? ` · ${approvedCount} approved` : "")
    );
  });
  const instructions =
    auction.aiInstructions && `AI instructions: ${auction.aiInstructions}`;

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          className="shrink"
        >
          {auction.title}
        </Text>
        <AuctionStatusBadge status={auction.status} />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {[
          formatSaleDate(auction.saleDate),
          auction.status !== "merged" && lotCounts,
          instructions,
        ]
          .filter(Boolean)
          .join(" · ")}
      </Text>
      {auction.description ? (
        <Text variant="caption" numberOfLines={1}>
          {auction.description}
        </Text>
      ) : null}
    </View>
  );
}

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
