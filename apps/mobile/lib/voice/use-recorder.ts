import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useLayoutEffect, useMemo } from "react";
import { AppState } from "react-native";

import { listVisibleRows } from "@lotwright/core/dictation/rows";

import { createTemporaryWav } from "./audio-output";
import type { BatchState } from "./batch-state";
import { playFeedback, stopPlayback } from "./playback";
import { Recorder } from "./recorder";
import { useMicrophone } from "./use-microphone";
import type { VoiceBatch } from "./voice-batch";

function countProblems({ dictation, queue }: BatchState): number {
  const doubts = listVisibleRows(dictation).flatMap(row => row.doubts);
  return doubts.length + queue.filter(entry => entry.error).length;
}

function playChangeFeedback(
  state: BatchState,
  previousState: BatchState,
): void {
  const hasNewRow =
    state.lastEntry?.id !== previousState.lastEntry?.id &&
    listVisibleRows(state.dictation).length >
      listVisibleRows(previousState.dictation).length;
  if (countProblems(state) > countProblems(previousState))
    playFeedback("doubt");
  else if (hasNewRow) playFeedback("row");
}

/** Records into `batch` while the screen is focused and the app is in the foreground. */
export function useRecorder(batch: VoiceBatch): Recorder {
  const microphone = useMicrophone();
  const isFocused = useIsFocused();
  const recorder = useMemo(
    () =>
      new Recorder(microphone, audio => {
        const file = createTemporaryWav(audio);
        void batch.addClip(file.uri).then(file.remove);
      }),
    [microphone, batch],
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // A layout effect's cleanup runs before expo-audio releases the native stream.
  useLayoutEffect(() => {
    if (!isFocused) return;
    const subscription = AppState.addEventListener("change", appState => {
      // The permission prompt also deactivates the app, before recording starts.
      if (appState !== "active" && recorder.isRecording())
        void recorder.stopRecording("interrupted");
    });
    return () => {
      subscription.remove();
      void recorder.stopRecording();
      stopPlayback();
    };
  }, [recorder, isFocused]);

  useEffect(
    () =>
      batch.store.subscribe((state, previousState) => {
        if (previousState.queue.length > 0)
          playChangeFeedback(state, previousState);
      }),
    [batch],
  );
  return recorder;
}
