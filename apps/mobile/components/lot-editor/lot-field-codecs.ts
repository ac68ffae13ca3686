import {
  type Lot,
  type LotFields,
  lotFieldsSchema,
} from "@lotwright/core/entities/lot";
import { createApiError } from "@lotwright/core/errors";
import {
  type Currency,
  formatAmount,
  getEstimateError,
} from "@lotwright/core/money";
import { findLotByNumber, updateLot } from "@/lib/catalog/lot-actions";

/** Converts between a field's value and the text in its input. */
type Codec = {
  inputMode: "text" | "numeric" | "decimal";
  saveOn: "change" | "blur";
  formatValue(value: string | number, currency: Currency): string;
  parseText(text: string): unknown;
};

const PROSE: Codec = {
  inputMode: "text",
  saveOn: "change",
  formatValue: String,
  parseText: text => text,
};
const CODE: Codec = {
  ...PROSE,
  saveOn: "blur",
  parseText: text => text.trim() || null,
};
const INTEGER: Codec = {
  ...CODE,
  inputMode: "numeric",
  parseText: text => (/^\s*\d+\s*$/.test(text) ? Number(text) : text),
};
const AMOUNT: Codec = {
  ...CODE,
  inputMode: "decimal",
  formatValue: (value, currency) => formatAmount(String(value), currency),
};

export const LOT_FIELD_CODECS = {
  lotNumber: CODE,
  title: { ...PROSE, parseText: text => text.replace(/\n/g, " ") },
  description: PROSE,
  quantity: INTEGER,
  startingBid: AMOUNT,
  estimateLow: AMOUNT,
  estimateHigh: AMOUNT,
  reserve: AMOUNT,
  hammerPrice: AMOUNT,
  barcode: CODE,
  condition: PROSE,
  dimensions: PROSE,
  location: PROSE,
  privateNotes: PROSE,
} satisfies Partial<Record<keyof LotFields, Codec>>;

export type LotInputName = keyof typeof LOT_FIELD_CODECS;

/** Parses `text` as the field `name` of `row`. The result is empty if the value is unchanged. */
export function parseFieldText(
  row: Partial<LotFields>,
  name: LotInputName,
  text: string,
): { patch?: Partial<LotFields>; errorMessage?: string } {
  const { data: value, error } = lotFieldsSchema.shape[name].safeParse(
    LOT_FIELD_CODECS[name].parseText(text),
  );
  if (error) return { errorMessage: error.issues[0]?.message };
  if (value === row[name]) return {};

  const patch: Partial<LotFields> = { [name]: value };
  const errorMessage = getEstimateError({ ...row, ...patch });
  return errorMessage ? { errorMessage } : { patch };
}

/** Saves `text` to the lot's field, or returns the reason that it is invalid. */
export function saveLotText(
  lot: Lot,
  name: LotInputName,
  text: string,
): string | undefined {
  const { patch, errorMessage } = parseFieldText(lot, name, text);
  if (!patch) return errorMessage;
  if (patch.lotNumber && findLotByNumber(lot.auctionId, patch.lotNumber))
    return createApiError("LOT_NUMBER_USED").message;

  if (patch.hammerPrice && lot.saleResult === null) patch.saleResult = "sold";
  void updateLot(lot, patch);
  return undefined;
}
