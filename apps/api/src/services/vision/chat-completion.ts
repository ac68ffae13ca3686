import { z } from "zod";

import { getFirstItem } from "@lotwright/core/collections";
import type { CatalogText } from "@lotwright/core/entities/lot";

import { VisionError } from "./vision-service";

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

const answerSchema = z.object({
  title: z.string().trim().min(1),
  description: z.string().trim().min(1),
});

/** Extracts the JSON object from content with think tags or code fences. */
function extractJsonObject(content: string): string {
  const answer = content.replace(/^[\s\S]*<\/think>/, "");
  return answer.slice(answer.indexOf("{"), answer.lastIndexOf("}") + 1);
}

export function parseChatCompletion(responseBody: string): CatalogText {
  try {
    const { choices } = completionSchema.parse(JSON.parse(responseBody));
    return answerSchema.parse(
      JSON.parse(extractJsonObject(getFirstItem(choices).message.content)),
    );
  } catch (cause) {
    throw new VisionError("The AI's answer could not be read.", { cause });
  }
}
