import { getExportedValues, getLotTotal } from "@lotwright/core/catalog-export";
import type { ImportPreview } from "@lotwright/core/contract/imports";
import { LOT_DEFAULTS, type Lot } from "@lotwright/core/entities/lot";
import { AMOUNT_FIELDS, type CatalogFormat } from "@lotwright/core/platforms";

import { LOT_VALUE_FIELDS, type LotValues } from "./lot-records";

const PRICING_FIELDS: (keyof LotValues)[] = ["quantity", ...AMOUNT_FIELDS];

/** A patch that is applied whole. With `replacements`, it needs the user's consent. */
type LotChange = {
  patch: Partial<Lot>;
  replacements: ImportPreview["replacements"];
};

function formatValue(lot: Lot, field: keyof LotValues): string {
  const value = String(lot[field] ?? "");
  return value && lot.isPricedPerItem && PRICING_FIELDS.includes(field)
    ? `${value} (priced per item)`
    : value;
}

function buildChange(lot: Lot, patch: Partial<Lot>): LotChange {
  const replacements = LOT_VALUE_FIELDS.filter(
    field => field in patch && lot[field] !== LOT_DEFAULTS[field],
  ).map(field => ({
    lotNumber: lot.lotNumber,
    field,
    oldValue: formatValue(lot, field),
    newValue: formatValue({ ...lot, ...patch }, field),
  }));
  return { patch, replacements };
}

/** Sets every amount on the new basis. A total is never divided, so one that the file omits is cleared. */
function buildRepricingPatch(
  lot: Lot,
  values: LotValues,
  isPricedPerItem: boolean,
): Partial<Lot> {
  const patch: Partial<Lot> = {
    isPricedPerItem,
    quantity: values.quantity ?? lot.quantity,
  };
  for (const field of AMOUNT_FIELDS)
    patch[field] =
      values[field] ?? (isPricedPerItem ? null : getLotTotal(lot, field));
  return patch;
}

export function isPerItemRow(format: CatalogFormat, quantity = 1): boolean {
  return format.isPricedPerItem && quantity > 1;
}

/** Compares `values` with the lot as `format` exports it, so that a round trip changes nothing. */
export function listLotChanges(
  lot: Lot,
  values: LotValues,
  format: CatalogFormat,
): LotChange[] {
  const exportedLot = { ...lot, ...getExportedValues(lot, format) };
  const changedFields = LOT_VALUE_FIELDS.filter(
    field =>
      values[field] !== undefined && values[field] !== exportedLot[field],
  );
  const isPricedPerItem = isPerItemRow(
    format,
    values.quantity ?? exportedLot.quantity,
  );
  const isRepriced =
    isPricedPerItem !== lot.isPricedPerItem &&
    changedFields.some(field => PRICING_FIELDS.includes(field));

  const patches: Partial<Lot>[] = changedFields
    .filter(field => !(isRepriced && PRICING_FIELDS.includes(field)))
    .filter(field => values[field] !== lot[field])
    .map(field => ({ [field]: values[field] }));
  if (isRepriced)
    patches.push(buildRepricingPatch(lot, values, isPricedPerItem));
  return patches.map(patch => buildChange(lot, patch));
}
