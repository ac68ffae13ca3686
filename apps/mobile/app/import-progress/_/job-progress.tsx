import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import type { ImportJob } from "@lotwright/core/entities/import-job";
import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useOnlineCommand } from "@/lib/api/use-online-command";

function describeProgress({
  status,
  counts,
  totalPhotoCount,
  createdAt,
  updatedAt,
}: ImportJob): string {
  if (status === "queued") return "Waiting to start";
  if (totalPhotoCount === 0) return "Saving the lots";

  const progress = `${counts.photos} of ${formatCount(totalPhotoCount, "photo")}`;
  if (counts.photos === 0) return progress;
  const msPerPhoto =
    (Date.parse(updatedAt) - Date.parse(createdAt)) / counts.photos;
  const remainingMs = msPerPhoto * (totalPhotoCount - counts.photos);
  return `${progress} · about ${formatDistanceStrict(0, remainingMs, { roundingMethod: "ceil" })} left`;
}

export function JobProgress({ job }: { job: ImportJob }): ReactNode {
  const stopImport = useOnlineCommand(api =>
    api.importJob.stop({ id: job.id }),
  );
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator />
        <Text variant="strong" className="flex-1">
          {describeProgress(job)}
        </Text>
        <Button
          label="Stop"
          isLoading={stopImport.isPending}
          onPress={() => stopImport.mutate()}
        />
      </View>
      {job.totalPhotoCount > 0 && (
        <ProgressBar
          label="Photos imported"
          value={job.counts.photos}
          max={job.totalPhotoCount}
        />
      )}
      <Text variant="caption">
        You can leave this screen. The import goes on, and is listed under
        Recent imports.
      </Text>
    </Card>
  );
}
