import { type Html, html } from "./html";

/** Portrait page sizes in points. */
export const PAPER_SIZES = {
  Letter: { width: 612, height: 792 },
  A4: { width: 595, height: 842 },
};
export type PaperSize = keyof typeof PAPER_SIZES;

export const PAPER_OPTIONS = (Object.keys(PAPER_SIZES) as PaperSize[]).map(
  value => ({ value, label: value }),
);

export type PrintDocument = { markup: string; paperSize: PaperSize };

type PrintContent = {
  title: string;
  paperSize: PaperSize;
  styles: Html;
  body: Html;
};

export function buildPrintDocument({
  title,
  paperSize,
  styles,
  body,
}: PrintContent): PrintDocument {
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>
          @page { size: ${paperSize}; margin: 12mm; }
          * { box-sizing: border-box; }
          body { margin: 0; color: black; font-family: Helvetica, Arial, sans-serif; }
          ${styles}
        </style>
      </head>
      <body>${body}</body>
    </html>`;
  return { markup, paperSize };
}
