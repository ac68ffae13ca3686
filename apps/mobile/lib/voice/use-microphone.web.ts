import { useMemo } from "react";

import {
  concatenateSamples,
  SPEECH_SAMPLE_RATE,
} from "@lotwright/core/audio/pcm";

import type { Microphone } from "./microphone";

// Inlined so that recording can start offline. 12 blocks are 96 ms at 16 kHz.
const WORKLET_SOURCE = `
registerProcessor("capture", class extends AudioWorkletProcessor {
  blocks = [];
  process([[samples]]) {
    if (samples) this.blocks.push(samples.slice());
    if (this.blocks.length === 12) this.port.postMessage(this.blocks.splice(0));
    return true;
  }
});`;
const WORKLET_URL = URL.createObjectURL(
  new Blob([WORKLET_SOURCE], { type: "text/javascript" }),
);

function createMicrophone(): Microphone {
  let context: AudioContext | undefined;
  let stream: MediaStream | undefined;

  return {
    async startCapture({ onAudio }) {
      try {
        // Safari starts a context only if it is created during the user's gesture.
        context = new AudioContext({ sampleRate: SPEECH_SAMPLE_RATE });
        // The segmenter needs a steady noise level, which both filters alter.
        stream = await navigator.mediaDevices.getUserMedia({
          audio: {
            channelCount: 1,
            autoGainControl: false,
            noiseSuppression: false,
          },
        });
        await context.audioWorklet.addModule(WORKLET_URL);

        const { sampleRate } = context;
        const worklet = new AudioWorkletNode(context, "capture");
        worklet.port.onmessage = (event: MessageEvent<Float32Array[]>) =>
          onAudio({ samples: concatenateSamples(event.data), sampleRate });
        context
          .createMediaStreamSource(stream)
          .connect(worklet)
          .connect(context.destination);
        return "recording";
      } catch (error) {
        return error instanceof DOMException && error.name === "NotAllowedError"
          ? "denied"
          : "absent";
      }
    },

    stopCapture() {
      for (const track of stream?.getTracks() ?? []) track.stop();
      void context?.close();
      context = undefined;
    },
  };
}

export function useMicrophone(): Microphone {
  return useMemo(createMicrophone, []);
}
