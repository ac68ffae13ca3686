import { formatCsv } from "./csv";
import type { Consigner } from "./entities/consigner";
import type { Lot } from "./entities/lot";
import type { Photo } from "./entities/photo";

/** A lot with its consigner and its uploaded photos in order. */
export type CatalogEntry = {
  lot: Lot;
  consigner: Consigner | null;
  photos: Photo[];
};

function listImageFilenames({ lot, photos }: CatalogEntry): string[] {
  return photos.map((_photo, index) => `${lot.lotNumber}_${index + 1}.jpg`);
}

const STANDARD_COLUMNS: Record<
  string,
  (entry: CatalogEntry) => string | number | null
> = {
  LotNumber: ({ lot }) => lot.lotNumber,
  Title: ({ lot }) => lot.title,
  Description: ({ lot }) => lot.description,
  Quantity: ({ lot }) => lot.quantity,
  StartingBid: ({ lot }) => lot.startingBid,
  EstimateLow: ({ lot }) => lot.estimateLow,
  EstimateHigh: ({ lot }) => lot.estimateHigh,
  Consigner: ({ consigner }) => consigner?.code ?? null,
  ImageFilenames: entry => listImageFilenames(entry).join(";"),
};

export function formatCatalogCsv(entries: CatalogEntry[]): string {
  const cellGetters = Object.values(STANDARD_COLUMNS);
  return formatCsv([
    Object.keys(STANDARD_COLUMNS),
    ...entries.map(entry => cellGetters.map(getCell => getCell(entry))),
  ]);
}
