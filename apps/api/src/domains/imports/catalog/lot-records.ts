import type { z } from "zod";

import { consignerFieldsSchema } from "@lotwright/core/entities/consigner";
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

  const name = row.readValue("consignerName");
  const code = row.readValue("consigner") ?? name;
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
    consigner: code
      ? validateValue(consignerValuesSchema, {
          code,
          name: name ?? code.toUpperCase(),
        })
      : undefined,
    imageReferences: row
      .listCells("images")
      .flatMap(cell => cell.split(IMAGE_SEPARATOR))
      .map(reference => reference.trim().replace(/,$/, ""))
      .filter(Boolean),
  };
}
