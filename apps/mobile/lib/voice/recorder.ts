import { createStore, type StoreApi } from "zustand/vanilla";

import {
  concatenateSamples,
  getDurationSeconds,
  MAX_CLIP_SECONDS,
  measureLevel,
  type PcmAudio,
  SPEECH_SAMPLE_RATE,
} from "@lotwright/core/audio/pcm";
import {
  INITIAL_SEGMENTER_STATE,
  segmentAudio,
} from "@lotwright/core/audio/segmenter";
import { createSerialQueue } from "@/lib/serial-queue";

import type { Microphone, MicrophoneStatus } from "./microphone";

export const LEVEL_COUNT = 36;
/** An interrupted microphone reports no error; it only stops delivering audio. */
const STALL_TIMEOUT_MS = 2000;
const MAX_HELD_CLIP_SECONDS = MAX_CLIP_SECONDS - 2;

export type RecordingMode = "handsFree" | "hold";

export type RecorderState = {
  status: MicrophoneStatus | "idle" | "starting" | "interrupted";
  /** RMS levels of the most recent chunks, oldest first. */
  levels: number[];
  recordedSeconds: number;
};

/** Turns microphone input into clips, and passes each to `onClip`. */
export class Recorder {
  readonly store: StoreApi<RecorderState> = createStore<RecorderState>(() => ({
    status: "idle",
    levels: [],
    recordedSeconds: 0,
  }));

  /** Orders each stop after the start that may still be awaiting permission. */
  private readonly runSerially = createSerialQueue();
  private mode: RecordingMode = "handsFree";
  private sampleRate = SPEECH_SAMPLE_RATE;
  private segmenterState = INITIAL_SEGMENTER_STATE;
  private heldChunks: Float32Array[] = [];
  private stallTimer: ReturnType<typeof setTimeout> | undefined;
  private canRestart = true;

  constructor(
    private readonly microphone: Microphone,
    private readonly onClip: (audio: PcmAudio) => void,
  ) {}

  startRecording(mode: RecordingMode): Promise<void> {
    return this.runSerially(async () => {
      if (this.isRecording()) return;
      this.mode = mode;
      this.canRestart = true;
      this.store.setState({ status: "starting" });
      await this.startCapture(true);
    });
  }

  stopRecording(status: "idle" | "interrupted" = "idle"): Promise<void> {
    if (this.isRecording()) this.stopCapture(status);
    return this.runSerially(async () => {
      if (this.isRecording()) this.stopCapture(status);
    });
  }

  isRecording(): boolean {
    return this.store.getState().status === "recording";
  }

  private async startCapture(allowsPlayback: boolean): Promise<void> {
    const status = await this.microphone.startCapture({
      onAudio: audio => this.handleAudio(audio),
      allowsPlayback,
    });
    this.store.setState({ status });
    if (status === "recording") this.resetStallTimer();
    else this.microphone.stopCapture();
  }

  private stopCapture(status: RecorderState["status"]): void {
    clearTimeout(this.stallTimer);
    this.consumeSamples(new Float32Array(0), true);
    this.microphone.stopCapture();
    this.segmenterState = INITIAL_SEGMENTER_STATE;
    this.store.setState({ status, levels: [] });
  }

  private resetStallTimer(): void {
    clearTimeout(this.stallTimer);
    this.stallTimer = setTimeout(() => this.handleStall(), STALL_TIMEOUT_MS);
  }

  /** Restarts once, which recovers from an audio route or session change but not a call. */
  private handleStall(): void {
    this.stopCapture(this.canRestart ? "starting" : "interrupted");
    if (this.canRestart) void this.runSerially(() => this.startCapture(false));
    this.canRestart = false;
  }

  private handleAudio(audio: PcmAudio): void {
    const { status, levels, recordedSeconds } = this.store.getState();
    if (status !== "recording" && status !== "starting") return;
    this.canRestart = true;
    this.sampleRate = audio.sampleRate;
    this.resetStallTimer();
    this.consumeSamples(audio.samples, false);
    this.store.setState({
      levels: [...levels, measureLevel(audio.samples)].slice(-LEVEL_COUNT),
      recordedSeconds: recordedSeconds + getDurationSeconds(audio),
    });
  }

  private consumeSamples(samples: Float32Array, isFinal: boolean): void {
    const { sampleRate } = this;
    if (this.mode === "handsFree") {
      const result = segmentAudio(
        this.segmenterState,
        { samples, sampleRate },
        isFinal,
      );
      this.segmenterState = result.state;
      for (const utterance of result.utterances) this.onClip(utterance);
      return;
    }

    // Hold mode bypasses the segmenter, so that it works at any noise level.
    this.heldChunks.push(samples);
    const sampleCount = this.heldChunks.reduce(
      (sum, chunk) => sum + chunk.length,
      0,
    );
    if (!isFinal && sampleCount < MAX_HELD_CLIP_SECONDS * sampleRate) return;
    if (sampleCount > 0)
      this.onClip({ samples: concatenateSamples(this.heldChunks), sampleRate });
    this.heldChunks = [];
  }
}
