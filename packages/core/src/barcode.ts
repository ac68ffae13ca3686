import type { Lot } from "./entities/lot";

export type ParsedBarcode = {
  type: NonNullable<Lot["barcodeType"]>;
  /** The code as it is stored on a lot. */
  code: string;
  /** The GTIN-13 by which sources are queried; null for a custom code. */
  gtin: string | null;
  /** True for a custom code that has the length of a UPC, EAN or ISBN. */
  hasInvalidCheckDigit: boolean;
};

const ISBN_10_PATTERN = /^\d{9}[\dX]$/;
/** A UPC-A or EAN-13, with an optional five-digit price add-on. */
const GTIN_PATTERN = /^(\d{12,13})(?:\d{5})?$/;
/** 9790 is printed music, which has no ISBN. */
const ISBN_PREFIX = /^(978|979[1-9])/;

function appendCheckDigit(twelveDigits: string): string {
  const checksum = [...twelveDigits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${twelveDigits}${(10 - (checksum % 10)) % 10}`;
}

function isValidIsbn10(isbn: string): boolean {
  const checksum = [...isbn].reduce(
    (sum, digit, index) =>
      sum + (digit === "X" ? 10 : Number(digit)) * (10 - index),
    0,
  );
  return checksum % 11 === 0;
}

/** Classifies `text` by its checksum. Anything that fails it is a custom code. */
export function parseBarcode(text: string): ParsedBarcode {
  const compactText = text
    .toUpperCase()
    .replace(/^\s*ISBN(-1[03])?:?|[\s-]/g, "");
  const hasIsbn10Shape = ISBN_10_PATTERN.test(compactText);
  if (hasIsbn10Shape && isValidIsbn10(compactText)) {
    const gtin = appendCheckDigit(`978${compactText.slice(0, 9)}`);
    return {
      type: "isbn",
      code: compactText,
      gtin,
      hasInvalidCheckDigit: false,
    };
  }

  const gtin = GTIN_PATTERN.exec(compactText)?.[1]?.padStart(13, "0");
  if (gtin && gtin === appendCheckDigit(gtin.slice(0, 12))) {
    const barcode = { code: gtin, gtin, hasInvalidCheckDigit: false };
    if (gtin.startsWith("0"))
      return { ...barcode, type: "upc", code: gtin.slice(1) };
    return { ...barcode, type: ISBN_PREFIX.test(gtin) ? "isbn" : "ean" };
  }
  return {
    type: "custom",
    code: text.trim(),
    gtin: null,
    hasInvalidCheckDigit: hasIsbn10Shape || gtin !== undefined,
  };
}

function getBarcodeKey(text: string): string {
  const { code, gtin } = parseBarcode(text);
  return gtin ?? code.toLowerCase();
}

/** Ignores case and notation, so an ISBN-10 equals its ISBN-13. */
export function isSameBarcode(left: string, right: string): boolean {
  return getBarcodeKey(left) === getBarcodeKey(right);
}
