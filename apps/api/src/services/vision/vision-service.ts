import type { CatalogText } from "@lotwright/core/entities/lot";

export type VisionPrompt = {
  instructions: string;
  /** What people have stated about the subject; may be empty. */
  knownFacts: string;
  /** JPEG files, in order. */
  images: Buffer[];
};

export type VisionService = {
  /** True if the output is sample text, which the app then labels as such. */
  isSample: boolean;
  generateText(prompt: VisionPrompt, signal: AbortSignal): Promise<CatalogText>;
};

/** A model failure whose message is fit to show to a cataloger. */
export class VisionError extends Error {}

/** A failure of the model server itself, which every other request would repeat. */
export class VisionOutageError extends VisionError {}
