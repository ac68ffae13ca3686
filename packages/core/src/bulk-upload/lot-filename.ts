import { lotNumberSchema } from "../lot-number";

const STEM_PATTERNS = [
  /^(.+)[_-](\d{1,2})$/, // 12_1, 12-10
  /^(.+?) ?\((\d{1,2})\)$/, // 12A (2)
  /^(\d{1,5}[A-Z]?)$/, // 12A
];

const NON_LOT_PATTERNS = [
  /^(19|20)\d{6}/, // 20240105_1
  /^\d{1,4}[.-]\d{1,2}[.-]\d{1,4}/, // 2024-01-05, 5.1.24
  /^(IMG|IMAGE|DSC[A-Z]?|PHOTO|PIC|PICTURE|SCAN)[ _-]*\(?\d+\)?$/, // IMG_12, photo (2)
  /^(IMG|DSC[A-Z]?|CIMG|PICT|GOPR|P)-?\d{4}/, // DSC01234_1
];

const WORD_PATTERN = /[A-Z]{3}/;
const LOT_PREFIX_PATTERN = /^LOT[ _-]?(?=\d)/;

export type LotFilename = {
  /** What the files of one lot share: a normalized lot number, or an item's name. */
  baseName: string;
  /** Null if the name has a word, as `red-vase` and `ean13` do. */
  lotNumber: string | null;
  /** 0 if the filename has only a lot number. */
  position: number;
};

function parseLotNumber(text: string): string | null {
  return lotNumberSchema.safeParse(text).data ?? null;
}

/** Parses names such as `12_1.jpg`, `Lot 12_1.jpg` and `red-vase_2.jpg`. Returns null for camera counters and dates. */
export function parseLotFilename(filename: string): LotFilename | null {
  const stem = filename.replace(/\.[a-z]+$/i, "").toUpperCase();
  if (NON_LOT_PATTERNS.some(pattern => pattern.test(stem))) return null;

  const match = STEM_PATTERNS.map(pattern => pattern.exec(stem)).find(Boolean);
  if (!match) return null;
  const [, name = "", position = 0] = match;
  const unprefixedName = name.replace(LOT_PREFIX_PATTERN, "");
  const hasWord = WORD_PATTERN.test(unprefixedName);
  const parsedNumber = parseLotNumber(unprefixedName);
  // A long name with digits is usually a timestamp that an app generated.
  if (!parsedNumber && (!hasWord || /\d/.test(name))) return null;
  return {
    baseName: parseLotNumber(name) ?? name,
    lotNumber: hasWord ? null : parsedNumber,
    position: Number(position),
  };
}
