import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { useStore } from "zustand";

import { PRESS_FEEDBACK_CLASSES } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { mergeClasses } from "@/lib/class-names";
import { createPersistedStore } from "@/lib/persisted-store";
import { stopPlayback } from "@/lib/voice/playback";
import type { Recorder, RecordingMode } from "@/lib/voice/recorder";

/** People release the button during their last syllable. */
const RELEASE_DELAY_MS = 300;

const useModeStore = createPersistedStore<{ mode: RecordingMode }>(
  "recording-mode",
  { mode: "handsFree" },
);

export function RecordingModeControl({
  recorder,
}: {
  recorder: Recorder;
}): ReactNode {
  return (
    <SegmentedControl<RecordingMode>
      label="Recording mode"
      options={[
        { value: "handsFree", label: "Hands-free" },
        { value: "hold", label: "Hold to talk" },
      ]}
      value={useModeStore(state => state.mode)}
      onChange={mode => {
        void recorder.stopRecording();
        useModeStore.setState({ mode });
      }}
    />
  );
}

type RecordButtonProps = {
  recorder: Recorder;
  /** In hands-free mode, starts recording on mount. */
  autoStart?: boolean;
};

export function RecordButton({
  recorder,
  autoStart,
}: RecordButtonProps): ReactNode {
  const mode = useModeStore(state => state.mode);
  const isRecording = useStore(
    recorder.store,
    state => state.status === "recording",
  );
  const releaseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function startRecording(): void {
    clearTimeout(releaseTimer.current);
    stopPlayback();
    void recorder.startRecording(mode);
  }
  const stopRecording = (): Promise<void> => recorder.stopRecording();

  const handleMount = useEffectEvent(() => {
    if (autoStart && mode === "handsFree") startRecording();
  });
  useEffect(() => handleMount(), []);

  const pressProps: PressableProps =
    mode === "hold"
      ? {
          "aria-label": "Hold to talk",
          onPressIn: startRecording,
          onPressOut() {
            releaseTimer.current = setTimeout(stopRecording, RELEASE_DELAY_MS);
          },
        }
      : {
          "aria-label": isRecording ? "Pause listening" : "Start listening",
          onPress: isRecording ? stopRecording : startRecording,
        };

  return (
    <Pressable
      role="button"
      className={mergeClasses(
        "rounded-full p-1.5 web:select-none",
        isRecording ? "bg-danger-tint" : "bg-tint",
        PRESS_FEEDBACK_CLASSES,
      )}
      {...pressProps}
    >
      <View
        className={mergeClasses(
          "size-14 items-center justify-center rounded-full",
          isRecording ? "bg-danger" : "bg-primary",
        )}
      >
        <Icon
          name={isRecording && mode === "handsFree" ? "pause" : "mic"}
          size={26}
          className="text-on-primary"
        />
      </View>
    </Pressable>
  );
}
