import { idSchema } from "../entities/base";
import { consignerFieldsSchema, consignerSchema } from "../entities/consigner";
import { defineRoute } from "./base";

export const consignerContract = {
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
};
