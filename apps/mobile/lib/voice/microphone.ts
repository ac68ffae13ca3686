import type { PcmAudio } from "@lotwright/core/audio/pcm";

export type MicrophoneStatus = "recording" | "denied" | "absent";

export type Microphone = {
  /** With `allowsPlayback`, feedback tones are audible during the recording. */
  startCapture(options: {
    onAudio(audio: PcmAudio): void;
    allowsPlayback: boolean;
  }): Promise<MicrophoneStatus>;
  stopCapture(): void;
};
