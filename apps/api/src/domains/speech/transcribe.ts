import { type PcmAudio, SILENCE_LEVEL } from "@lotwright/core/audio/pcm";
import { createApiError } from "@lotwright/core/errors";
import type { Services } from "@/api/services";
import { createThreadTask } from "@/api/threads/thread-task";

import { cleanTranscript } from "./clean-transcript";
import type { DecodeResult } from "./decode-wav";

const decodeWav = createThreadTask<Uint8Array, DecodeResult>(
  new URL("./decode-wav.ts", import.meta.url),
  2,
);

function isSilent({ samples }: PcmAudio): boolean {
  return samples.every(sample => Math.abs(sample) < SILENCE_LEVEL);
}

/** Resolves to the speech in a WAV file, or "" if it has none. */
export async function transcribeWav(
  { speech, logger }: Pick<Services, "speech" | "logger">,
  bytes: Uint8Array,
): Promise<string> {
  const result = await decodeWav(bytes);
  if ("error" in result) throw createApiError("BAD_REQUEST", result.error);
  if (isSilent(result.audio)) return "";

  try {
    return cleanTranscript(await speech.transcribeAudio(result.audio));
  } catch (error) {
    logger.error({ err: error }, "Transcription failed");
    throw createApiError(
      "MODEL_FAILED",
      "Voice is not working on your server right now",
    );
  }
}
