import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { formatCount } from "@lotwright/core/text";
import { AuctionStatusBadge } from "@/components/auctions/auction-status-badge";
import { StoredImage } from "@/components/photos/stored-image";
import { OfflineBadge } from "@/components/sync/offline-badge";
import { PresenceAvatars } from "@/components/team/presence-avatars";
import { CheckboxIndicator } from "@/components/ui/checkbox";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatSaleDate } from "@/lib/catalog/auction-labels";
import { getScopeStatus, useReplica } from "@/lib/sync/hooks";

/** Counts the device's own rows where it has them, since they include unsent lots. */
function useLotCount(auction: Auction): number {
  return useReplica(replica =>
    getScopeStatus(replica, auction.id) === "ready"
      ? replica.listRows("lot", "auctionId", auction.id).length
      : auction.lotCount,
  );
}

type AuctionCardProps = {
  auction: Auction;
  /** Undefined unless the user is selecting auctions. */
  isSelected?: boolean;
  onToggle: () => void;
};

export function AuctionCard({
  auction,
  isSelected,
  onToggle,
}: AuctionCardProps): ReactNode {
  const isSelecting = isSelected !== undefined;
  const navigation = useNavigation();
  const lotCount = useLotCount(auction);
  const lotsLabel =
    auction.status === "merged" ? "Lots moved" : formatCount(lotCount, "lot");
  const [coverPhoto, ...otherPhotos] = auction.coverPhotos;

  return (
    <View className="p-1.5 tablet:p-2">
      <Pressable
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelected}
        onPress={() =>
          isSelecting
            ? onToggle()
            : navigation.navigate("Auction", { auctionId: auction.id })
        }
        className="overflow-hidden rounded-2xl bg-deep hover:opacity-95 active:opacity-80"
      >
        <View className="h-40 items-center justify-center bg-tint tablet:h-56">
          {coverPhoto ? (
            <StoredImage image={coverPhoto} size="preview" />
          ) : (
            <Icon
              name={auction.status === "merged" ? "merge" : "camera"}
              size={36}
              className="text-primary opacity-50"
            />
          )}
          {isSelecting ? (
            <View className="absolute top-2 right-2 rounded-xl bg-card p-2">
              <CheckboxIndicator value={isSelected} />
            </View>
          ) : (
            <PresenceAvatars
              auctionId={auction.id}
              className="absolute top-2 right-2"
            />
          )}
          <OfflineBadge
            auctionId={auction.id}
            className="absolute bottom-2.5 left-2.5"
          />
          <View className="absolute top-2.5 left-2.5">
            <AuctionStatusBadge status={auction.status} />
          </View>
        </View>
        <View className="flex-row items-center gap-3 px-3.5 py-3">
          <View className="flex-1">
            <Text variant="heading" numberOfLines={1} className="text-white">
              {auction.title}
            </Text>
            <Text
              variant="caption"
              className="text-white/85"
            >{`${formatSaleDate(auction.saleDate)} · ${lotsLabel}`}</Text>
          </View>
          <View className="flex-row pl-2">
            {otherPhotos.map(image => (
              <View
                key={image.storageKey}
                className="-ml-2 size-8 overflow-hidden rounded-full border-2 border-white bg-tint"
              >
                <StoredImage image={image} />
              </View>
            ))}
          </View>
        </View>
      </Pressable>
    </View>
  );
}
