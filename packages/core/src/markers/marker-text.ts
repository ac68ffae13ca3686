import { normalizeLotNumber } from "../lot-number";

const MARKER_PATTERN = /^LOT\s*(?:#|:|NO\.?)?\s*(\d{1,6}[A-Z]?)$/i;

export function formatMarkerText(lotNumber: string): string {
  return `LOT ${lotNumber}`;
}

/** Returns the lot number if the whole of `text` is "LOT n", otherwise null. */
export function parseMarkerText(text: string): string | null {
  const lotNumber = MARKER_PATTERN.exec(text.trim())?.[1];
  return lotNumber ? normalizeLotNumber(lotNumber) : null;
}
