import { z } from "zod";

import { compareLotNumbers, lotNumberSchema } from "../lot-number";
import { amountSchema } from "../money";
import { createTextSchema } from "../text";
import { idSchema, syncedRowSchema } from "./base";

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 5000;

export const AI_TEXT_FIELDS = ["title", "description"] as const;
export type AiTextField = (typeof AI_TEXT_FIELDS)[number];

export const catalogTextSchema = z.object({
  title: z.string(),
  description: z.string(),
});
export type CatalogText = z.infer<typeof catalogTextSchema>;

export const barcodeSchema = createTextSchema("The barcode", 80).trim();

const QUANTITY_MESSAGE = "Enter a quantity from 1 to 1,000,000";

export const lotFieldsSchema = z.object({
  lotNumber: lotNumberSchema,
  title: createTextSchema("The title", MAX_TITLE_LENGTH),
  description: createTextSchema("The description", MAX_DESCRIPTION_LENGTH),
  quantity: z
    .int(QUANTITY_MESSAGE)
    .min(1, QUANTITY_MESSAGE)
    .max(1_000_000, QUANTITY_MESSAGE),
  startingBid: amountSchema.nullable(),
  estimateLow: amountSchema.nullable(),
  estimateHigh: amountSchema.nullable(),
  reserve: amountSchema.nullable(),
  isPricedPerItem: z.boolean(),
  barcode: barcodeSchema.nullable(),
  barcodeType: z.enum(["upc", "ean", "isbn", "custom"]).nullable(),
  consignerId: idSchema.nullable(),
  condition: createTextSchema("The condition", 1000),
  dimensions: createTextSchema("Dimensions", 200),
  location: createTextSchema("The location", 200),
  privateNotes: createTextSchema("Private notes", 5000),
  saleResult: z.enum(["unsold", "sold", "pending"]).nullable(),
  hammerPrice: amountSchema.nullable(),
  isApproved: z.boolean(),
});
export type LotFields = z.infer<typeof lotFieldsSchema>;

const originSchema = z.object({
  auctionId: z.string(),
  lotNumber: z.string(),
  /** The unsold lot that a relisting copied. Absent for a merge, which keeps the id. */
  relistedLotId: z.string().optional(),
});

export const lotSchema = syncedRowSchema.extend({
  ...lotFieldsSchema.shape,
  auctionId: z.string(),
  sortKey: z.int(),
  /** The provisional number that the lot lost to a colleague's lot. */
  renumberedFrom: z.string().nullable(),
  /** The auction and number that the lot had before each merge or relisting, oldest first. */
  origins: z.array(originSchema),
  /** True if the lot was copied from a saved lot, whose text may not fit this item. */
  isLibraryCopy: z.boolean(),
  aiStatus: z.enum(["none", "queued", "running", "done", "failed"]),
  aiError: z.string().nullable(),
  /** The fields whose current text the model wrote. */
  aiFields: z.array(z.enum(AI_TEXT_FIELDS)),
  /** Model output that was withheld so as not to overwrite a person's text. */
  aiSuggestion: catalogTextSchema.nullable(),
  /** The text that the last AI write replaced, with its authorship. */
  aiPreviousText: catalogTextSchema
    .extend({
      aiFields: z.array(z.enum(AI_TEXT_FIELDS)),
      /** The model's text of each field that a person later edited. */
      editedDrafts: catalogTextSchema.partial().optional(),
    })
    .nullable(),
  /** A person's correction for the model. It counts as a stated fact. */
  aiHint: z.string(),
  /** The batch that last queued the lot; null after a single request. */
  aiBatchId: z.string().nullable(),
  /** True if the vision service declared its last output to be sample text. */
  isAiSample: z.boolean(),
});
export type Lot = z.infer<typeof lotSchema>;

export const LOT_DEFAULTS = {
  title: "",
  description: "",
  quantity: 1,
  startingBid: null,
  estimateLow: null,
  estimateHigh: null,
  reserve: null,
  isPricedPerItem: false,
  barcode: null,
  barcodeType: null,
  consignerId: null,
  condition: "",
  dimensions: "",
  location: "",
  privateNotes: "",
  saleResult: null,
  hammerPrice: null,
  isApproved: false,
  renumberedFrom: null,
  origins: [],
  isLibraryCopy: false,
  aiStatus: "none",
  aiError: null,
  aiFields: [],
  aiSuggestion: null,
  aiPreviousText: null,
  aiHint: "",
  aiBatchId: null,
  isAiSample: false,
} satisfies Partial<Lot>;

export function compareLots(
  left: Pick<Lot, "lotNumber">,
  right: Pick<Lot, "lotNumber">,
): number {
  return compareLotNumbers(left.lotNumber, right.lotNumber);
}

export function isDescriptionPending(lot: Lot): boolean {
  return lot.aiStatus === "queued" || lot.aiStatus === "running";
}

const SALE_RESULT_LABELS = {
  sold: "Sold",
  unsold: "Unsold",
  pending: "Pending",
};

export function formatSaleResult(saleResult: Lot["saleResult"]): string {
  return saleResult ? SALE_RESULT_LABELS[saleResult] : "No result";
}
