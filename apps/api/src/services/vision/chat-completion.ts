import { z } from "zod";

import { getFirstItem } from "@lotwright/core/collections";
import type { CatalogText } from "@lotwright/core/entities/lot";

import { VisionError } from "./vision-service";

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish() }),
    }),
  ),
});

const answerSchema = z.object({
  title: z.string().trim().min(1),
  description: z.string().trim().min(1),
});

/** Extracts the JSON object from content with think tags or code fences. */
function extractJsonObject(content: string): string {
  const answer = content
    .replace(/^[\s\S]*<\/think>/, "")
    .replace(/<think>[\s\S]*$/, "");
  return answer.slice(answer.indexOf("{"), answer.lastIndexOf("}") + 1);
}

function parseAnswer(responseBody: string): CatalogText {
  const { choices } = completionSchema.parse(JSON.parse(responseBody));
  const { finish_reason: finishReason, message } = getFirstItem(choices);
  const content = message.content ?? "";
  const json = extractJsonObject(content);

  if (finishReason === "length" && json === "")
    throw new VisionError("The AI's answer was cut off before it finished.");
  if (content.trim() === "")
    throw new VisionError("The AI gave an empty answer.");
  return answerSchema.parse(JSON.parse(json));
}

export function parseChatCompletion(responseBody: string): CatalogText {
  try {
    return parseAnswer(responseBody);
  } catch (cause) {
    if (cause instanceof VisionError) throw cause;
    throw new VisionError("The AI's answer could not be read.", { cause });
  }
}
