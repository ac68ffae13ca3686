import { z } from "zod";

import { lotSchema } from "../entities/lot";
import { defineRoute, idInputSchema } from "./base";

export const describingContract = {
  describeLot: defineRoute("POST", "/lots/{id}/describe", {
    permission: "lot.edit",
    summary: "Queue an AI description; progress shows in aiStatus",
  })
    .input(
      idInputSchema.extend({
        overwrite: z
          .boolean()
          .default(false)
          .describe("Also replace text that a person wrote."),
      }),
    )
    .output(lotSchema),
};
