import { z } from "zod";

import { currencySchema } from "../money";
import { createTextSchema } from "../text";
import { syncedRowSchema } from "./base";

export const aiInstructionsSchema = createTextSchema("AI instructions", 4000);

export const companyFieldsSchema = z.object({
  name: createTextSchema("The company name", 120)
    .trim()
    .min(1, "Enter your company's name"),
  currency: currencySchema,
  aiInstructions: aiInstructionsSchema,
});

export const companySchema = syncedRowSchema.extend({
  ...companyFieldsSchema.shape,
  createdAt: z.string(),
});
export type Company = z.infer<typeof companySchema>;
