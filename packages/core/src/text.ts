import { z } from "zod";

// With the `u` flag the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

const COUNT_FORMAT = new Intl.NumberFormat("en-US");

/** Removes NUL and unpaired surrogates, which PostgreSQL rejects. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

export function createTextSchema(
  label: string,
  maxLength: number,
): z.ZodString {
  return z
    .string(`${label} must be text`)
    .overwrite(sanitizeText)
    .max(
      maxLength,
      `${label} can have up to ${formatCount(maxLength, "character")}`,
    );
}

/** Formats `count` with its noun: "1 lot", "1,200 lots". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** Truncates `text` to `maxLength` at the last word boundary. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const boundaryIndex = text.lastIndexOf(" ", maxLength);
  const prefix = text.slice(0, boundaryIndex > 0 ? boundaryIndex : maxLength);
  return sanitizeText(prefix).replace(/[\s,;:–-]+$/, "");
}

/** Lowercases `text` and strips diacritics. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns a predicate for normalized text that contains every query term. */
export function createSearchMatcher(
  query: string,
): (normalizedText: string) => boolean {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return normalizedText => terms.every(term => normalizedText.includes(term));
}

/** Builds a filename that is safe on every file system and in a header. */
export function buildFilename(title: string, suffix: string): string {
  const slug = normalizeSearchText(title)
    .match(/[a-z0-9]+/g)
    ?.join("-");
  return slug ? `${slug}-${suffix}` : suffix;
}

export function formatMegabytes(byteCount: number): string {
  return formatCount(Math.ceil(byteCount / 1e6), "MB", "MB");
}
