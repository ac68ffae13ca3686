import type { PcmAudio } from "@lotwright/core/audio/pcm";
import type { SpeechState } from "@lotwright/core/contract/speech";

export type SpeechService = {
  /** Starts loading the model if necessary, and returns without waiting. */
  prepareModel(): SpeechState;
  /** Waits for the model. `audio` is sampled at SPEECH_SAMPLE_RATE. */
  transcribeAudio(audio: PcmAudio): Promise<string>;
};
