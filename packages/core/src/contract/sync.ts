import { z } from "zod";

import { COMPANY_SCOPE, ENTITY_NAMES, entityRecordSchema } from "../entities";
import { idSchema, syncedRowSchema } from "../entities/base";
import { defineRoute } from "./base";

export const MAX_PUSHED_CHANGES = 100;

const pushedChangeSchema = z.object({
  id: idSchema.describe("The change's idempotency key."),
  entity: z.enum(ENTITY_NAMES),
  operation: z.enum(["create", "update", "delete", "restore"]),
  input: z.looseObject({}).describe("The input of the entity's own route."),
});
export type PushedChange = z.infer<typeof pushedChangeSchema>;

export const syncContract = {
  push: defineRoute("POST", "/changes", {
    permission: "company.read",
    summary: "Apply changes in order, each under the rules of its own route",
  })
    .input(
      z.object({
        changes: z.array(pushedChangeSchema).min(1).max(MAX_PUSHED_CHANGES),
      }),
    )
    .output(
      z.object({
        results: z
          .array(syncedRowSchema.loose())
          .describe(
            "The outputs of the leading changes that were applied. Send the rest again. An error response refers to the first change.",
          ),
      }),
    ),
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
