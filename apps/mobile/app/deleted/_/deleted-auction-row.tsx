import type { ReactNode } from "react";
import { View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { formatCount } from "@lotwright/core/text";
import { StoredImage } from "@/components/photos/stored-image";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { getEngine } from "@/lib/session/workspace";
import { useIsOnline } from "@/lib/sync/hooks";
import { showToast } from "@/lib/toast";

import { RetentionBadge } from "./retention-badge";

export function DeletedAuctionRow({
  auction,
}: {
  auction: Auction;
}): ReactNode {
  const isOnline = useIsOnline();
  const [coverPhoto] = auction.coverPhotos;
  const restoreCommand = useOnlineCommand(async api => {
    await api.auction.restore({ id: auction.id });
    getEngine().syncNow();
    showToast({ message: `${auction.title} restored` });
  });

  return (
    <View className="flex-row items-center gap-3 p-2.5">
      <View className="size-14 items-center justify-center overflow-hidden rounded-xl bg-tint">
        {coverPhoto ? (
          <StoredImage image={coverPhoto} />
        ) : (
          <Icon name="gavel" className="text-on-tint" />
        )}
      </View>
      <View className="flex-1 gap-1.5">
        <Text variant="strong" numberOfLines={1}>
          {auction.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="caption">{formatCount(auction.lotCount, "lot")}</Text>
          <RetentionBadge deletedAt={auction.deletedAt} />
        </View>
      </View>
      <Button
        label="Restore"
        aria-label={`Restore ${auction.title}`}
        disabled={!isOnline}
        isLoading={restoreCommand.isPending}
        onPress={() => restoreCommand.mutate()}
      />
    </View>
  );
}
