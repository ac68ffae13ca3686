import { z } from "zod";

import { catalogTextSchema } from "@lotwright/core/entities/lot";

import { parseChatCompletion } from "./chat-completion";
import { postWithRetry } from "./post-with-retry";
import type { VisionPrompt, VisionService } from "./vision-service";

type ChatVisionOptions = {
  url: string;
  model: string;
  apiKey?: string;
  /** Omitted by default, since some servers reject the parameter. */
  reasoningEffort?: string;
  timeoutMs: number;
};

const ANSWER_JSON_SCHEMA = z.toJSONSchema(catalogTextSchema);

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
        schema: ANSWER_JSON_SCHEMA,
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
  reasoningEffort,
  timeoutMs,
}: ChatVisionOptions): VisionService {
  return {
    isSample: false,

    async generateText(prompt, signal) {
      const responseBody = await postWithRetry(`${url}/chat/completions`, {
        headers: {
          "content-type": "application/json",
          ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          ...buildRequestBody(model, prompt),
          reasoning_effort: reasoningEffort,
        }),
        timeoutMs,
        signal,
      });
      return parseChatCompletion(responseBody);
    },
  };
}
