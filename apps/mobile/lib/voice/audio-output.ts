import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";

import { encodeWav, type PcmAudio } from "@lotwright/core/audio/pcm";
import { createId } from "@/lib/create-id";

export type TemporaryFile = { uri: string; remove(): void };

export function createTemporaryWav(audio: PcmAudio): TemporaryFile {
  const file = new File(Paths.cache, `${createId()}.wav`);
  file.create();
  file.write(encodeWav(audio));
  return { uri: file.uri, remove: () => file.delete() };
}

/** Leaves the recording session, and overrides the iOS silent switch. */
export function enablePlayback(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

/** Resolves when the audio at `uri` ends or `signal` aborts. */
export function playAudio(uri: string, signal: AbortSignal): Promise<void> {
  // Deactivating the session after a tone would end the recording.
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  return new Promise<void>(resolve => {
    signal.addEventListener("abort", () => resolve());
    player.addListener("playbackStatusUpdate", status => {
      if (status.didJustFinish) resolve();
    });
    player.play();
  }).finally(() => {
    player.pause();
    player.remove();
    player.release();
  });
}
