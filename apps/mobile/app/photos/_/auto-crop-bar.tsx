import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionBar } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAutoCropBatch } from "@/lib/catalog/auto-crop-batch";

/** The running auto crop's count, time left and Stop. */
export function AutoCropBar(): ReactNode {
  const progress = useAutoCropBatch(state => state.progress);
  if (!progress) return null;
  const { doneCount, totalCount, startTime, stopBatch } = progress;
  const remainingMs =
    ((Date.now() - startTime) / doneCount) * (totalCount - doneCount);

  return (
    <ActionBar>
      <View className="flex-1 gap-1">
        <Text
          variant="strong"
          className="tabular-nums"
        >{`Auto cropping ${doneCount + 1} of ${totalCount}`}</Text>
        <ProgressBar label="Auto crop" value={doneCount} max={totalCount} />
        <Text variant="caption">
          {doneCount > 0
            ? `About ${formatDistanceStrict(0, remainingMs, { roundingMethod: "ceil" })} left`
            : "Starting…"}
        </Text>
      </View>
      <Button label="Stop" onPress={stopBatch} />
    </ActionBar>
  );
}
