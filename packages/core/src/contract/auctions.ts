import { auctionFieldsSchema, auctionSchema } from "../entities/auction";
import { idSchema } from "../entities/base";
import {
  createListSchema,
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
  idInputSchema,
  listInputSchema,
} from "./base";

export const auctionContract = {
  list: defineRoute("GET", "/auctions", {
    permission: "company.read",
    summary: "List auctions, newest first",
  })
    .input(listInputSchema)
    .output(createListSchema(auctionSchema)),
  get: defineRoute("GET", "/auctions/{id}", {
    permission: "company.read",
    summary: "Get an auction",
  })
    .input(idInputSchema)
    .output(auctionSchema),
  create: defineRoute("POST", "/auctions", {
    permission: "auction.manage",
    summary: "Create an auction",
  })
    .input(
      auctionFieldsSchema
        .extend({ id: idSchema })
        .partial()
        .extend({ title: auctionFieldsSchema.shape.title }),
    )
    .output(auctionSchema),
  update: defineRoute("PATCH", "/auctions/{id}", {
    permission: "auction.edit",
    summary: "Update an auction",
  })
    .input(createPatchSchema(auctionFieldsSchema))
    .output(createPatchResultSchema(auctionSchema)),
  delete: defineRoute("DELETE", "/auctions/{id}", {
    permission: "auction.manage",
    summary: "Soft-delete an auction",
  })
    .input(idInputSchema)
    .output(auctionSchema),
  restore: defineRoute("POST", "/auctions/{id}/restore", {
    permission: "auction.manage",
    summary: "Restore a deleted auction",
  })
    .input(idInputSchema)
    .output(auctionSchema),
};
