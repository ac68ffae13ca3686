import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { applyPausedUtterances } from "@lotwright/core/dictation";
import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { getPermissionHelp } from "@/lib/device/permission-help";
import { getEngine } from "@/lib/session/workspace";
import { useIsOnline } from "@/lib/sync/hooks";
import type { Recorder } from "@/lib/voice/recorder";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

import { FailedClipCard } from "./failed-clip-card";

const MODEL_POLL_INTERVAL_MS = 2000;

type NoticesProps = { batch: VoiceBatch; recorder: Recorder };

function MicrophoneNotice({ recorder }: NoticesProps): ReactNode {
  const status = useStore(recorder.store, state => state.status);
  const { instructions, openSettings } = getPermissionHelp("microphone");
  switch (status) {
    case "denied":
      return (
        <Notice
          tone="danger"
          icon="mic-off"
          message={`Microphone access is off. ${instructions}`}
          action={
            openSettings && { label: "Open Settings", onPress: openSettings }
          }
        />
      );
    case "absent":
      return (
        <Notice
          tone="danger"
          icon="mic-off"
          message="The microphone is not available. Check that no call or other app is using it. In a browser, it needs an https address."
        />
      );
    case "interrupted":
      return (
        <Notice
          tone="warning"
          icon="circle-pause"
          message="Listening was interrupted. Everything up to then is kept."
        />
      );
    default:
      return null;
  }
}

function ModelNotice(): ReactNode {
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ["speech"],
    queryFn: () => getEngine().adapters.transport.api.speech.prepare(),
    enabled: isOnline,
    gcTime: 0,
    refetchInterval: query =>
      query.state.data?.status !== "ready" && MODEL_POLL_INTERVAL_MS,
  });

  if (data?.isSample)
    return (
      <Notice
        tone="warning"
        icon="flask-conical"
        message="These words are samples, not what you said. This server has no speech model."
      />
    );
  if (data?.status === "preparing")
    return (
      <Notice
        tone="info"
        icon="download"
        message="Getting voice ready. You can start talking now."
      />
    );
  if (data?.status === "unavailable")
    return (
      <Notice
        tone="warning"
        icon="triangle-alert"
        message="Voice could not start on your server. Tell an administrator. Your recordings are kept."
      />
    );
  return null;
}

function PauseNotice({ batch }: NoticesProps): ReactNode {
  const { isPaused, pausedUtterances } = useStore(
    batch.store,
    state => state.dictation,
  );
  const resumeDictation = (): Promise<void> =>
    batch.updateDictation(dictation => ({ ...dictation, isPaused: false }));
  const discardPausedSpeech = (): Promise<void> =>
    batch.updateDictation(dictation => ({
      ...dictation,
      pausedUtterances: [],
    }));

  return (
    <>
      {isPaused && (
        <Notice
          tone="info"
          icon="circle-pause"
          message="Paused. Say “resume” to go on."
          action={{ label: "Resume", onPress: resumeDictation }}
        />
      )}
      {pausedUtterances.length > 0 && (
        <Card className="gap-2 p-4">
          <Text variant="label">Said while paused</Text>
          <Text variant="caption">
            {pausedUtterances.map(utterance => utterance.text).join(" · ")}
          </Text>
          <View className="flex-row gap-2">
            <Button
              label="Leave it out"
              onPress={discardPausedSpeech}
              className="grow"
            />
            <Button
              label="Use it"
              onPress={() => batch.updateDictation(applyPausedUtterances)}
              className="grow"
            />
          </View>
        </Card>
      )}
    </>
  );
}

function QueueNotice({ batch, recorder }: NoticesProps): ReactNode {
  const queue = useStore(batch.store, state => state.queue);
  const isOnline = useIsOnline();
  const [entry] = queue;
  if (!entry) return null;
  if (entry.error)
    return (
      <FailedClipCard
        batch={batch}
        recorder={recorder}
        entry={entry}
        blockedCount={queue.length - 1}
      />
    );

  const countText = formatCount(queue.length, "line");
  return isOnline ? (
    <Notice
      tone="neutral"
      icon="audio-lines"
      message={`Writing out ${countText}…`}
    />
  ) : (
    <Notice
      tone="info"
      icon="cloud-off"
      message={`${countText} kept on this device, to be written out when you are back online.`}
    />
  );
}

/** Reports the state of the clip queue, the microphone and the speech model. */
export function VoiceNotices(props: NoticesProps): ReactNode {
  return (
    <>
      <QueueNotice {...props} />
      <PauseNotice {...props} />
      <MicrophoneNotice {...props} />
      <ModelNotice />
    </>
  );
}
