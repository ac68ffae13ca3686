import {
  pickListItemFieldsSchema,
  pickListItemSchema,
} from "../entities/pick-list-item";
import {
  createListSchema,
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
  idInputSchema,
  listInputSchema,
} from "./base";

export const pickListItemContract = {
  list: defineRoute("GET", "/auctions/{id}/pick-list-items", {
    permission: "company.read",
    summary: "List an auction's pick list by bidder and lot",
  })
    .input(idInputSchema.extend(listInputSchema.shape))
    .output(createListSchema(pickListItemSchema)),

  update: defineRoute("PATCH", "/pick-list-items/{id}", {
    permission: "pickList.edit",
    summary: "Mark a lot as picked or not picked",
  })
    .input(createPatchSchema(pickListItemFieldsSchema))
    .output(createPatchResultSchema(pickListItemSchema)),
};
