import { multiplyAmount } from "./amount-arithmetic";
import { formatCsv } from "./csv";
import type { Consigner } from "./entities/consigner";
import type { Lot } from "./entities/lot";
import type { Photo } from "./entities/photo";
import type { AmountField, CatalogFormat, LotColumn } from "./platforms";

/** A lot with its consigner and its uploaded photos in order. */
export type CatalogEntry = {
  lot: Lot;
  consigner: Consigner | null;
  photos: Photo[];
};

export type ManifestEntry = { filename: string; photo: Photo };

/**
 * Names a lot's exported photos, for the CSV and the ZIP alike. Filenames are
 * safe and unique because `lotNumberSchema` admits no separator or lowercase.
 */
export function buildImageManifest(
  { lot, photos }: CatalogEntry,
  format: CatalogFormat,
): ManifestEntry[] {
  return photos.slice(0, format.maxPhotoCount).map((photo, index) => ({
    filename: `${lot.lotNumber}_${index + 1}.jpg`,
    photo,
  }));
}

/** Returns the amount in `field` for the whole lot. */
export function getLotTotal(lot: Lot, field: AmountField): string | null {
  const amount = lot[field];
  return amount && lot.isPricedPerItem
    ? multiplyAmount(amount, lot.quantity)
    : amount;
}

export type ExportedValues = Pick<
  Lot,
  AmountField | "title" | "description" | "condition" | "quantity"
>;

/** Converts a lot's values to the pricing basis of `format`. */
export function getExportedValues(
  lot: Lot,
  format: CatalogFormat,
): ExportedValues {
  // The platform would multiply a bid for the whole lot by its quantity.
  const isSingleUnit =
    format.isPricedPerItem && !lot.isPricedPerItem && lot.quantity > 1;
  const getAmount = (field: AmountField): string | null =>
    format.isPricedPerItem ? lot[field] : getLotTotal(lot, field);

  return {
    title: lot.title,
    description: isSingleUnit
      ? `${lot.description}\n${lot.quantity} items, sold as one lot.`.trim()
      : lot.description,
    condition: lot.condition,
    quantity: isSingleUnit ? 1 : lot.quantity,
    startingBid: getAmount("startingBid"),
    estimateLow: getAmount("estimateLow"),
    estimateHigh: getAmount("estimateHigh"),
    reserve: getAmount("reserve"),
  };
}

export function formatCatalogCsv(
  entries: CatalogEntry[],
  format: CatalogFormat,
): string {
  const { lotColumns, imageColumnPrefix, maxPhotoCount } = format;
  const columns = Object.keys(lotColumns) as LotColumn[];
  const imageHeaders = Array.from(
    { length: imageColumnPrefix ? maxPhotoCount : 0 },
    (_item, index) => `${imageColumnPrefix}${index + 1}`,
  );

  const rows = entries.map((entry, entryIndex) => {
    const filenames = buildImageManifest(entry, format).map(
      ({ filename }) => filename,
    );
    const cells = {
      ...getExportedValues(entry.lot, format),
      lotNumber: entry.lot.lotNumber,
      saleOrder: entryIndex + 1,
      consigner: entry.consigner?.code ?? null,
      images: filenames.join(";"),
    };
    return [
      ...columns.map(column => cells[column]),
      ...imageHeaders.map((_header, index) => filenames[index] ?? null),
    ];
  });
  return formatCsv([[...Object.values(lotColumns), ...imageHeaders], ...rows]);
}
