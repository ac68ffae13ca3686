import { multiplyAmount } from "@lotwright/core/amount-arithmetic";
import type { ImportProblem } from "@lotwright/core/contract/imports";
import type { Lot } from "@lotwright/core/entities/lot";
import { amountSchema } from "@lotwright/core/money";
import { getBidderKey } from "@lotwright/core/pick-sheets/sheets";
import { createTextSchema } from "@lotwright/core/text";
import type { StoredRow } from "@/api/db/entity-tables";

import type { ImportInput, ImportTarget } from "../plan";
import {
  RowError,
  type RowReader,
  validateValue,
  visitRows,
} from "../table/row-reader";

type SaleResult = NonNullable<Lot["saleResult"]>;

/** A valid row of a results file or a pick list. */
export type SaleRecord = {
  rowNumber: number;
  lotNumber: string;
  lot?: StoredRow<"lot">;
  saleResult: SaleResult;
  /** The total for `quantity` items. */
  hammerPrice: string | null;
  quantity: number;
  /** Empty if the row names no bidder. */
  bidderNumber: string;
  bidderName: string;
};

const RESULT_PATTERNS: [SaleResult, RegExp][] = [
  ["sold", /^(sold|won|yes|y|true)$/i],
  [
    "unsold",
    /^(unsold|pass|passed|not sold|no sale|no bids?|bought in|reserve not met|withdrawn|no|n|false)$/i,
  ],
  ["pending", /^(pending|open)$/i],
];

const bidderNumberSchema = createTextSchema("The bidder number", 40);
const bidderNameSchema = createTextSchema("The bidder name", 200);

/** Without a result cell, a price or a bidder means sold, and a bare lot number means unsold. */
function readSaleResult(row: RowReader, hasSaleEvidence: boolean): SaleResult {
  const value = row.readValue("saleResult");
  if (!value) return hasSaleEvidence ? "sold" : "unsold";
  const [saleResult] =
    RESULT_PATTERNS.find(([, pattern]) => pattern.test(value)) ?? [];
  if (!saleResult)
    throw row.createError("saleResult", "is not Sold, Passed or Pending");
  return saleResult;
}

function readSaleRecord(
  row: RowReader,
  { type }: ImportInput,
  target: ImportTarget,
): SaleRecord {
  const lotNumber = row.readLotNumber();
  const lot = target.lotsByNumber.get(lotNumber);
  const isPickList = type === "pickList";
  if (!lot && !isPickList) throw new RowError(`There is no lot ${lotNumber}`);

  const bidderNumber = row.readValue("bidderNumber") ?? "";
  const price = isPickList ? undefined : row.readAmount("hammerPrice");
  const saleResult = readSaleResult(
    row,
    isPickList || (price ? Number(price) > 0 : bidderNumber !== ""),
  );
  const record = { rowNumber: row.rowNumber, lotNumber, lot, saleResult };
  if (saleResult !== "sold")
    return {
      ...record,
      hammerPrice: null,
      quantity: 0,
      bidderNumber: "",
      bidderName: "",
    };
  if (isPickList && !bidderNumber)
    throw new RowError("There is no bidder number");

  const quantity =
    row.readQuantity("quantitySold") ??
    row.readQuantity("quantity") ??
    lot?.quantity ??
    1;
  const bidderName =
    row.readText("bidderName") ??
    [row.readText("firstName"), row.readText("lastName")].join(" ");
  return {
    ...record,
    // A lot that is priced as a whole goes to one buyer, whatever count the platform has.
    quantity: lot && !lot.isPricedPerItem ? lot.quantity : quantity,
    hammerPrice: price
      ? validateValue(
          amountSchema,
          multiplyAmount(price, lot?.isPricedPerItem ? quantity : 1),
        )
      : null,
    bidderNumber: validateValue(bidderNumberSchema, bidderNumber),
    bidderName: validateValue(bidderNameSchema, bidderName.trim()),
  };
}

/** Only a lot that is priced per item can be divided between bidders. */
function canShareLot(left: SaleRecord, right: SaleRecord): boolean {
  return (
    left.lot?.isPricedPerItem !== false &&
    left.bidderNumber !== "" &&
    right.bidderNumber !== "" &&
    getBidderKey(left) !== getBidderKey(right)
  );
}

export function readSaleRecords(
  input: ImportInput,
  target: ImportTarget,
): { records: SaleRecord[]; problems: ImportProblem[] } {
  const recordsByLotNumber = new Map<string, SaleRecord[]>();
  const problems = visitRows(input.table, row => {
    const record = readSaleRecord(row, input, target);
    const lotRecords = recordsByLotNumber.get(record.lotNumber) ?? [];
    const duplicate = lotRecords.find(other => !canShareLot(record, other));
    if (duplicate)
      throw new RowError(
        `Lot ${record.lotNumber} is already in row ${duplicate.rowNumber}`,
      );
    recordsByLotNumber.set(record.lotNumber, [...lotRecords, record]);
  });
  return { records: [...recordsByLotNumber.values()].flat(), problems };
}
