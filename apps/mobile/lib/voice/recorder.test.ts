import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { generateAudio } from "@lotwright/dev/testing/test-audio";

import { Recorder } from "./recorder";

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

function createRecorder() {
  const microphone = {
    startCapture: vi.fn(async () => "recording"),
    stopCapture: vi.fn(),
  };
  const clips = [];
  const recorder = new Recorder(microphone, clip => clips.push(clip));
  const emitAudio = audio =>
    microphone.startCapture.mock.lastCall[0].onAudio(audio);
  return { recorder, clips, emitAudio };
}

test("a stalled microphone flushes the unfinished utterance", async () => {
  const { recorder, clips, emitAudio } = createRecorder();
  await recorder.startRecording("handsFree");
  emitAudio(
    generateAudio([
      [0, 0.5],
      [300, 1],
    ]),
  );
  await vi.runAllTimersAsync();
  expect(clips).toHaveLength(1);
});

test("a microphone that stays stalled interrupts the recording", async () => {
  const { recorder } = createRecorder();
  await recorder.startRecording("handsFree");
  await vi.runAllTimersAsync();
  expect(recorder.store.getState().status).toBe("interrupted");
});

test("hold mode emits one clip with its pauses", async () => {
  const { recorder, clips, emitAudio } = createRecorder();
  await recorder.startRecording("hold");
  emitAudio(
    generateAudio([
      [300, 1],
      [0, 2],
      [300, 1],
    ]),
  );
  await recorder.stopRecording();
  expect(clips.map(clip => clip.samples.length)).toEqual([64_000]);
});

test("a stop during startup takes effect after it", async () => {
  const { recorder } = createRecorder();
  await Promise.all([
    recorder.startRecording("hold"),
    recorder.stopRecording(),
  ]);
  expect(recorder.store.getState().status).toBe("idle");
});
