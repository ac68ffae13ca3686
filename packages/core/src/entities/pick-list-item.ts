import { z } from "zod";

import { syncedRowSchema } from "./base";

export const pickListItemFieldsSchema = z.object({ picked: z.boolean() });

export const pickListItemSchema = syncedRowSchema.extend({
  ...pickListItemFieldsSchema.shape,
  auctionId: z.string(),
  /** Null if the auction had no lot with `lotNumber` at import time. */
  lotId: z.string().nullable(),
  lotNumber: z.string(),
  bidderNumber: z.string(),
  bidderName: z.string(),
  quantity: z.int(),
});
export type PickListItem = z.infer<typeof pickListItemSchema>;

export const PICK_LIST_ITEM_DEFAULTS = {
  picked: false,
} satisfies Partial<PickListItem>;
