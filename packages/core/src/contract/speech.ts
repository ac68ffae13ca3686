import { z } from "zod";

import { MAX_CLIP_SECONDS } from "../audio/pcm";
import { defineRoute } from "./base";

const MAX_CLIP_MEGABYTES = 12;

const speechStateSchema = z.object({
  status: z.enum(["preparing", "ready", "unavailable"]),
  isSample: z.boolean().describe("True if transcripts are sample text."),
});
export type SpeechState = z.infer<typeof speechStateSchema>;

export const speechContract = {
  prepare: defineRoute("POST", "/transcribe/prepare", {
    permission: "lot.edit",
    summary: "Start loading the speech model, and report its state",
  }).output(speechStateSchema),
  transcribe: defineRoute("POST", "/transcribe", {
    permission: "lot.edit",
    summary: `Transcribe a WAV clip of up to ${MAX_CLIP_SECONDS} seconds`,
  })
    .input(
      z.object({
        file: z
          .file("Attach the recording as a file")
          .max(
            MAX_CLIP_MEGABYTES * 1024 * 1024,
            `A recording can be up to ${MAX_CLIP_MEGABYTES} MB`,
          ),
      }),
    )
    .output(z.object({ text: z.string() })),
};
