import { type Html, html } from "../html";
import {
  buildPrintDocument,
  type PaperSize,
  type PrintDocument,
} from "../print-document";
import { formatCount } from "../text";
import type { PickLine, PickSheet } from "./sheets";

const STYLES = html`
  section + section { break-before: page; }
  table { width: 100%; border-collapse: collapse; font-size: 11pt; }
  tr, footer { break-inside: avoid; }
  th, td { padding: 2mm; text-align: left; border-bottom: 0.5pt solid #999; }
  th { font-size: 9pt; }
  .heading { padding: 0 0 4mm; border-bottom: 2pt solid black; }
  h1 { margin: 0; font-size: 22pt; }
  p { margin: 1mm 0 0; font-size: 11pt; font-weight: normal; }
  img { display: block; width: 18mm; height: 18mm; object-fit: cover; border-radius: 2mm; }
  .lot-number { font-size: 14pt; font-weight: bold; white-space: nowrap; }
  .title { width: 45%; overflow-wrap: anywhere; }
  .checkbox { width: 7mm; height: 7mm; border: 1.2pt solid black; border-radius: 1mm; text-align: center; line-height: 6.5mm; }
  footer { display: flex; gap: 8mm; padding-top: 20mm; font-size: 9pt; }
  footer div { flex: 1; padding-top: 1.5mm; border-top: 0.8pt solid black; }
  footer div:first-child { flex: 2; }
`;

type DocumentOptions = {
  auctionTitle: string;
  paperSize: PaperSize;
  getThumbnailUrl: (line: PickLine) => string | undefined;
};

function renderLine(line: PickLine, thumbnailUrl: string | undefined): Html {
  return html`<tr>
    <td><div class="checkbox">${line.item.picked ? "✓" : ""}</div></td>
    <td class="lot-number">${line.lotNumber}</td>
    <td>${thumbnailUrl ? html`<img alt="" src="${thumbnailUrl}">` : ""}</td>
    <td class="title">${line.title}</td>
    <td>${line.location}</td>
    <td>${line.item.quantity}</td>
  </tr>`;
}

// The heading is inside `thead` so that it repeats on a bidder's later pages.
function renderSheet(
  { bidderNumber, bidderName, lines }: PickSheet,
  { auctionTitle, getThumbnailUrl }: DocumentOptions,
): Html {
  return html`<section>
    <table>
      <thead>
        <tr><th class="heading" colspan="6">
          <h1>Bidder ${bidderNumber}${bidderName && ` · ${bidderName}`}</h1>
          <p>${auctionTitle} · ${formatCount(lines.length, "lot")}</p>
        </th></tr>
        <tr><th>Picked</th><th>Lot</th><th>Photo</th><th>Title</th><th>Location</th><th>Qty</th></tr>
      </thead>
      <tbody>${lines.map(line => renderLine(line, getThumbnailUrl(line)))}</tbody>
    </table>
    <footer><div>Received by (signature)</div><div>Date</div><div>Picked by</div></footer>
  </section>`;
}

export function buildPickSheetsDocument(
  sheets: PickSheet[],
  options: DocumentOptions,
): PrintDocument {
  return buildPrintDocument({
    title: `${options.auctionTitle} pick sheets`,
    paperSize: options.paperSize,
    styles: STYLES,
    body: html`${sheets.map(sheet => renderSheet(sheet, options))}`,
  });
}
