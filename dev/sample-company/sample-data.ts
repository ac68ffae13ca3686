import type { AuctionFields } from "@lotwright/core/entities/auction";
import type { Role } from "@lotwright/core/permissions";

import type { SampleObjectName } from "./objects";
import type { ViewName } from "./still-life";

export const SAMPLE_COMPANY_NAME = "Harlow & Finch Auctioneers";
export const SAMPLE_PASSWORD = "going-going-gone";

export const SAMPLE_LOGINS: Record<Role, { name: string; email: string }> = {
  admin: { name: "Ada Harlow", email: "admin@example.com" },
  cataloger: { name: "Maya Okafor", email: "cataloger@example.com" },
  photographer: { name: "Jonas Tran", email: "photographer@example.com" },
};

export const SAMPLE_CONSIGNERS = [
  {
    code: "MIL",
    name: "Mill House Estate",
    commissionPct: "20",
    note: "Executor: Ruth Miller, 555-0142",
  },
  {
    code: "DUN",
    name: "Peter Dunmore",
    commissionPct: "25",
    note: "Prefers a check by mail",
  },
];

export type SampleAuction = {
  fields: Pick<
    AuctionFields,
    "title" | "description" | "status" | "aiInstructions"
  >;
  daysUntilSale: number;
  viewNames: ViewName[];
  objectNames: SampleObjectName[];
  /** The first lots are approved, the next ones are AI drafts, and the rest have no text. */
  approvedCount: number;
  draftCount: number;
  titlesWithoutPhotos: string[];
};

export const SAMPLE_AUCTIONS: SampleAuction[] = [
  {
    fields: {
      title: "Winter Pictures and Interiors",
      description: "Pictures, furniture and ceramics from two local homes.",
      status: "closed",
      aiInstructions: "",
    },
    daysUntilSale: -5,
    viewNames: ["studio", "detail"],
    objectNames: [
      "painting",
      "gingerJar",
      "chest",
      "candlesticks",
      "mantelClock",
      "vase",
      "chair",
      "lamp",
      "kettle",
      "sofa",
      "teapot",
      "radio",
    ],
    approvedCount: 12,
    draftCount: 0,
    titlesWithoutPhotos: [],
  },
  {
    fields: {
      title: "Cameras, Clocks and Curios",
      description: "A single-owner collection, sold online without reserve.",
      status: "live",
      aiInstructions: "Say that mechanical items are untested.",
    },
    daysUntilSale: 20,
    viewNames: ["gallery", "detail"],
    objectNames: [
      "camera",
      "radio",
      "alarmClock",
      "trumpet",
      "typewriter",
      "mantelClock",
      "lamp",
      "kettle",
      "candlesticks",
      "gingerJar",
    ],
    approvedCount: 9,
    draftCount: 1,
    titlesWithoutPhotos: [],
  },
  {
    fields: {
      title: "Spring Estate Sale",
      description: "The contents of Mill House, with additions.",
      status: "draft",
      aiInstructions: "Mention condition.",
    },
    daysUntilSale: 65,
    viewNames: ["studio", "gallery", "detail"],
    objectNames: [
      "sofa",
      "chair",
      "teapot",
      "lamp",
      "camera",
      "typewriter",
      "vase",
      "trumpet",
      "gingerJar",
      "mantelClock",
      "chest",
      "painting",
      "kettle",
      "radio",
      "candlesticks",
      "alarmClock",
    ],
    approvedCount: 2,
    draftCount: 6,
    titlesWithoutPhotos: ["Box of Assorted Hand Tools", "Braided Oval Rug"],
  },
];
