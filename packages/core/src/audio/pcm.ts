/** Mono audio with samples from -1 to 1. */
export type PcmAudio = { samples: Float32Array; sampleRate: number };

export const SPEECH_SAMPLE_RATE = 16_000;
/** The length of Whisper's input window. */
export const MAX_CLIP_SECONDS = 30;
/** The RMS level (-60 dBFS) below which audio is silence in any room. */
export const SILENCE_LEVEL = 0.001;

const WAV_HEADER_BYTES = 44;

export function concatenateSamples(
  chunks: readonly Float32Array[],
): Float32Array {
  const samples = new Float32Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Returns the RMS level of `samples`, excluding any DC offset. */
export function measureLevel(samples: Float32Array): number {
  if (samples.length === 0) return 0;
  let sum = 0;
  let squareSum = 0;
  for (const sample of samples) {
    sum += sample;
    squareSum += sample * sample;
  }
  const variance = squareSum / samples.length - (sum / samples.length) ** 2;
  return Math.sqrt(Math.max(0, variance));
}

export function getDurationSeconds({ samples, sampleRate }: PcmAudio): number {
  return samples.length / sampleRate;
}

/** Generates a sine wave that fades in and out. */
export function generateTone(frequency: number, seconds: number): PcmAudio {
  const length = Math.round(seconds * SPEECH_SAMPLE_RATE);
  const samples = Float32Array.from({ length }, (_sample, index) => {
    const amplitude = 0.4 * Math.sin((Math.PI * index) / length);
    return (
      amplitude *
      Math.sin((2 * Math.PI * frequency * index) / SPEECH_SAMPLE_RATE)
    );
  });
  return { samples, sampleRate: SPEECH_SAMPLE_RATE };
}

/** Encodes a 16-bit mono WAV file. */
export function encodeWav({
  samples,
  sampleRate,
}: PcmAudio): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.length * 2);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode("RIFF"), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode("WAVEfmt "), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * 2, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  bytes.set(encoder.encode("data"), 36);
  view.setUint32(40, samples.length * 2, true);
  samples.forEach((sample, index) => {
    const clamped = Math.max(-1, Math.min(1, sample));
    view.setInt16(WAV_HEADER_BYTES + index * 2, clamped * 0x7fff, true);
  });
  return bytes;
}
