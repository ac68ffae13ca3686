import { encode } from "uqr";
import { z } from "zod";

import { type Html, html } from "../html";
import {
  buildPrintDocument,
  type PaperSize,
  type PrintDocument,
} from "../print-document";
import { formatCount } from "../text";
import { formatMarkerText } from "./marker-text";

const MAX_CARD_COUNT = 1000;

const cardNumberSchema = z
  .string()
  .trim()
  .regex(/^\d{1,6}$/, "Enter a whole number, such as 12");

export const cardRangeSchema = z
  .object({ first: cardNumberSchema, last: cardNumberSchema })
  .refine(({ first, last }) => Number(last) >= Number(first), {
    path: ["last"],
    error: "The last lot cannot come before the first",
  })
  .refine(({ first, last }) => Number(last) - Number(first) < MAX_CARD_COUNT, {
    path: ["last"],
    error: `Print up to ${formatCount(MAX_CARD_COUNT, "card")} at a time`,
  });
type CardRange = z.infer<typeof cardRangeSchema>;

/** Renders one card as SVG: "LOT n" above a QR code of the same text. */
export function renderMarkerCard(lotNumber: string): Html {
  const text = formatMarkerText(lotNumber);
  const fontSize = Math.min(170, Math.floor(1080 / text.length));
  const { data: rows, size } = encode(text, { ecc: "H", border: 0 });
  const qrPath = rows
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
    )
    .join("");

  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 760 480">
    <rect width="760" height="480" fill="white"/>
    <text x="380" y="175" text-anchor="middle" font-family="Helvetica, Arial, sans-serif"
      font-weight="bold" font-size="${fontSize}">${text}</text>
    <path transform="translate(270 225) scale(${220 / size})" d="${qrPath}"/>
  </svg>`;
}

/** Lays out the cards from `first` to `last`, two to a page. */
export function buildMarkerCardsDocument(
  { first, last }: CardRange,
  paperSize: PaperSize,
): PrintDocument {
  const cards = Array.from(
    { length: Number(last) - Number(first) + 1 },
    (_card, index) =>
      html`<section>${renderMarkerCard(String(Number(first) + index))}</section>`,
  );
  return buildPrintDocument({
    title: `Marker cards ${first} to ${last}`,
    paperSize,
    styles: html`
      section { height: 122mm; border: 1px dashed #aaa; break-inside: avoid; }
      section:nth-child(2n):not(:last-child) { break-after: page; }
      svg { display: block; width: 100%; height: 100%; }`,
    body: html`${cards}`,
  });
}
