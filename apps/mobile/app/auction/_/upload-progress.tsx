import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import {
  countPendingUploads,
  resetUploadTotal,
  useUploadTotals,
} from "@/lib/bulk-upload/upload-progress";
import { getEngine } from "@/lib/session/workspace";
import { useIsOnline, useReplica } from "@/lib/sync/hooks";

import { formatRemainingTime } from "./batch-progress";

/** Extrapolates from the uploads that finished since this component mounted. */
function RemainingTime({ pendingCount }: { pendingCount: number }): ReactNode {
  const [start] = useState(() => ({ pendingCount, timeMs: Date.now() }));
  const finishedCount = start.pendingCount - pendingCount;
  const remainingMs =
    finishedCount > 0
      ? ((Date.now() - start.timeMs) / finishedCount) * pendingCount
      : null;
  return <Text variant="caption">{formatRemainingTime(remainingMs)}</Text>;
}

/** The auction's running bulk upload. */
export function UploadProgress({
  auctionId,
}: {
  auctionId: string;
}): ReactNode {
  const isOnline = useIsOnline();
  const queuedCount = useUploadTotals(totals => totals[auctionId] ?? 0);
  const pendingCount = useReplica(replica =>
    queuedCount > 0 ? countPendingUploads(replica, auctionId) : 0,
  );
  const isFinished = queuedCount > 0 && pendingCount === 0;
  useEffect(() => {
    if (isFinished) resetUploadTotal(auctionId);
  }, [isFinished, auctionId]);
  if (pendingCount === 0) return null;

  const totalCount = Math.max(queuedCount, pendingCount);
  const uploadedCount = totalCount - pendingCount;
  return (
    <Card className="px-3.5 pb-3">
      <View className="min-h-11 flex-row items-center gap-2">
        <Icon name="cloud-upload" size={16} className="text-primary" />
        <Text variant="label" className="flex-1 tabular-nums">
          {isOnline
            ? `Uploaded ${uploadedCount} of ${totalCount}`
            : `Upload paused at ${uploadedCount} of ${totalCount}`}
        </Text>
        {isOnline ? (
          <RemainingTime key={totalCount} pendingCount={pendingCount} />
        ) : (
          <Button
            variant="ghost"
            label="Retry"
            onPress={() => getEngine().syncNow()}
            className="-mr-2 px-2"
          />
        )}
      </View>
      <ProgressBar
        label="Photos uploaded"
        value={uploadedCount}
        max={totalCount}
      />
    </Card>
  );
}
