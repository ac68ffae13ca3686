import { hash } from "node:crypto";

import type { z } from "zod";

import {
  consignerFieldsSchema,
  MAX_CONSIGNER_CODE_LENGTH,
} from "@lotwright/core/entities/consigner";
import {
  lotFieldsSchema,
  MAX_TITLE_LENGTH,
} from "@lotwright/core/entities/lot";
import { shortenTitle } from "@lotwright/core/shorten-title";

import { type RowReader, validateValue } from "../table/row-reader";

const lotValuesSchema = lotFieldsSchema
  .pick({
    title: true,
    description: true,
    quantity: true,
    startingBid: true,
    estimateLow: true,
    estimateHigh: true,
    reserve: true,
    condition: true,
    dimensions: true,
    location: true,
  })
  .partial();
export type LotValues = z.infer<typeof lotValuesSchema>;
export const LOT_VALUE_FIELDS = lotValuesSchema.keyof().options;

const consignerValuesSchema = consignerFieldsSchema.pick({
  code: true,
  name: true,
});

/** A valid row of a catalog. The value of an empty cell is undefined. */
export type LotRecord = {
  rowNumber: number;
  lotNumber: string;
  values: LotValues;
  consigner?: z.infer<typeof consignerValuesSchema>;
  imageReferences: string[];
  isTitleShortened: boolean;
};

/** A comma or a space separates only before a URL or after a file extension. */
const IMAGE_SEPARATOR =
  /[;|\n]|[,\s](?=https?:\/\/)|(?<=\.(?:jpe?g|png|webp|heic)),/i;

/** A cell too long for a code is a name; a hash suffix keeps its code stable and distinct. */
function readConsigner(row: RowReader): LotRecord["consigner"] {
  const name = row.readValue("consignerName");
  const label = row.readValue("consigner") ?? name;
  if (!label) return undefined;

  const key = label.toUpperCase();
  if (key.length <= MAX_CONSIGNER_CODE_LENGTH)
    return validateValue(consignerValuesSchema, {
      code: key,
      name: name ?? key,
    });
  const initials =
    key
      .match(/\b[A-Z]/g)
      ?.slice(0, 4)
      .join("") ?? "C";
  const code = `${initials}-${hash("sha256", key).slice(0, 6)}`;
  return validateValue(consignerValuesSchema, { code, name: name ?? label });
}

export function readLotRecord(row: RowReader): LotRecord {
  const lotNumber = row.readLotNumber();
  let title = row.readText("title");
  let description = row.readText("description");
  const isTitleShortened =
    title !== undefined && title.length > MAX_TITLE_LENGTH;
  if (title && isTitleShortened) {
    if (!description?.includes(title))
      description = [title, description].filter(Boolean).join("\n\n");
    title = shortenTitle(title, MAX_TITLE_LENGTH);
  }

  return {
    rowNumber: row.rowNumber,
    lotNumber,
    isTitleShortened,
    values: validateValue(lotValuesSchema, {
      title,
      description,
      quantity: row.readQuantity("quantity"),
      startingBid: row.readAmount("startingBid"),
      estimateLow: row.readAmount("estimateLow"),
      estimateHigh: row.readAmount("estimateHigh"),
      reserve: row.readAmount("reserve"),
      condition: row.readText("condition"),
      dimensions: row.readText("dimensions"),
      location: row.readText("location"),
    }),
    consigner: readConsigner(row),
    imageReferences: row
      .listCells("images")
      .flatMap(cell => cell.split(IMAGE_SEPARATOR))
      .map(reference => reference.trim().replace(/,$/, ""))
      .filter(Boolean),
  };
}
