import { create } from "zustand";

import { generateTone } from "@lotwright/core/audio/pcm";
import { playHapticTick } from "@/lib/device/haptics";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

import { createTemporaryWav, enablePlayback, playAudio } from "./audio-output";

const TONE_FREQUENCIES = { row: 1175, doubt: 392 };
/** Shorter than the segmenter's minimum, so that a tone never becomes a clip. */
const TONE_SECONDS = 0.08;

/** Identifies the row or clip that is playing. */
export const usePlaybackStore = create<{ playbackKey: string | null }>(() => ({
  playbackKey: null,
}));

let clipController = new AbortController();
let toneController = new AbortController();

export function stopPlayback(): void {
  clipController.abort();
  usePlaybackStore.setState({ playbackKey: null });
}

export async function playClips(
  playbackKey: string,
  clipIds: string[],
): Promise<void> {
  stopPlayback();
  clipController = new AbortController();
  const { signal } = clipController;
  usePlaybackStore.setState({ playbackKey });
  try {
    await enablePlayback();
    for (const clipId of clipIds) {
      const uri = await getEngine().adapters.fileStorage.getFileUri(clipId);
      if (uri && !signal.aborted) await playAudio(uri, signal);
    }
  } catch {
    showToast({ message: "That recording could not be played", isError: true });
  }
  if (!signal.aborted) stopPlayback();
}

export function playFeedback(kind: keyof typeof TONE_FREQUENCIES): void {
  playHapticTick();
  toneController.abort();
  toneController = new AbortController();
  const file = createTemporaryWav(
    generateTone(TONE_FREQUENCIES[kind], TONE_SECONDS),
  );
  // A browser rejects playback until the user has interacted with the page.
  playAudio(file.uri, toneController.signal).then(file.remove, file.remove);
}
