import type { SpeechService } from "@/api/services/speech/speech-service";

const SAMPLE_TRANSCRIPTS = [
  "Lot 7, oak dresser. Next, brass lamp.",
  "Estimate 40 to 60.",
  "Next, lot of 5 spoons.",
  "Next, pressed glass goblets, quantity six.",
  "lot twenty two chairs",
  "Next, pine blanket chest, 42 by 18 by 22 inches. Condition, one hinge loose.",
];

/** Ignores the audio and returns SAMPLE_TRANSCRIPTS in rotation. */
export function createSampleSpeechService(): SpeechService {
  let clipCount = 0;
  return {
    prepareModel: () => ({ status: "ready", isSample: true }),
    async transcribeAudio() {
      const index = clipCount % SAMPLE_TRANSCRIPTS.length;
      clipCount += 1;
      return SAMPLE_TRANSCRIPTS[index] ?? "";
    },
  };
}

/** Uses `realService` unless its model fails to load. */
export function addSampleFallback(realService: SpeechService): SpeechService {
  const sampleService = createSampleSpeechService();
  const selectService = (): SpeechService =>
    realService.prepareModel().status === "unavailable"
      ? sampleService
      : realService;

  return {
    prepareModel: () => selectService().prepareModel(),
    // The model can fail to load while the first clip waits for it.
    transcribeAudio: audio =>
      selectService()
        .transcribeAudio(audio)
        .catch(() => selectService().transcribeAudio(audio)),
  };
}
