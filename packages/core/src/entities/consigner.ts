import { z } from "zod";

import { createTextSchema } from "../text";
import { syncedRowSchema } from "./base";

export const MAX_CONSIGNER_CODE_LENGTH = 20;
export const MAX_CONSIGNER_NOTE_LENGTH = 2000;

const COMMISSION_MESSAGE = "Enter a commission from 0 to 100";

export const consignerFieldsSchema = z.object({
  name: createTextSchema("The name", 120).trim().min(1, "Enter a name"),
  code: createTextSchema("The code", MAX_CONSIGNER_CODE_LENGTH)
    .trim()
    .toUpperCase()
    .min(1, "Enter a code"),
  note: createTextSchema("The contact note", MAX_CONSIGNER_NOTE_LENGTH),
  commissionPct: z
    .string(COMMISSION_MESSAGE)
    .overwrite(text => text.replace(",", ".").replace(/%\s*$/, ""))
    .trim()
    .regex(/^(\d{1,2}(\.\d{1,2})?|100(\.00?)?)$/, COMMISSION_MESSAGE)
    .nullable(),
});

export const consignerSchema = syncedRowSchema.extend({
  ...consignerFieldsSchema.shape,
  auctionId: z.string(),
});
export type Consigner = z.infer<typeof consignerSchema>;

export const CONSIGNER_DEFAULTS = {
  note: "",
  commissionPct: null,
} satisfies Partial<Consigner>;

export const DUPLICATE_CONSIGNER_MESSAGE = "Consigner code already used";
