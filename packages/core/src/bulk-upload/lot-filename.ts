import { lotNumberSchema } from "../lot-number";

const STEM_PATTERNS = [
  /^(.+)[_-](\d{1,2})$/, // 12_1, 12-10
  /^(.+?) ?\((\d{1,2})\)$/, // 12A (2)
  /^(\d{1,5}[A-Z]?)$/, // 12A
];

const NON_LOT_PATTERNS = [
  /^(19|20)\d{6}/, // 20240105_1
  /^\d{1,4}[.-]\d{1,2}[.-]\d{1,4}/, // 2024-01-05, 5.1.24
  /^[A-Z]{3,}[ _-]*\(?\d+\)?$/, // IMG_12, photo (2)
  /^(IMG|DSC[A-Z]?|CIMG|PICT|GOPR|P)-?\d{4}/, // DSC01234_1
];

/** `position` is 0 if the name has only a lot number. */
export type LotFilename = { lotNumber: string; position: number };

/** Parses names such as `12_1.jpg`. Returns null for camera counters and dates. */
export function parseLotFilename(filename: string): LotFilename | null {
  const stem = filename.replace(/\.[a-z]+$/i, "").toUpperCase();
  if (NON_LOT_PATTERNS.some(pattern => pattern.test(stem))) return null;

  const match = STEM_PATTERNS.map(pattern => pattern.exec(stem)).find(Boolean);
  if (!match) return null;
  const { data: lotNumber } = lotNumberSchema.safeParse(match[1]);
  return lotNumber ? { lotNumber, position: Number(match[2] ?? 0) } : null;
}
