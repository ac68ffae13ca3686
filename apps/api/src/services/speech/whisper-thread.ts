import { availableParallelism } from "node:os";

import sherpaOnnx, { type OfflineRecognizer } from "sherpa-onnx-node";

import { type PcmAudio, SPEECH_SAMPLE_RATE } from "@lotwright/core/audio/pcm";

import type { ModelFiles } from "./whisper-model";

const MAX_INFERENCE_THREAD_COUNT = 4;

export type WhisperInput = { files: ModelFiles; audio: PcmAudio };

let recognizer: OfflineRecognizer | undefined;

export default function runWhisper({
  files: { encoder, decoder, tokens },
  audio,
}: WhisperInput): string {
  recognizer ??= new sherpaOnnx.OfflineRecognizer({
    featConfig: { sampleRate: SPEECH_SAMPLE_RATE, featureDim: 80 },
    modelConfig: {
      whisper: { encoder, decoder, language: "en" },
      tokens,
      numThreads: Math.min(MAX_INFERENCE_THREAD_COUNT, availableParallelism()),
    },
  });
  const stream = recognizer.createStream();
  stream.acceptWaveform(audio);
  recognizer.decode(stream);
  return recognizer.getResult(stream).text;
}
