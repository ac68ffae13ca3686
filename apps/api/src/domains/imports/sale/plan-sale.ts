import { type Currency, formatAmount } from "@lotwright/core/money";
import { getBidderKey } from "@lotwright/core/pick-sheets/sheets";
import { formatCount } from "@lotwright/core/text";

import type { ImportInput, ImportPlan, ImportTarget } from "../plan";
import { readSaleRecords, type SaleRecord } from "./sale-records";
import { writePickList, writeResults } from "./write-sale";

const RESULT_LABELS = { sold: "Sold", unsold: "Unsold", pending: "Pending" };

function describeRecord(record: SaleRecord, currency: Currency): string {
  return [
    RESULT_LABELS[record.saleResult],
    record.hammerPrice && formatAmount(record.hammerPrice, currency),
    record.quantity > 1 && `Quantity ${record.quantity}`,
    record.bidderNumber && `Bidder ${record.bidderNumber}`,
    record.bidderName,
  ]
    .filter(Boolean)
    .join(" · ");
}

function listResultNotes(
  records: SaleRecord[],
  target: ImportTarget,
): string[] {
  const notes: string[] = [];
  const perItemCount = records.filter(
    record => record.hammerPrice && record.lot?.isPricedPerItem,
  ).length;
  if (perItemCount > 0)
    notes.push(
      `${formatCount(perItemCount, "lot is", "lots are")} priced per item, so the file’s price is multiplied by the quantity sold.`,
    );
  const changedCount = records.filter(
    ({ lot, saleResult }) => lot?.saleResult && lot.saleResult !== saleResult,
  ).length;
  if (changedCount > 0)
    notes.push(
      `This changes the earlier result of ${formatCount(changedCount, "lot")}.`,
    );
  const absentCount =
    target.lotsByNumber.size - new Set(records.map(record => record.lot)).size;
  if (absentCount > 0)
    notes.push(
      `${formatCount(absentCount, "lot has", "lots have")} no result in this file and will not change.`,
    );
  return notes;
}

/** Plans a pick list or results. Results that name bidders also fill the pick list. */
export function planSale(input: ImportInput, target: ImportTarget): ImportPlan {
  const { records, problems } = readSaleRecords(input, target);
  const hasResults = input.type === "unsold";
  const pickRecords = records.filter(record => record.bidderNumber);
  const countResults = (saleResult: SaleRecord["saleResult"]): number =>
    records.filter(record => record.saleResult === saleResult).length;

  for (const { lot, lotNumber, rowNumber } of pickRecords)
    if (!lot)
      problems.push({
        rowNumber,
        message: `There is no lot ${lotNumber}. The pick sheet shows only its number.`,
      });

  return {
    statistics: [
      { label: "Sold", count: countResults("sold") },
      { label: "Unsold", count: countResults("unsold") },
      { label: "Bidders", count: new Set(pickRecords.map(getBidderKey)).size },
      { label: "Lots to pick", count: pickRecords.length },
    ],
    acceptedRows: (hasResults ? records : pickRecords).map(record => ({
      lotNumber: record.lotNumber,
      title: record.lot?.title ?? "",
      detail: describeRecord(record, target.currency),
    })),
    notes: hasResults ? listResultNotes(records, target) : [],
    problems,
    replacements: [],
    photos: [],
    async writeRows(writer, auction) {
      if (hasResults) await writeResults(writer, records);
      await writePickList(writer, auction.id, records, target.pickListItems);
    },
  };
}
