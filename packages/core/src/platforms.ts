import { MAX_TITLE_LENGTH } from "./entities/lot";
import { MAX_PHOTOS_PER_LOT } from "./entities/photo";
import type { RenditionSize } from "./media";

export const PLATFORMS = ["hibid", "liveauctioneers"] as const;
export type Platform = (typeof PLATFORMS)[number];

export const FORMAT_NAMES = ["standard", ...PLATFORMS] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];

export const AMOUNT_FIELDS = [
  "startingBid",
  "estimateLow",
  "estimateHigh",
  "reserve",
] as const;
export type AmountField = (typeof AMOUNT_FIELDS)[number];

export type LotColumn =
  | AmountField
  | "lotNumber"
  | "saleOrder"
  | "title"
  | "description"
  | "condition"
  | "quantity"
  | "consigner"
  | "images";

export type ResultColumn =
  | "saleResult"
  | "hammerPrice"
  | "quantitySold"
  | "bidderNumber"
  | "firstName"
  | "lastName";

/** A file format, as read by imports, exports and the upload checks. */
export type CatalogFormat = {
  label: string;
  /** The header of each lot column, in file order. */
  lotColumns: Partial<Record<LotColumn, string>>;
  /** Prefix of the numbered headers, in a format with one column per photo. */
  imageColumnPrefix?: string;
  resultColumns: Partial<Record<ResultColumn, string>>;
  /** True if amounts are per item and a bid is multiplied by the quantity. */
  isPricedPerItem: boolean;
  /** True if the platform's own files contain HTML entities and tags. */
  hasHtmlText: boolean;
  requiredFields: (AmountField | "title" | "description")[];
  maxTitleLength: number;
  maxPhotoCount: number;
  photoSize: RenditionSize;
  /** The longest edge below which a JPEG risks the platform's minimum file size. */
  minPhotoEdge?: number;
  lotNumberRule?: { pattern: RegExp; description: string };
  lotCountRange?: { min: number; max: number };
  /** Tells the user where to get each kind of file. */
  fileHelp: { lots: string; results: string };
};

export const CATALOG_FORMATS: Record<FormatName, CatalogFormat> = {
  standard: {
    label: "Standard",
    lotColumns: {
      lotNumber: "LotNumber",
      title: "Title",
      description: "Description",
      quantity: "Quantity",
      startingBid: "StartingBid",
      estimateLow: "EstimateLow",
      estimateHigh: "EstimateHigh",
      consigner: "Consigner",
      images: "ImageFilenames",
    },
    resultColumns: {},
    isPricedPerItem: false,
    hasHtmlText: false,
    requiredFields: ["title"],
    maxTitleLength: MAX_TITLE_LENGTH,
    maxPhotoCount: MAX_PHOTOS_PER_LOT,
    photoSize: "full",
    fileHelp: {
      lots: "Use a Standard CSV from Lotwright, or any spreadsheet with a row for each lot.",
      results: "Use any spreadsheet with lot numbers, and bidders or prices.",
    },
  },
  hibid: {
    label: "HiBid",
    lotColumns: {
      lotNumber: "Lot Number",
      saleOrder: "Sale Order",
      title: "Title",
      description: "Description",
      quantity: "Quantity",
      estimateLow: "Presale Estimate Min Each",
      estimateHigh: "Presale Estimate Max Each",
      reserve: "Reserve Each",
      startingBid: "Start Bid Each",
      consigner: "Seller Code",
    },
    resultColumns: {
      saleResult: "Clerk Status",
      hammerPrice: "Hammer Price",
      bidderNumber: "Bidder Number",
      quantitySold: "Quantity Sold",
    },
    isPricedPerItem: true,
    hasHtmlText: false,
    requiredFields: ["title"],
    maxTitleLength: 50,
    maxPhotoCount: MAX_PHOTOS_PER_LOT,
    photoSize: "full",
    fileHelp: {
      lots: "In Auction Flex, export the auction’s lots as a CSV file.",
      results:
        "In Auction Flex, export the closed auction’s lots with clerk status, hammer price and bidder number.",
    },
  },
  liveauctioneers: {
    label: "LiveAuctioneers",
    lotColumns: {
      lotNumber: "LotNum",
      title: "Title",
      description: "Description",
      estimateLow: "LowEst",
      estimateHigh: "HighEst",
      startingBid: "StartPrice",
      condition: "Condition",
      consigner: "Consigner",
      quantity: "Quantity",
      reserve: "Reserve Price",
    },
    imageColumnPrefix: "ImageFile.",
    resultColumns: {
      hammerPrice: "Sale Price",
      firstName: "First Name",
      lastName: "Last Name",
      bidderNumber: "Paddle Number",
    },
    isPricedPerItem: false,
    hasHtmlText: true,
    requiredFields: [
      "title",
      "description",
      "estimateLow",
      "estimateHigh",
      "startingBid",
    ],
    maxTitleLength: 100,
    maxPhotoCount: 20,
    photoSize: "large",
    minPhotoEdge: 500,
    lotNumberRule: {
      pattern: /^\d+[A-Z]?$/,
      description: "digits and at most one letter",
    },
    lotCountRange: { min: 50, max: 1250 },
    fileHelp: {
      lots: "In your LiveAuctioneers seller account, download the catalog’s lots as a CSV file.",
      results:
        "In your LiveAuctioneers seller account, download the sale’s results as an Excel file.",
    },
  },
};

/** Returns the title length for the model and the counter in an auction on `platform`. */
export function getTitleLimit(platform: Platform | null | undefined): number {
  return Math.min(
    MAX_TITLE_LENGTH,
    CATALOG_FORMATS[platform ?? "standard"].maxTitleLength,
  );
}
