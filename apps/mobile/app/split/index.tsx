import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import {
  getSplitLotNumbers,
  MAX_SPLIT_PARTS,
  MIN_SPLIT_PARTS,
  SPLIT_NUMBERS_MESSAGE,
} from "@lotwright/core/split";
import { AuctionGate } from "@/components/auctions/auction-gate";
import {
  ActionBar,
  Screen,
  ScreenScrollView,
} from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { useIsOnline, useRow, useRows } from "@/lib/sync/hooks";
import { showToast } from "@/lib/toast";

import { PhotoAssignment } from "./_/photo-assignment";

type SplitParams = { auctionId: string; lotId: string };

function SplitForm({ auctionId, lotId }: SplitParams): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const lot = useRow("lot", lotId);
  const photos = useRows("photo", "lotId", lotId);
  const usedNumbers = useRows("lot", "auctionId", auctionId).map(
    ({ lotNumber }) => lotNumber,
  );
  const [partCount, setPartCount] = useState(MIN_SPLIT_PARTS);
  const [partIndexes, setPartIndexes] = useState<Record<string, number>>({});
  const splitCommand = useIdempotentCommand("splitLot", api => api.lot.split);
  if (!lot) return <UnavailableScreen reason="notFound" />;

  function getPartIndex(photoId: string): number {
    const partIndex = partIndexes[photoId] ?? 0;
    return partIndex < partCount ? partIndex : 0;
  }

  function finishSplit({ items }: { items: Lot[] }): void {
    showToast({
      message: `Split into lots ${items.map(part => part.lotNumber).join(", ")}`,
    });
    navigation.navigate("Auction", { auctionId, lotId }, { pop: true });
  }

  const parts = getSplitLotNumbers(lot.lotNumber, partCount, usedNumbers)?.map(
    (lotNumber, partIndex) => ({
      lotNumber,
      photoIds: photos
        .map(({ id }) => id)
        .filter(id => getPartIndex(id) === partIndex),
    }),
  );

  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title={`Split lot ${lot.lotNumber}`} />
      <ScreenScrollView className="gap-3 pb-6">
        <Card className="flex-row items-center gap-2 p-3.5">
          <View className="flex-1">
            <Text variant="strong">Number of parts</Text>
            <Text variant="caption" numberOfLines={2}>
              {lot.title || "Untitled lot"}
            </Text>
          </View>
          <IconButton
            icon="minus"
            label="Fewer parts"
            disabled={partCount === MIN_SPLIT_PARTS}
            onPress={() => setPartCount(partCount - 1)}
          />
          <Text
            variant="heading"
            aria-live="polite"
            className="min-w-6 text-center tabular-nums"
          >
            {partCount}
          </Text>
          <IconButton
            icon="plus"
            label="More parts"
            disabled={partCount === MAX_SPLIT_PARTS}
            onPress={() => setPartCount(partCount + 1)}
          />
        </Card>
        {parts ? (
          <PhotoAssignment
            parts={parts}
            photos={photos}
            onAssign={(photoId, partIndex) =>
              setPartIndexes(indexes => ({ ...indexes, [photoId]: partIndex }))
            }
          />
        ) : (
          <Notice
            tone="danger"
            icon="circle-alert"
            message={SPLIT_NUMBERS_MESSAGE}
          />
        )}
        <Text variant="caption">
          Each part gets this lot’s text, quantity, prices and consigner. The
          result and hammer price are not copied.
        </Text>
      </ScreenScrollView>
      <ActionBar isInColumn>
        <Button
          variant="primary"
          size="large"
          icon="split"
          label={
            isOnline ? `Split into ${partCount} lots` : NEEDS_CONNECTION_MESSAGE
          }
          disabled={!isOnline || !parts}
          isLoading={splitCommand.isPending}
          onPress={() =>
            parts &&
            splitCommand.mutate(
              { id: lotId, parts: parts.map(({ photoIds }) => ({ photoIds })) },
              { onSuccess: finishSplit },
            )
          }
          className="grow"
        />
      </ActionBar>
    </Screen>
  );
}

export function SplitScreen({
  route,
}: StaticScreenProps<SplitParams>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId} permission="lot.edit">
      {() => <SplitForm {...route.params} />}
    </AuctionGate>
  );
}
