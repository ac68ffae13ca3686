import { z } from "zod";

import { encodeWav } from "@lotwright/core/audio/pcm";

import type { SpeechService } from "./speech-service";

const REQUEST_TIMEOUT_MS = 60_000;

const transcriptSchema = z.object({ text: z.string() });

type EndpointOptions = { url: string; model?: string; apiKey?: string };

/** Posts multipart `file` and `model` to `url`, which responds with `{ text }`. */
export function createEndpointSpeechService({
  url,
  model,
  apiKey,
}: EndpointOptions): SpeechService {
  return {
    prepareModel: () => ({ status: "ready", isSample: false }),

    async transcribeAudio(audio) {
      const body = new FormData();
      body.set(
        "file",
        new File([encodeWav(audio)], "clip.wav", { type: "audio/wav" }),
      );
      body.set("model", model ?? "whisper-1");

      const response = await fetch(url, {
        method: "POST",
        headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok)
        throw new Error(`SPEECH_URL responded with status ${response.status}`);
      return transcriptSchema.parse(await response.json()).text;
    },
  };
}
