import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { encodeWav } from "@lotwright/core/audio/pcm";
import { chunkItems } from "@lotwright/core/collections";
import { getChromiumOptions } from "@lotwright/dev/testing/chromium";
import { generateAudio } from "@lotwright/dev/testing/test-audio";
import { startTestServer } from "@lotwright/dev/testing/test-server";

import { test as baseTest } from "./fixtures";

// The microphone plays one tone per utterance, and the speech service decodes
// the tones, so a transcript depends on the audio that reached the server.
const TRANSCRIPTS_BY_FREQUENCY = {
  300: "lot 7 oak dresser,",
  700: "next, brass lamp",
};
const MICROPHONE_AUDIO = generateAudio([
  [0, 0.5],
  [300, 0.6],
  [0, 1],
  [700, 0.6],
  [0, 1],
]);
const MIN_TONE_MAGNITUDE = 20;

/** Computes one bin of the discrete Fourier transform. */
function measureMagnitude({ samples, sampleRate }, frequency) {
  const step = (2 * Math.PI * frequency) / sampleRate;
  const correlateWith = wave =>
    samples.reduce(
      (sum, sample, index) => sum + sample * wave(step * index),
      0,
    );
  return Math.hypot(correlateWith(Math.sin), correlateWith(Math.cos));
}

/** Analyzes short windows, since a dropped buffer shifts the tone's phase. */
function containsTone({ samples, sampleRate }, frequency) {
  return chunkItems([...samples], 320).some(
    window =>
      measureMagnitude({ samples: window, sampleRate }, frequency) >
      MIN_TONE_MAGNITUDE,
  );
}

const toneSpeechService = {
  prepareModel: () => ({ status: "ready", isSample: false }),
  transcribeAudio: async audio =>
    Object.entries(TRANSCRIPTS_BY_FREQUENCY)
      .filter(([frequency]) => containsTone(audio, Number(frequency)))
      .map(([, transcript]) => transcript)
      .join(" "),
};

export const test = baseTest.extend({
  launchOptions: async ({ browserName: _browserName }, use) => {
    const directory = await mkdtemp(join(tmpdir(), "lotwright-audio-"));
    const path = join(directory, "microphone.wav");
    await writeFile(path, encodeWav(MICROPHONE_AUDIO));
    await use(
      getChromiumOptions([`--use-file-for-fake-audio-capture=${path}%noloop`]),
    );
    await rm(directory, { recursive: true });
  },

  server: async ({ modelServer }, use) => {
    const server = await startTestServer({
      environment: modelServer.environment,
      services: { speech: toneSpeechService },
      webDirectory: "apps/mobile/dist",
    });
    await use(server);
    await server.close();
  },
});
