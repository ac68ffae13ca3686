import { createScaledCopy } from "@/lib/photos/scaled-copy";

/** The decoders are part of the system on phones. */
export async function preloadPreviewRenderer(): Promise<void> {}

/** Resolves to the URI of an upright temporary JPEG of `uri` within `maxEdge`. */
export async function renderPreview(
  uri: string,
  maxEdge: number,
): Promise<string> {
  return (await createScaledCopy({ uri }, maxEdge)).uri;
}
