import { z } from "zod";

import { editRow } from "@lotwright/core/dictation/edit-rows";
import { findRow } from "@lotwright/core/dictation/rows";
import type {
  DictatedFields,
  Dictation,
  DraftRow,
} from "@lotwright/core/dictation/types";
import { lotFieldsSchema } from "@lotwright/core/entities/lot";
import { amountSchema, getEstimateError } from "@lotwright/core/money";

const optionalTextSchema = z
  .string()
  .transform(text => text.trim() || undefined);
const optionalAmountSchema = optionalTextSchema.pipe(amountSchema.optional());

export const rowFormSchema = lotFieldsSchema
  .pick({
    lotNumber: true,
    description: true,
    condition: true,
    dimensions: true,
    location: true,
  })
  .extend({
    // A long title is valid here, because `fitTitle` moves it to the description.
    title: z.string(),
    consigner: z.string(),
    quantity: optionalTextSchema
      .transform(text => (text ? Number(text) : undefined))
      .pipe(lotFieldsSchema.shape.quantity.optional()),
    estimateLow: optionalAmountSchema,
    estimateHigh: optionalAmountSchema,
    startingBid: optionalAmountSchema,
    reserve: optionalAmountSchema,
  })
  .superRefine((values, context) => {
    const message = getEstimateError(values);
    if (message)
      context.addIssue({ code: "custom", path: ["estimateLow"], message });
  });

export type RowFormValues = z.input<typeof rowFormSchema>;

export function getFormValues({ lotNumber, fields }: DraftRow): RowFormValues {
  return {
    lotNumber,
    title: "",
    description: "",
    condition: "",
    dimensions: "",
    location: "",
    consigner: "",
    estimateLow: "",
    estimateHigh: "",
    startingBid: "",
    reserve: "",
    ...fields,
    quantity: `${fields.quantity ?? ""}`,
  };
}

/** Applies only the values that differ from `originalRow`, since dictation continues meanwhile. */
export function applyFormValues(
  dictation: Dictation,
  originalRow: DraftRow,
  values: RowFormValues,
): Dictation {
  const currentRow = findRow(dictation, originalRow.id);
  if (!currentRow) return dictation;

  const originalValues: Record<string, string> = getFormValues(originalRow);
  const submittedValues: Record<string, string> = values;
  const { lotNumber, ...parsedFields } = rowFormSchema.parse(values);
  const editedFields = Object.entries(parsedFields).filter(
    ([name]) => submittedValues[name] !== originalValues[name],
  );
  const mergedFields = {
    ...currentRow.fields,
    ...Object.fromEntries(editedFields),
  };
  const fields: DictatedFields = Object.fromEntries(
    Object.entries(mergedFields).filter(([, value]) => value),
  );
  return editRow(dictation, originalRow.id, { lotNumber, fields, doubts: [] });
}
