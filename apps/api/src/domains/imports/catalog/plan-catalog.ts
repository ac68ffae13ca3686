import {
  type Currency,
  formatAmount,
  formatEstimate,
  getEstimateError,
} from "@lotwright/core/money";
import { CATALOG_FORMATS } from "@lotwright/core/platforms";
import { formatCount } from "@lotwright/core/text";

import type { ImportInput, ImportPlan, ImportTarget } from "../plan";
import { RowError, visitRows } from "../table/row-reader";
import { isPerItemRow, listLotChanges } from "./lot-changes";
import { type LotRecord, readLotRecord } from "./lot-records";
import { planPhotos } from "./plan-photos";
import {
  type LotWrite,
  listNewConsigners,
  writeCatalog,
} from "./write-catalog";

type PlannedLot = LotWrite & Pick<ImportPlan, "replacements">;

function planLot(
  record: LotRecord,
  { table, shouldReplace }: ImportInput,
  target: ImportTarget,
): PlannedLot {
  const { lotNumber, values, consigner } = record;
  const format = CATALOG_FORMATS[table.formatName];
  const existingLot = target.lotsByNumber.get(lotNumber);
  if (!existingLot) {
    const isPricedPerItem = isPerItemRow(format, values.quantity);
    return {
      record,
      consigner,
      patch: { ...values, isPricedPerItem },
      replacements: [],
    };
  }

  const plannedLot: PlannedLot = {
    record,
    existingLot,
    consigner,
    patch: {},
    replacements: [],
  };
  for (const { patch, replacements } of listLotChanges(
    existingLot,
    values,
    format,
  )) {
    plannedLot.replacements.push(...replacements);
    if (shouldReplace || replacements.length === 0)
      Object.assign(plannedLot.patch, patch);
  }

  const oldCode = target.consigners.find(
    ({ id }) => id === existingLot.consignerId,
  )?.code;
  if (consigner && oldCode && oldCode !== consigner.code) {
    plannedLot.replacements.push({
      lotNumber,
      field: "consigner",
      oldValue: oldCode,
      newValue: consigner.code,
    });
    if (!shouldReplace) plannedLot.consigner = undefined;
  }
  return plannedLot;
}

function describeRecord(
  { values, consigner }: LotRecord,
  currency: Currency,
): string {
  const {
    estimateLow = null,
    estimateHigh = null,
    startingBid,
    quantity = 1,
  } = values;
  return [
    formatEstimate({ estimateLow, estimateHigh }, currency),
    startingBid && `Starts at ${formatAmount(startingBid, currency)}`,
    quantity > 1 && `Quantity ${quantity}`,
    consigner?.code,
  ]
    .filter(Boolean)
    .join(" · ");
}

function listNotes(lots: PlannedLot[]): string[] {
  const notes: string[] = [];
  const perItemCount = lots.filter(lot => lot.patch.isPricedPerItem).length;
  if (perItemCount > 0)
    notes.push(
      `The amounts of ${formatCount(perItemCount, "lot")} with a quantity are read as per item.`,
    );
  const shortenedCount = lots.filter(lot => lot.record.isTitleShortened).length;
  if (shortenedCount > 0)
    notes.push(
      `${formatCount(shortenedCount, "long title is", "long titles are")} shortened, and kept whole in the description.`,
    );
  return notes;
}

function listLotDefaultNotes(
  lots: PlannedLot[],
  { auction, consigners, currency }: ImportTarget,
): string[] {
  const notes: string[] = [];
  const newLots = lots.filter(lot => !lot.existingLot);
  const defaultConsigner = consigners.find(
    ({ id }) => id === auction?.defaultConsignerId,
  );
  if (defaultConsigner && newLots.some(lot => !lot.consigner))
    notes.push(
      `New lots with no consigner go to ${defaultConsigner.name}, as set for this auction.`,
    );
  if (
    auction?.defaultStartingBid &&
    newLots.some(lot => !lot.patch.startingBid)
  )
    notes.push(
      `New lots with no starting bid start at ${formatAmount(auction.defaultStartingBid, currency)}, as set for this auction.`,
    );
  return notes;
}

export function planCatalog(
  input: ImportInput,
  target: ImportTarget,
): ImportPlan {
  const lotsByNumber = new Map<string, PlannedLot>();
  const rowProblems = visitRows(input.table, row => {
    const record = readLotRecord(row);
    const duplicate = lotsByNumber.get(record.lotNumber);
    if (duplicate)
      throw new RowError(
        `Lot number ${record.lotNumber} is already used in row ${duplicate.record.rowNumber}`,
      );

    const lot = planLot(record, input, target);
    const estimateError = getEstimateError({
      ...lot.existingLot,
      ...lot.patch,
    });
    if (estimateError) throw new RowError(estimateError);
    lotsByNumber.set(record.lotNumber, lot);
  });

  const lots = [...lotsByNumber.values()];
  const records = lots.map(lot => lot.record);
  const { photos, problems, notes } = planPhotos(
    records,
    input.imageNames,
    target,
  );
  const existingCount = lots.filter(lot => lot.existingLot).length;
  return {
    statistics: [
      { label: "New lots", count: lots.length - existingCount },
      { label: "Existing lots", count: existingCount },
      {
        label: "New consigners",
        count: listNewConsigners(lots, target).length,
      },
      { label: "Photos", count: photos.length },
    ],
    acceptedRows: records.map(record => ({
      lotNumber: record.lotNumber,
      title: record.values.title ?? "",
      detail: describeRecord(record, target.currency),
    })),
    notes: [...listNotes(lots), ...listLotDefaultNotes(lots, target), ...notes],
    problems: [...rowProblems, ...problems],
    replacements: lots.flatMap(lot => lot.replacements),
    photos,
    writeRows: (writer, auction) => writeCatalog(writer, auction, lots, target),
  };
}
