import { expect, test } from "vitest";

import { generateAudio } from "@lotwright/dev/testing/test-audio";

import {
  concatenateSamples,
  getDurationSeconds,
  MAX_CLIP_SECONDS,
} from "./pcm";
import { INITIAL_SEGMENTER_STATE, segmentAudio } from "./segmenter";

const TWO_UTTERANCES = [
  [0, 1],
  [300, 1],
  [0, 0.3],
  [300, 1],
  [0, 1.5],
  [300, 0.5],
  [0, 1],
];

function segmentRecording(audio, isFinal = false) {
  return segmentAudio(INITIAL_SEGMENTER_STATE, audio, isFinal).utterances;
}

function measureEnergy(clips) {
  return concatenateSamples(clips.map(clip => clip.samples)).reduce(
    (sum, sample) => sum + sample ** 2,
    0,
  );
}

test.each([0, 0.005, 0.05])(
  "splits at long pauses with a noise level of %d",
  noiseLevel => {
    expect(
      segmentRecording(generateAudio(TWO_UTTERANCES, noiseLevel)),
    ).toHaveLength(2);
  },
);

test("the result does not depend on the chunk size", () => {
  const audio = generateAudio(TWO_UTTERANCES, 0.005);
  const durations = [];
  let state = INITIAL_SEGMENTER_STATE;
  for (let offset = 0; offset < audio.samples.length; offset += 777) {
    const result = segmentAudio(state, {
      ...audio,
      samples: audio.samples.slice(offset, offset + 777),
    });
    state = result.state;
    durations.push(...result.utterances.map(getDurationSeconds));
  }
  expect(durations).toEqual(segmentRecording(audio).map(getDurationSeconds));
});

test("speech that starts at the first sample is not clipped", () => {
  const audio = generateAudio(
    [
      [300, 1],
      [0, 1],
    ],
    0.005,
  );
  expect(segmentRecording(audio)[0].samples.slice(0, 100)).toEqual(
    audio.samples.slice(0, 100),
  );
});

test("steady noise and a click produce no utterance", () => {
  expect(
    segmentRecording(
      generateAudio(
        [
          [0, 2],
          [900, 0.08],
          [0, 2],
        ],
        0.02,
      ),
      true,
    ),
  ).toEqual([]);
});

test("the final chunk ends an utterance without a pause", () => {
  expect(
    segmentRecording(
      generateAudio([
        [0, 0.5],
        [300, 1],
      ]),
      true,
    ),
  ).toHaveLength(1);
});

const CONTINUOUS_SPEECH = Array(160).fill([300, 0.4]);

test("continuous speech is split within the clip limit", () => {
  const durations = segmentRecording(
    generateAudio(CONTINUOUS_SPEECH),
    true,
  ).map(getDurationSeconds);
  expect(durations.map(seconds => seconds < MAX_CLIP_SECONDS)).toEqual([
    true,
    true,
    true,
  ]);
});

test("splitting continuous speech loses no samples", () => {
  const audio = generateAudio(CONTINUOUS_SPEECH);
  expect(measureEnergy(segmentRecording(audio, true))).toBeCloseTo(
    measureEnergy([audio]),
  );
});
