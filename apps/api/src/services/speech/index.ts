import type { Logger } from "pino";

import type { Settings } from "@/api/settings";

import { createEndpointSpeechService } from "./endpoint-speech-service";
import type { SpeechService } from "./speech-service";
import { createWhisperSpeechService } from "./whisper-speech-service";

export const DEFAULT_SPEECH_MODEL = "base.en";

export function createSpeechService(
  settings: Settings,
  logger: Logger,
): SpeechService {
  if (settings.SPEECH_URL) {
    return createEndpointSpeechService({
      url: settings.SPEECH_URL,
      model: settings.SPEECH_MODEL,
      apiKey: settings.SPEECH_API_KEY,
    });
  }
  return createWhisperSpeechService(
    {
      model: settings.SPEECH_MODEL ?? DEFAULT_SPEECH_MODEL,
      downloadUrl: settings.SPEECH_DOWNLOAD_URL,
      cacheDirectory: settings.SPEECH_CACHE_DIR,
    },
    logger,
  );
}
