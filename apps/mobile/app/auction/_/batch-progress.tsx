import type { ReactNode } from "react";
import { View } from "react-native";

import { getBatchProgress } from "@lotwright/core/describing";
import type { Lot } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { useWritePermission } from "@/lib/session/hooks";
import { useReplica, useRow } from "@/lib/sync/hooks";

import { useDescribeLots } from "./use-describe-lots";

export function formatRemainingTime(remainingMs: number | null): string {
  if (remainingMs === null) return "starting";
  return remainingMs < 60_000
    ? "under 1 min"
    : `about ${Math.round(remainingMs / 60_000)} min`;
}

function RemainingTime({
  pendingLots,
  remainingMs,
}: {
  pendingLots: Lot[];
  remainingMs: number | null;
}): ReactNode {
  const isWaitingForUploads = useReplica(replica =>
    pendingLots.every(lot =>
      replica
        .listRows("photo", "lotId", lot.id)
        .some(photo => !photo.storageKey),
    ),
  );
  return (
    <Text variant="caption">
      {isWaitingForUploads
        ? "waiting for photos"
        : formatRemainingTime(remainingMs)}
    </Text>
  );
}

/** The auction's running batch, or what its last batch left undone. */
export function BatchProgress({ auctionId }: { auctionId: string }): ReactNode {
  const batch = useRow("auction", auctionId)?.aiBatch;
  const lots = useReplica(
    replica => batch && replica.listRows("lot", "auctionId", auctionId),
  );
  const canEdit = useWritePermission("lot.edit", auctionId);
  const { describeLots } = useDescribeLots(auctionId);
  const stopCommand = useOnlineCommand(api =>
    api.describing.stopBatch({ id: auctionId }),
  );
  if (!batch || !lots) return null;

  const { totalCount, pendingLots, retryableLots, remainingMs } =
    getBatchProgress(batch, lots);
  const finishedCount = totalCount - pendingLots.length;
  const isRunning = pendingLots.length > 0;
  const retryCountLabel = formatCount(retryableLots.length, "lot");

  return (
    <>
      {isRunning && (
        <Card className="px-3.5 pb-3">
          <View className="min-h-11 flex-row items-center gap-2">
            <Icon name="sparkles" size={16} className="text-primary" />
            <Text
              variant="label"
              className="flex-1 tabular-nums"
            >{`Describing ${finishedCount + 1} of ${totalCount}`}</Text>
            <RemainingTime
              pendingLots={pendingLots}
              remainingMs={remainingMs}
            />
            {canEdit && (
              <Button
                variant="ghost"
                label="Stop"
                disabled={stopCommand.isPending}
                onPress={() => stopCommand.mutate()}
                className="-mr-2 px-2"
              />
            )}
          </View>
          <ProgressBar
            label="Lots described"
            value={finishedCount}
            max={totalCount}
          />
        </Card>
      )}
      {retryableLots.length > 0 && (
        <View className="flex-row items-center">
          <Notice
            tone="danger"
            icon="circle-alert"
            message={
              batch.error
                ? `${batch.error} Stopped with ${retryCountLabel} left.`
                : `${retryCountLabel} could not be described.`
            }
            action={
              canEdit
                ? {
                    label: "Retry failed",
                    onPress: () => describeLots(retryableLots),
                  }
                : undefined
            }
            className="flex-1"
          />
          {canEdit && !isRunning && (
            <IconButton
              variant="ghost"
              icon="x"
              label="Dismiss AI message"
              onPress={() => stopCommand.mutate()}
            />
          )}
        </View>
      )}
    </>
  );
}
