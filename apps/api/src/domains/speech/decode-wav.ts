import wavefile from "wavefile";

import {
  MAX_CLIP_SECONDS,
  type PcmAudio,
  SPEECH_SAMPLE_RATE,
} from "@lotwright/core/audio/pcm";

const INT16_SCALE = 2 ** 15;

type WavFormat = {
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
};

/** `error` is a user-facing message. */
export type DecodeResult = { audio: PcmAudio } | { error: string };

function mixToMono(
  interleaved: Float64Array,
  channelCount: number,
): Float32Array {
  const samples = new Float32Array(
    Math.floor(interleaved.length / channelCount),
  );
  interleaved.forEach((sample, index) => {
    const frameIndex = Math.floor(index / channelCount);
    samples[frameIndex] =
      (samples[frameIndex] ?? 0) + sample / INT16_SCALE / channelCount;
  });
  return samples;
}

/** Decodes a WAV file of any bit depth to mono at SPEECH_SAMPLE_RATE. */
export default function decodeWav(bytes: Uint8Array): DecodeResult {
  try {
    const wav = new wavefile.WaveFile(bytes);
    const { numChannels, sampleRate, bitsPerSample } = wav.fmt as WavFormat;
    const bitCount = (wav.data as { samples: Uint8Array }).samples.length * 8;
    if (bitCount > MAX_CLIP_SECONDS * sampleRate * numChannels * bitsPerSample)
      return {
        error: `A recording can be up to ${MAX_CLIP_SECONDS} seconds long`,
      };

    if (wav.bitDepth !== "16") wav.toBitDepth("16");
    if (sampleRate !== SPEECH_SAMPLE_RATE) wav.toSampleRate(SPEECH_SAMPLE_RATE);
    const samples = mixToMono(wav.getSamples(true), numChannels);
    return { audio: { samples, sampleRate: SPEECH_SAMPLE_RATE } };
  } catch {
    return { error: "That recording is not a readable WAV file" };
  }
}
