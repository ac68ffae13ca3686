import { z } from "zod";

import { catalogTextSchema } from "@lotwright/core/entities/lot";

import { parseChatCompletion } from "./chat-completion";
import {
  VisionError,
  type VisionPrompt,
  type VisionService,
} from "./vision-service";

type ChatVisionOptions = { url: string; model: string; apiKey?: string };

const REQUEST_TIMEOUT_MS = 180_000;

function buildRequestBody(
  model: string,
  { instructions, knownFacts, images }: VisionPrompt,
): object {
  const textParts = knownFacts ? [{ type: "text", text: knownFacts }] : [];
  const imageParts = images.map(image => ({
    type: "image_url",
    image_url: { url: `data:image/jpeg;base64,${image.toString("base64")}` },
  }));
  return {
    model,
    temperature: 0.2,
    max_tokens: 1024,
    response_format: {
      type: "json_schema",
      json_schema: {
        name: "catalog_text",
        schema: z.toJSONSchema(catalogTextSchema),
      },
    },
    messages: [
      { role: "system", content: instructions },
      { role: "user", content: [...textParts, ...imageParts] },
    ],
  };
}

/** A client for chat completions as Ollama, llama.cpp and vLLM serve them. */
export function createChatVisionService({
  url,
  model,
  apiKey,
}: ChatVisionOptions): VisionService {
  return {
    isSample: false,

    async generateText(prompt, signal) {
      const response = await fetch(`${url}/chat/completions`, {
        method: "POST",
        headers: {
          "content-type": "application/json",
          ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify(buildRequestBody(model, prompt)),
        signal: AbortSignal.any([
          signal,
          AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        ]),
      }).catch((cause: unknown) => {
        throw new VisionError("The AI server did not answer.", { cause });
      });

      if (!response.ok) {
        throw new VisionError("The AI server could not handle the request.", {
          cause: new Error(`HTTP ${response.status}: ${await response.text()}`),
        });
      }
      return parseChatCompletion(await response.text());
    },
  };
}
