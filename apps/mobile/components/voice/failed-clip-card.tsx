import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { Text } from "@/components/ui/text";
import type { QueueEntry } from "@/lib/voice/batch-state";
import type { Recorder } from "@/lib/voice/recorder";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

import { PlayButton } from "./play-button";
import { TypedLineField } from "./typed-line-field";

type FailedClipCardProps = {
  batch: VoiceBatch;
  recorder: Recorder;
  entry: QueueEntry;
  blockedCount: number;
};

export function FailedClipCard({
  batch,
  recorder,
  entry,
  blockedCount,
}: FailedClipCardProps): ReactNode {
  async function discardClip(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Discard this recording?",
      message:
        "What you said in it is lost. Check the numbers of the lots that follow it.",
      confirmLabel: "Discard recording",
    });
    if (isConfirmed) await batch.setClipText(entry.id, "");
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-start gap-2">
        <View role="alert" className="flex-1 gap-0.5">
          <Text variant="strong" className="text-danger">
            A recording was not written out
          </Text>
          <Text variant="caption">
            {entry.error}.
            {blockedCount > 0 &&
              ` ${formatCount(blockedCount, "more is", "more are")} waiting behind it.`}
          </Text>
        </View>
        <PlayButton
          label="Play recording"
          clipIds={[entry.id]}
          recorder={recorder}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          icon="refresh-cw"
          label="Retry"
          onPress={() => batch.retryClip(entry.id)}
          className="grow"
        />
        <Button variant="danger" label="Discard" onPress={discardClip} />
      </View>
      <TypedLineField
        label="Or type what you said"
        onSubmit={text => batch.setClipText(entry.id, text)}
      />
    </Card>
  );
}
