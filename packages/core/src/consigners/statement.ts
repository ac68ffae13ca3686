import { formatCsv } from "../csv";
import type { Consigner } from "../entities/consigner";
import { formatSaleResult, type Lot } from "../entities/lot";
import { html } from "../html";
import { type Currency, formatExactAmount } from "../money";
import { buildPrintDocument, type PrintDocument } from "../print-document";
import { formatCount } from "../text";
import { buildConsignerReport, getHammerAmount } from "./report";

export type Statement = {
  companyName: string;
  currency: Currency;
  auctionTitle: string;
  saleDate: string | null;
  consigner: Consigner;
  lots: readonly Lot[];
};

const LETTER_PAPER_CURRENCIES: Currency[] = ["USD", "CAD"];

// A date-only string parses as UTC midnight.
const SALE_DATE_FORMAT = new Intl.DateTimeFormat("en-US", {
  year: "numeric",
  month: "long",
  day: "numeric",
  timeZone: "UTC",
});

const STYLES = html`
  body { font-size: 10pt; }
  h1 { margin: 0 0 4pt; font-size: 18pt; }
  h2 { margin: 18pt 0 4pt; font-size: 13pt; }
  p { margin: 0; }
  table { width: 100%; margin-top: 14pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt; border-bottom: 0.5pt solid silver; text-align: left; }
  .result { white-space: nowrap; }
  .amount { text-align: right; white-space: nowrap; }`;

function listTotals({
  lots,
  consigner,
}: Statement): { label: string; amount: string }[] {
  const report = buildConsignerReport(lots, consigner.commissionPct);
  return [
    { label: "Hammer total", amount: report.hammerTotal },
    {
      label: `Commission (${Number(consigner.commissionPct)}%)`,
      amount: report.commission,
    },
    { label: "Net due", amount: report.netDue },
  ];
}

export function formatStatementCsv(statement: Statement): string {
  return formatCsv([
    ["LotNumber", "Title", "Quantity", "Result", "Amount"],
    ...statement.lots.map(lot => [
      lot.lotNumber,
      lot.title,
      lot.quantity,
      formatSaleResult(lot.saleResult),
      getHammerAmount(lot),
    ]),
    ...listTotals(statement).map(({ label, amount }) => [
      null,
      label,
      null,
      null,
      amount,
    ]),
  ]);
}

export function buildStatementDocument(statement: Statement): PrintDocument {
  const { companyName, currency, auctionTitle, saleDate, consigner, lots } =
    statement;
  const dateSuffix = saleDate
    ? ` · ${SALE_DATE_FORMAT.format(new Date(saleDate))}`
    : "";
  const { soldCount } = buildConsignerReport(lots, consigner.commissionPct);
  const lotRows = lots.map(lot => {
    const amount = getHammerAmount(lot);
    return html`<tr>
      <td>${lot.lotNumber}</td><td>${lot.title}</td><td>${lot.quantity}</td>
      <td class="result">${formatSaleResult(lot.saleResult)}</td>
      <td class="amount">${amount ? formatExactAmount(amount, currency) : ""}</td>
    </tr>`;
  });
  const totalRows = listTotals(statement).map(
    ({ label, amount }) => html`<tr>
      <th colspan="4" class="amount">${label}</th>
      <th class="amount">${formatExactAmount(amount, currency)}</th>
    </tr>`,
  );
  return buildPrintDocument({
    title: `Statement for ${consigner.name}`,
    paperSize: LETTER_PAPER_CURRENCIES.includes(currency) ? "Letter" : "A4",
    styles: STYLES,
    body: html`<h1>${companyName}</h1>
      <p>Consigner statement · ${auctionTitle}${dateSuffix}</p>
      <h2>${consigner.name} (${consigner.code})</h2>
      <p>${formatCount(lots.length, "lot")}, ${soldCount} sold</p>
      <table>
        <thead>
          <tr><th>Lot</th><th>Title</th><th>Quantity</th><th>Result</th><th class="amount">Amount</th></tr>
        </thead>
        <tbody>${lotRows}${totalRows}</tbody>
      </table>`,
  });
}
