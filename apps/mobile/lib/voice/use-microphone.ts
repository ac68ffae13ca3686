import {
  type AudioStream,
  type AudioStreamBuffer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioStream,
} from "expo-audio";
import { useMemo } from "react";

import { type PcmAudio, SPEECH_SAMPLE_RATE } from "@lotwright/core/audio/pcm";

import type { Microphone } from "./microphone";

/** The hardware may not deliver the requested sample rate or channel count. */
function readFirstChannel({
  data,
  channels,
  sampleRate,
}: AudioStreamBuffer): PcmAudio {
  const samples = new Float32Array(data).filter(
    (_sample, index) => index % channels === 0,
  );
  return { samples, sampleRate };
}

function createMicrophone(stream: AudioStream): Microphone {
  let subscription: { remove(): void } | undefined;

  return {
    async startCapture({ onAudio, allowsPlayback }) {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return "denied";

      subscription = stream.addListener("audioStreamBuffer", buffer => {
        const audio = readFirstChannel(buffer);
        // Android delivers zeros while a call holds the microphone.
        if (audio.samples.some(sample => sample !== 0)) onAudio(audio);
      });
      try {
        await stream.start();
        // On iOS, start() selects a session category that mutes playback.
        if (allowsPlayback)
          await setAudioModeAsync({
            allowsRecording: true,
            playsInSilentMode: true,
          });
        return "recording";
      } catch {
        return "absent";
      }
    },

    stopCapture() {
      subscription?.remove();
      stream.stop();
    },
  };
}

export function useMicrophone(): Microphone {
  const { stream } = useAudioStream({
    sampleRate: SPEECH_SAMPLE_RATE,
    channels: 1,
    encoding: "float32",
  });
  return useMemo(() => createMicrophone(stream), [stream]);
}
