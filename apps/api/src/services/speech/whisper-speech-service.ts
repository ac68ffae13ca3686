import type { Logger } from "pino";

import { SPEECH_SAMPLE_RATE } from "@lotwright/core/audio/pcm";
import type { SpeechState } from "@lotwright/core/contract/speech";
import { createThreadTask } from "@/api/threads/thread-task";

import type { SpeechService } from "./speech-service";
import {
  type ModelFiles,
  type ModelOptions,
  resolveModelFiles,
} from "./whisper-model";
import type { WhisperInput } from "./whisper-thread";

/** Runs Whisper in a worker thread. The model loads on first use. */
export function createWhisperSpeechService(
  options: ModelOptions,
  logger: Logger,
): SpeechService {
  const runWhisper = createThreadTask<WhisperInput, string>(
    new URL("./whisper-thread.ts", import.meta.url),
    1,
  );
  let status: SpeechState["status"] = "preparing";
  let modelPromise: Promise<ModelFiles> | undefined;

  async function loadModel(): Promise<ModelFiles> {
    status = "preparing";
    try {
      const files = await resolveModelFiles(options);
      // One second of silence loads the weights ahead of the first clip.
      const samples = new Float32Array(SPEECH_SAMPLE_RATE);
      await runWhisper({
        files,
        audio: { samples, sampleRate: SPEECH_SAMPLE_RATE },
      });
      status = "ready";
      return files;
    } catch (error) {
      status = "unavailable";
      throw error;
    }
  }

  return {
    prepareModel() {
      if (!modelPromise) {
        modelPromise = loadModel();
        modelPromise.catch((error: unknown) =>
          logger.error(
            { err: error, model: options.model },
            "Failed to load the speech model",
          ),
        );
      }
      return { status, isSample: false };
    },

    async transcribeAudio(audio) {
      if (!modelPromise || status === "unavailable") modelPromise = loadModel();
      return runWhisper({ files: await modelPromise, audio });
    },
  };
}
