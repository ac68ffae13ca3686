import { z } from "zod";

import { idSchema } from "../entities/base";
import { consignerFieldsSchema, consignerSchema } from "../entities/consigner";
import {
  createListSchema,
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
  idInputSchema,
  listInputSchema,
} from "./base";

export const consignerContract = {
  list: defineRoute("GET", "/consigners", {
    permission: "consigner.edit",
    summary:
      "List the company's distinct consigners, optionally by name or code",
  })
    .input(listInputSchema.extend({ query: z.string().max(200).optional() }))
    .output(createListSchema(consignerSchema)),
  create: defineRoute("POST", "/consigners", {
    permission: "consigner.edit",
    summary: "Create a consigner in an auction",
  })
    .input(
      consignerFieldsSchema
        .partial({ note: true, commissionPct: true })
        .extend({ id: idSchema.optional(), auctionId: idSchema }),
    )
    .output(consignerSchema),
  update: defineRoute("PATCH", "/consigners/{id}", {
    permission: "consigner.edit",
    summary: "Update a consigner",
  })
    .input(createPatchSchema(consignerFieldsSchema))
    .output(createPatchResultSchema(consignerSchema)),
  delete: defineRoute("DELETE", "/consigners/{id}", {
    permission: "consigner.edit",
    summary: "Delete a consigner and unlink their lots",
  })
    .input(idInputSchema)
    .output(consignerSchema),
};
