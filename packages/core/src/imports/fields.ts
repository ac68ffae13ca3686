import type { ImportType } from "../entities/import-job";
import { AMOUNT_FIELDS, CATALOG_FORMATS, type FormatName } from "../platforms";

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = "This file is over the limit of 50 MB";

export const ENCODING_LABELS = {
  "utf-8": "UTF-8",
  "windows-1252": "Windows (Western)",
  "utf-16le": "Unicode text (UTF-16)",
  macintosh: "Macintosh",
};
export type Encoding = keyof typeof ENCODING_LABELS;
export const ENCODINGS = Object.keys(ENCODING_LABELS) as Encoding[];

export const IMPORT_FIELD_LABELS = {
  lotNumber: "Lot number",
  title: "Title",
  description: "Description",
  quantity: "Quantity",
  startingBid: "Starting bid",
  estimateLow: "Low estimate",
  estimateHigh: "High estimate",
  reserve: "Reserve",
  condition: "Condition",
  dimensions: "Dimensions",
  location: "Location",
  consigner: "Consigner code",
  consignerName: "Consigner name",
  images: "Photos",
  saleResult: "Result",
  hammerPrice: "Hammer price",
  quantitySold: "Quantity sold",
  bidderNumber: "Bidder number",
  bidderName: "Bidder name",
  firstName: "First name",
  lastName: "Last name",
};
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

const SALE_FIELDS: ImportField[] = [
  "lotNumber",
  "saleResult",
  "hammerPrice",
  "quantitySold",
  "quantity",
  "bidderNumber",
  "bidderName",
  "firstName",
  "lastName",
];

export const FIELDS_BY_IMPORT_TYPE: Record<ImportType, ImportField[]> = {
  auction: [
    "lotNumber",
    "title",
    "description",
    "quantity",
    ...AMOUNT_FIELDS,
    "condition",
    "dimensions",
    "location",
    "consigner",
    "consignerName",
    "images",
  ],
  pickList: SALE_FIELDS,
  unsold: SALE_FIELDS,
};

/** The field that each column is read into; null skips the column. */
export type ColumnMapping = (ImportField | null)[];

export function getFileHelp(formatName: FormatName, type: ImportType): string {
  const { fileHelp } = CATALOG_FORMATS[formatName];
  return type === "auction" ? fileHelp.lots : fileHelp.results;
}
