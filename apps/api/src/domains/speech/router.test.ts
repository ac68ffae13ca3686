import { afterAll, beforeEach, expect, test, vi } from "vitest";
import wavefile from "wavefile";

import { startHttpServer } from "@lotwright/dev/testing/http-server";
import { createWavFile } from "@lotwright/dev/testing/test-audio";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createColleague,
} from "@lotwright/dev/testing/test-users";

const handleForm = vi.fn();
const endpoint = await startHttpServer(async request =>
  handleForm(await request.formData()),
);
const server = await startTestServer({
  environment: { SPEECH_URL: endpoint.url },
});
const admin = await createAdmin(server);

beforeEach(() => {
  handleForm
    .mockReset()
    .mockReturnValue(Response.json({ text: " Lot 3, sled. [BLANK_AUDIO]" }));
});
afterAll(async () => {
  await server.close();
  endpoint.close();
});

function transcribeFile(file = createWavFile(), user = admin) {
  return user.api.speech.transcribe({ file });
}

test("returns the endpoint's text without annotations", async () => {
  expect(await transcribeFile()).toEqual({ text: "Lot 3, sled." });
});

test("converts 24-bit stereo at 48 kHz to mono at 16 kHz", async () => {
  const channel = Array.from({ length: 48_000 }, (_sample, index) =>
    Math.round(Math.sin(index / 20) * 2 ** 22),
  );
  const source = new wavefile.WaveFile();
  source.fromScratch(2, 48_000, "24", [channel, channel]);
  await transcribeFile(new File([source.toBuffer()], "clip.wav"));

  const bytes = await handleForm.mock.lastCall[0].get("file").arrayBuffer();
  const samples = new wavefile.WaveFile(new Uint8Array(bytes)).getSamples();
  expect(samples).toHaveLength(16_000);
  expect(Math.max(...samples) / 2 ** 15).toBeCloseTo(0.5, 1);
});

test("silence does not reach the model", async () => {
  expect(await transcribeFile(createWavFile([[0, 1]]))).toEqual({ text: "" });
  expect(handleForm).not.toHaveBeenCalled();
});

test.each([
  "Thank you.",
  " you",
  "Thanks for watching! Bye-bye.",
  "(wind blowing)",
  "...",
])("discards the hallucination %j", async text => {
  handleForm.mockReturnValue(Response.json({ text }));
  expect(await transcribeFile()).toEqual({ text: "" });
});

test("retains a title that starts like a hallucination", async () => {
  handleForm.mockReturnValue(Response.json({ text: "Thank you cards." }));
  expect(await transcribeFile()).toEqual({ text: "Thank you cards." });
});

test("rejects a file that is not WAV", async () => {
  await expect(transcribeFile(new File(["ID3"], "clip.mp3"))).rejects.toThrow(
    "not a readable WAV file",
  );
});

test("rejects a clip over 30 seconds", async () => {
  await expect(transcribeFile(createWavFile([[440, 31]]))).rejects.toThrow(
    "up to 30 seconds",
  );
});

test("reports an endpoint failure as 502", async () => {
  handleForm.mockReturnValue(new Response("", { status: 500 }));
  await expect(transcribeFile()).rejects.toMatchObject({
    status: 502,
    code: "MODEL_FAILED",
  });
});

test("a photographer may not transcribe", async () => {
  const photographer = await createColleague(server, admin, "photographer");
  await expect(
    transcribeFile(createWavFile(), photographer),
  ).rejects.toMatchObject({ status: 403 });
});
