import {
  concatenateSamples,
  measureLevel,
  type PcmAudio,
  SILENCE_LEVEL,
} from "./pcm";

const FRAMES_PER_SECOND = 50;
/** 0.7 s below the threshold ends an utterance. */
const PAUSE_FRAME_COUNT = 35;
/** 0.4 s on each side retains quiet consonants. */
const PADDING_FRAME_COUNT = 20;
/** Sounds under 0.12 s are clicks or the app's own tones. */
const MIN_SPEECH_FRAME_COUNT = 6;
const NOISE_WINDOW_FRAME_COUNT = 6 * FRAMES_PER_SECOND;
const MAX_UTTERANCE_FRAME_COUNT = 25 * FRAMES_PER_SECOND;
/** Frames retained without speech, for reclassification once the noise level is known. */
const LOOKBACK_FRAME_COUNT = 3 * FRAMES_PER_SECOND;
const NOISE_PERCENTILE = 0.05;
const SPEECH_TO_NOISE_RATIO = 2;

type Frame = { samples: Float32Array; level: number };

type SegmenterState = {
  /** Frames that are not yet emitted or discarded. */
  frames: Frame[];
  /** Samples that do not yet fill a frame. */
  remainder: Float32Array;
  recentLevels: number[];
};

export const INITIAL_SEGMENTER_STATE: SegmenterState = {
  frames: [],
  remainder: new Float32Array(0),
  recentLevels: [],
};

function getSpeechThreshold(recentLevels: number[]): number {
  const sortedLevels = Float32Array.from(recentLevels).sort();
  const noiseLevel =
    sortedLevels[Math.floor(sortedLevels.length * NOISE_PERCENTILE)] ?? 0;
  return Math.max(SILENCE_LEVEL, noiseLevel * SPEECH_TO_NOISE_RATIO);
}

function findQuietestRecentIndex(frames: Frame[]): number {
  const levels = frames.slice(-LOOKBACK_FRAME_COUNT).map(frame => frame.level);
  return frames.length - levels.length + levels.indexOf(Math.min(...levels));
}

/** Splits `frames` into a finished utterance, which may be empty, and the frames to retain. */
function splitFrames(
  frames: Frame[],
  threshold: number,
  isFinal: boolean,
): { utterance: Frame[]; retained: Frame[] } {
  const speechFlags = frames.map(frame => frame.level > threshold);
  const firstIndex = speechFlags.indexOf(true);
  if (firstIndex < 0)
    return { utterance: [], retained: frames.slice(-LOOKBACK_FRAME_COUNT) };

  const startIndex = Math.max(0, firstIndex - PADDING_FRAME_COUNT);
  const speechEndIndex = speechFlags.lastIndexOf(true) + 1;
  if (isFinal || frames.length - speechEndIndex >= PAUSE_FRAME_COUNT) {
    const isSpeech =
      speechFlags.filter(Boolean).length >= MIN_SPEECH_FRAME_COUNT;
    return {
      utterance: isSpeech
        ? frames.slice(startIndex, speechEndIndex + PADDING_FRAME_COUNT)
        : [],
      retained: frames.slice(speechEndIndex),
    };
  }
  if (frames.length - startIndex < MAX_UTTERANCE_FRAME_COUNT)
    return { utterance: [], retained: frames };

  const cutIndex = findQuietestRecentIndex(frames);
  return {
    utterance: frames.slice(startIndex, cutIndex),
    retained: frames.slice(cutIndex),
  };
}

/**
 * Consumes the next chunk of a recording and returns the utterances that it
 * completes. `isFinal` ends the last utterance without waiting for a pause.
 */
export function segmentAudio(
  state: SegmenterState,
  { samples, sampleRate }: PcmAudio,
  isFinal = false,
): { state: SegmenterState; utterances: PcmAudio[] } {
  const frameLength = Math.round(sampleRate / FRAMES_PER_SECOND);
  const utterances: PcmAudio[] = [];
  const recentLevels = [...state.recentLevels];
  let frames = [...state.frames];
  let remainder = concatenateSamples([state.remainder, samples]);

  function emitUtterance(isForced: boolean): void {
    const { utterance, retained } = splitFrames(
      frames,
      getSpeechThreshold(recentLevels),
      isForced,
    );
    frames = retained;
    if (utterance.length === 0) return;
    utterances.push({
      samples: concatenateSamples(utterance.map(frame => frame.samples)),
      sampleRate,
    });
  }

  while (remainder.length >= frameLength) {
    const frameSamples = remainder.subarray(0, frameLength);
    const level = measureLevel(frameSamples);
    remainder = remainder.subarray(frameLength);
    frames.push({ samples: frameSamples, level });
    // A microphone that is starting emits zeros, which are not the room's noise.
    if (level > 0 || recentLevels.length > 0) recentLevels.push(level);
    if (recentLevels.length > NOISE_WINDOW_FRAME_COUNT) recentLevels.shift();
    emitUtterance(false);
  }
  if (isFinal) emitUtterance(true);
  return { state: { frames, remainder, recentLevels }, utterances };
}
