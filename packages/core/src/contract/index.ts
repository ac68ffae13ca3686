import type {
  InferContractRouterInputs,
  InferContractRouterOutputs,
} from "@orpc/contract";
import { z } from "zod";

import { accountContract, authContract, companyContract } from "./accounts";
import { auctionContract } from "./auctions";
import { defineRoute } from "./base";
import { consignerContract } from "./consigners";
import { describingContract } from "./describing";
import { exportContract } from "./exports";
import { importContract } from "./imports";
import {
  folderContract,
  savedLotContract,
  savedPhotoContract,
} from "./library";
import { lookupContract } from "./lookup";
import { lotContract } from "./lots";
import { markerContract } from "./markers";
import { photoContract } from "./photos";
import { pickListItemContract } from "./pick-list";
import { speechContract } from "./speech";
import { syncContract } from "./sync";
import { teamContract } from "./team";

/** The outbox replays a change by calling `contract[entity][operation]`. */
export const contract = {
  checkHealth: defineRoute("GET", "/health", {
    permission: "public",
    summary: "Check that the server and its database are ready",
  }).output(z.object({ status: z.literal("ok") })),
  account: accountContract,
  auction: auctionContract,
  auth: authContract,
  company: companyContract,
  consigner: consignerContract,
  describing: describingContract,
  export: exportContract,
  folder: folderContract,
  lookup: lookupContract,
  importJob: importContract,
  lot: lotContract,
  marker: markerContract,
  photo: photoContract,
  pickListItem: pickListItemContract,
  savedLot: savedLotContract,
  savedPhoto: savedPhotoContract,
  speech: speechContract,
  sync: syncContract,
  team: teamContract,
};

export type ApiInputs = InferContractRouterInputs<typeof contract>;
export type ApiOutputs = InferContractRouterOutputs<typeof contract>;
