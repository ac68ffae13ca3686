import { encodeWav, type PcmAudio } from "@lotwright/core/audio/pcm";

import type { TemporaryFile } from "./audio-output";

export function createTemporaryWav(audio: PcmAudio): TemporaryFile {
  const uri = URL.createObjectURL(
    new Blob([encodeWav(audio)], { type: "audio/wav" }),
  );
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}

/** Browsers have no audio session to configure. */
export async function enablePlayback(): Promise<void> {}

export function playAudio(uri: string, signal: AbortSignal): Promise<void> {
  const audio = new Audio(uri);
  return new Promise<void>((resolve, reject) => {
    signal.addEventListener("abort", () => resolve());
    audio.addEventListener("ended", () => resolve());
    audio.play().catch(reject);
  }).finally(() => audio.pause());
}
