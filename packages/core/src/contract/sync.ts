import { z } from "zod";

import { COMPANY_SCOPE, entityRecordSchema } from "../entities";
import { idSchema } from "../entities/base";
import { defineRoute } from "./base";

export const syncContract = {
  pull: defineRoute("GET", "/changes", {
    permission: "company.read",
    summary: "List the rows of a scope that changed after a cursor",
  })
    .input(
      z.object({
        scope: z.union([z.literal(COMPANY_SCOPE), idSchema]),
        cursor: z.string().max(200).optional(),
      }),
    )
    .output(
      z.object({
        records: z.array(entityRecordSchema),
        cursor: z.string(),
        hasMore: z.boolean(),
        isReset: z
          .boolean()
          .describe(
            "The cursor was missing or stale: discard the scope's rows.",
          ),
      }),
    ),
};
