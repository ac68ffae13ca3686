import { z } from "zod";

import { imageReferenceSchema } from "../media";
import { amountSchema } from "../money";
import { PLATFORMS } from "../platforms";
import { createTextSchema } from "../text";
import { idSchema, syncedRowSchema } from "./base";
import { aiInstructionsSchema } from "./company";
import type { Lot } from "./lot";

/** The statuses that a user sets; "merged" results only from a merge. */
export const EDITABLE_AUCTION_STATUSES = ["draft", "live", "closed"] as const;
export const AUCTION_STATUSES = [
  ...EDITABLE_AUCTION_STATUSES,
  "merged",
] as const;
export type AuctionStatus = (typeof AUCTION_STATUSES)[number];

const SALE_DATE_MESSAGE = "Enter the sale date as year-month-day";

export const auctionFieldsSchema = z.object({
  title: createTextSchema("The title", 120).trim().min(1, "Enter a title"),
  description: createTextSchema("The description", 5000),
  saleDate: z.iso
    .date(SALE_DATE_MESSAGE)
    .regex(/^[12]/, SALE_DATE_MESSAGE)
    .nullable(),
  status: z.enum(EDITABLE_AUCTION_STATUSES),
  /** Where the catalog will be uploaded; it sets the title length. */
  platform: z.enum(PLATFORMS).nullable(),
  aiInstructions: aiInstructionsSchema,
  isAutoDescribeEnabled: z.boolean(),
  assignedMemberIds: z.array(idSchema).max(500),
  defaultConsignerId: idSchema.nullable(),
  defaultStartingBid: amountSchema.nullable(),
});
export type AuctionFields = z.infer<typeof auctionFieldsSchema>;

export const auctionSchema = syncedRowSchema.extend({
  ...auctionFieldsSchema.shape,
  companyId: z.string(),
  status: z.enum(AUCTION_STATUSES),
  source: z.enum(["manual", "hibid", "liveauctioneers"]),
  externalId: z.string().nullable(),
  /** The auction that received the lots of a merged one. */
  mergedIntoId: z.string().nullable(),
  nextLotNumber: z.int(),
  lotCount: z.int(),
  coverPhotos: z.array(imageReferenceSchema),
  /** The latest batch of AI descriptions. `error` is why it ended early. */
  aiBatch: z
    .object({
      id: z.string(),
      startedAt: z.string(),
      error: z.string().nullable(),
    })
    .nullable(),
  createdAt: z.string(),
});
export type Auction = z.infer<typeof auctionSchema>;

export const AUCTION_DEFAULTS = {
  description: "",
  saleDate: null,
  status: "draft",
  platform: null,
  aiInstructions: "",
  isAutoDescribeEnabled: false,
  aiBatch: null,
  assignedMemberIds: [],
  source: "manual",
  externalId: null,
  mergedIntoId: null,
  defaultConsignerId: null,
  defaultStartingBid: null,
  nextLotNumber: 1,
  lotCount: 0,
  coverPhotos: [],
} satisfies Partial<Auction>;

export function isAuctionOpen({ status }: Auction): boolean {
  return status === "draft" || status === "live";
}

type DefaultedLotFields = Pick<Lot, "consignerId" | "startingBid">;

/** Returns a new lot's own values, or the auction's defaults for those that it omits. */
export function resolveLotDefaults(
  auction: Auction,
  {
    consignerId = auction.defaultConsignerId,
    startingBid = auction.defaultStartingBid,
  }: Partial<DefaultedLotFields>,
): DefaultedLotFields {
  return { consignerId, startingBid };
}
