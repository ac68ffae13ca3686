import { type ReactNode, useId } from "react";

import { IconButton } from "@/components/ui/button";
import {
  playClips,
  stopPlayback,
  usePlaybackStore,
} from "@/lib/voice/playback";
import type { Recorder } from "@/lib/voice/recorder";

type PlayButtonProps = { label: string; clipIds: string[]; recorder: Recorder };

export function PlayButton({
  label,
  clipIds,
  recorder,
}: PlayButtonProps): ReactNode {
  const playbackKey = useId();
  const isPlaying = usePlaybackStore(
    state => state.playbackKey === playbackKey,
  );

  async function startPlayback(): Promise<void> {
    // An open microphone would record the playback as a new utterance.
    await recorder.stopRecording();
    await playClips(playbackKey, clipIds);
  }

  return (
    <IconButton
      variant="ghost"
      icon={isPlaying ? "square" : "play"}
      label={isPlaying ? "Stop playing" : label}
      disabled={clipIds.length === 0}
      onPress={isPlaying ? stopPlayback : startPlayback}
    />
  );
}
