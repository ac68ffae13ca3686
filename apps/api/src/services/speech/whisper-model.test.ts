import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { pino } from "pino";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";

import { addSampleFallback } from "@lotwright/dev/stand-ins/sample-speech-service";
import { startHttpServer } from "@lotwright/dev/testing/http-server";
import { generateAudio } from "@lotwright/dev/testing/test-audio";

import { resolveModelFiles } from "./whisper-model";
import { createWhisperSpeechService } from "./whisper-speech-service";

/** A .tar.bz2 with the layout of a model archive, in which every file is empty. */
const ARCHIVE = Buffer.from(
  "QlpoOTFBWSZTWUuj9iQAAUX9hciAAEBAA//AAIBuad7AAACAAgAIMADskEkhPVNoRkABpmUBjCYmgwRiGRhMEUlMnpNqMQGgBoaaIqmncYsRD8JJnQIUssYb2iFwjJD4IYtSFuSFAkrCST2kko4poSV6S4wZVJMLAVruKY0AMEgIwSU4SAOQxPGtNyQiE4xvnY7IdFjwRKZawSdEkOPYxhBKiII1zbvRe4FNiIrVFqDmj4jSSJ3jANXACq1TdidRLBISid0tAwTJJJTPMLkqQzSie4SiFkJ+C4b80klYG29QP4u5IpwoSCXR+xIA",
  "base64",
);
const AUDIO = generateAudio([[440, 1]]);

const handleRequest = vi.fn();
const archiveServer = await startHttpServer(request =>
  handleRequest(new URL(request.url).pathname),
);
const options = {
  model: "test",
  downloadUrl: archiveServer.url,
  cacheDirectory: "",
};

beforeEach(async () => {
  handleRequest.mockReset().mockImplementation(() => new Response(ARCHIVE));
  options.cacheDirectory = await mkdtemp(join(tmpdir(), "lotwright-models-"));
});
afterEach(() => rm(options.cacheDirectory, { recursive: true }));
afterAll(() => archiveServer.close());

function createService() {
  return createWhisperSpeechService(options, pino({ level: "silent" }));
}

function rejectDownloads() {
  handleRequest.mockImplementation(() => new Response("", { status: 404 }));
}

test("extracts a named model and prefers its int8 weights", async () => {
  const directory = join(options.cacheDirectory, "sherpa-onnx-whisper-test");
  expect(await resolveModelFiles(options)).toEqual({
    encoder: join(directory, "test-encoder.int8.onnx"),
    decoder: join(directory, "test-decoder.onnx"),
    tokens: join(directory, "test-tokens.txt"),
  });
});

test("downloads a model once", async () => {
  await resolveModelFiles(options);
  await resolveModelFiles(options);
  expect(handleRequest.mock.calls).toEqual([
    ["/sherpa-onnx-whisper-test.tar.bz2"],
  ]);
});

test.each([0, 100])(
  "an archive truncated to %d bytes is not cached",
  async byteCount => {
    handleRequest.mockReturnValue(new Response(ARCHIVE.subarray(0, byteCount)));
    await expect(resolveModelFiles(options)).rejects.toThrow();
    expect(await readdir(options.cacheDirectory)).toEqual([]);
  },
);

test("names the file that a model directory lacks", async () => {
  await expect(
    resolveModelFiles({ ...options, model: options.cacheDirectory }),
  ).rejects.toThrow("encoder.onnx");
});

test("invalid weights change the status from preparing to unavailable", async () => {
  const service = createService();
  expect(service.prepareModel().status).toBe("preparing");
  await expect.poll(() => service.prepareModel().status).toBe("unavailable");
});

test("the next clip retries a failed download", async () => {
  rejectDownloads();
  const service = createService();
  await expect(service.transcribeAudio(AUDIO)).rejects.toThrow("404");
  await expect(service.transcribeAudio(AUDIO)).rejects.toThrow("404");
  expect(handleRequest).toHaveBeenCalledTimes(2);
});

test("development falls back to labeled samples if the download fails", async () => {
  rejectDownloads();
  const service = addSampleFallback(createService());
  expect(await service.transcribeAudio(AUDIO)).toContain("oak dresser");
  expect(service.prepareModel()).toEqual({ status: "ready", isSample: true });
});
