import type { Size } from "../photo-geometry";
import { parseMarkerText } from "./marker-text";

/** Maximum edge, in pixels, of the copy that a device scans for markers. */
export const MARKER_COPY_EDGE = 800;

/** Relative to the photo's short edge. Anything lower is small print. */
const MIN_CARD_TEXT_HEIGHT = 0.06;
/** Relative to the tallest line. Anything lower is background text. */
const MIN_PROMINENT_TEXT_HEIGHT = 0.5;
const MIN_CONFIDENCE = 0.8;
/** Suffix letters that are more probably a misread digit. */
const AMBIGUOUS_SUFFIX = /[ILOQSZ]$/;

/** One line of OCR output. `height` is in pixels and `confidence` from 0 to 1. */
export type TextLine = { text: string; height: number; confidence: number };

/** Returns the lot number if the photo's prominent text is "LOT n" and nothing else. */
export function findCardLotNumber(
  lines: readonly TextLine[],
  photoSize: Size,
): string | null {
  const latinLines = lines.filter(line => /[A-Z\d]/i.test(line.text));
  const maxHeight = Math.max(0, ...latinLines.map(line => line.height));
  const shortEdge = Math.min(photoSize.width, photoSize.height);
  if (maxHeight < shortEdge * MIN_CARD_TEXT_HEIGHT) return null;

  const prominentLines = latinLines.filter(
    line => line.height >= maxHeight * MIN_PROMINENT_TEXT_HEIGHT,
  );
  if (prominentLines.some(line => line.confidence < MIN_CONFIDENCE))
    return null;

  const texts = prominentLines.map(line => line.text.replace(/^L0T/i, "LOT"));
  // On a tilted card the number can be higher than the word, and so come first.
  const lotNumber =
    parseMarkerText(texts.join(" ")) ??
    parseMarkerText([...texts].reverse().join(" "));
  return lotNumber && !AMBIGUOUS_SUFFIX.test(lotNumber) ? lotNumber : null;
}
