import type { ImportType } from "@lotwright/core/entities/import-job";
import {
  type ColumnMapping,
  FIELDS_BY_IMPORT_TYPE,
  IMPORT_FIELD_LABELS,
  type ImportField,
} from "@lotwright/core/imports/fields";
import { CATALOG_FORMATS } from "@lotwright/core/platforms";
import { normalizeSearchText } from "@lotwright/core/text";

export const HEADER_SEARCH_ROW_COUNT = 20;

/** Spellings in addition to the field labels and the platforms' own headers. */
const HEADER_ALIASES: Partial<Record<ImportField, string[]>> = {
  lotNumber: ["lot"],
  title: ["lead", "lot title", "item title", "item name"],
  description: ["desc", "lot description", "item description"],
  quantity: ["qty"],
  startingBid: ["starting price", "opening bid", "minimum bid"],
  estimateLow: ["est low", "min estimate", "estimate min"],
  estimateHigh: ["est high", "max estimate", "estimate max"],
  condition: ["condition report"],
  consigner: ["seller"],
  consignerName: ["seller name"],
  images: [
    "image",
    "images",
    "image url",
    "image urls",
    "image file",
    "image filename",
    "photo",
    "photo url",
  ],
  saleResult: ["status", "sale result", "sale status", "lot status", "sold"],
  hammerPrice: [
    "hammer",
    "price",
    "sold price",
    "sold for",
    "price realized",
    "winning bid",
  ],
  quantitySold: ["qty sold"],
  bidderNumber: ["buyer", "winning bidder", "bidder id"],
  bidderName: ["buyer name"],
};

/** Drops case, punctuation, digits, a unit in parentheses and a generic suffix. */
function normalizeHeader(header: string): string {
  return normalizeSearchText(header.slice(0, 100))
    .replace(/\(.*\)|[^a-z]/g, "")
    .replace("consignor", "consigner")
    .replace(/(number|num|no|nr|each)$/, "");
}

const FIELDS_BY_HEADER = new Map(
  (Object.keys(IMPORT_FIELD_LABELS) as ImportField[]).flatMap(field => {
    const platformHeaders = Object.values(CATALOG_FORMATS).flatMap(
      ({ lotColumns, resultColumns }) => {
        const headers: Partial<Record<ImportField, string>> = {
          ...lotColumns,
          ...resultColumns,
        };
        return headers[field] ?? [];
      },
    );
    return [
      IMPORT_FIELD_LABELS[field],
      ...platformHeaders,
      ...(HEADER_ALIASES[field] ?? []),
    ].map(header => [normalizeHeader(header), field] as const);
  }),
);

export function countKnownHeaders(cells: string[]): number {
  return cells.filter(cell => FIELDS_BY_HEADER.has(normalizeHeader(cell)))
    .length;
}

export function matchHeaders(
  headers: string[],
  type: ImportType,
): ColumnMapping {
  return headers.map(header => {
    const field = FIELDS_BY_HEADER.get(normalizeHeader(header));
    return field && FIELDS_BY_IMPORT_TYPE[type].includes(field) ? field : null;
  });
}

export function getMappingError(
  mapping: ColumnMapping,
  type: ImportType,
): string | null {
  const requiredFields: ImportField[] =
    type === "pickList" ? ["lotNumber", "bidderNumber"] : ["lotNumber"];
  const missingField = requiredFields.find(field => !mapping.includes(field));
  if (missingField)
    return `No column is named “${IMPORT_FIELD_LABELS[missingField]}”. Choose the column that holds it.`;

  const duplicateField = mapping.find(
    (field, index) =>
      field && field !== "images" && mapping.indexOf(field) < index,
  );
  return duplicateField
    ? `Two columns are read as “${IMPORT_FIELD_LABELS[duplicateField]}”. Skip one of them.`
    : null;
}
