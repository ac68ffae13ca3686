import {
  concatenateSamples,
  encodeWav,
  generateTone,
  type PcmAudio,
  SPEECH_SAMPLE_RATE,
} from "@lotwright/core/audio/pcm";

/** A tone, or silence if `frequency` is 0. */
type AudioSpan = [frequency: number, seconds: number];

/** Adds reproducible white noise with an RMS of `noiseLevel`. */
export function addNoise(audio: PcmAudio, noiseLevel: number): PcmAudio {
  let randomState = 1;
  const samples = audio.samples.map(sample => {
    randomState = (randomState * 48_271) % 2_147_483_647;
    return sample + (randomState / 2 ** 30 - 1) * Math.sqrt(3) * noiseLevel;
  });
  return { ...audio, samples };
}

export function generateAudio(spans: AudioSpan[], noiseLevel = 0): PcmAudio {
  const samples = concatenateSamples(
    spans.map(span => generateTone(...span).samples),
  );
  return addNoise({ samples, sampleRate: SPEECH_SAMPLE_RATE }, noiseLevel);
}

export function createWavFile(spans: AudioSpan[] = [[440, 1]]): File {
  return new File([encodeWav(generateAudio(spans))], "clip.wav");
}
