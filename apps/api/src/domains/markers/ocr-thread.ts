import Ocr, { type Line } from "@gutenye/ocr-node";

import type { TextLine } from "@lotwright/core/markers/card-text";

/** The package types `detect` for a path, but passes its argument on to sharp. */
type OcrEngine = { detect(image: Uint8Array): Promise<Line[]> };

let enginePromise: Promise<OcrEngine> | undefined;

/** `box` lists the corners clockwise from the top left. */
function getLineHeight({ box = [] }: Line): number {
  const [topX = 0, topY = 0] = box[0] ?? [];
  const [bottomX = 0, bottomY = 0] = box[3] ?? [];
  return Math.hypot(bottomX - topX, bottomY - topY);
}

export default async function recognizeText(
  jpeg: Uint8Array,
): Promise<TextLine[]> {
  // More threads spin-wait, and take cores from requests on a busy server.
  enginePromise ??= Ocr.create({ onnxOptions: { intraOpNumThreads: 1 } });
  const lines = await (await enginePromise).detect(jpeg);
  return lines.map(line => ({
    text: line.text,
    height: getLineHeight(line),
    confidence: line.mean,
  }));
}
