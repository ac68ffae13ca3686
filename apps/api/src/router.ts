import { sql } from "drizzle-orm";

import { accountRouter } from "./domains/accounts/account-router";
import { authRouter, companyRouter } from "./domains/accounts/router";
import { auctionRouter } from "./domains/auctions/router";
import { consignerRouter } from "./domains/consigners/router";
import { describingRouter } from "./domains/describing/router";
import { exportRouter } from "./domains/exports/router";
import { importRouter } from "./domains/imports/router";
import {
  folderRouter,
  savedLotRouter,
  savedPhotoRouter,
} from "./domains/library/router";
import { lookupRouter } from "./domains/lookup/router";
import { lotRouter } from "./domains/lots/router";
import { markerRouter } from "./domains/markers/router";
import { photoRouter } from "./domains/photos/router";
import { pickListItemRouter } from "./domains/pick-list/router";
import { speechRouter } from "./domains/speech/router";
import { syncRouter } from "./domains/sync/router";
import { teamRouter } from "./domains/team/router";
import { publicProcedures } from "./procedures";

export const router = publicProcedures.router({
  checkHealth: publicProcedures.checkHealth.handler(async ({ context }) => {
    await context.database.execute(sql`select 1`);
    return { status: "ok" };
  }),
  account: accountRouter,
  auction: auctionRouter,
  auth: authRouter,
  company: companyRouter,
  consigner: consignerRouter,
  describing: describingRouter,
  export: exportRouter,
  folder: folderRouter,
  lookup: lookupRouter,
  importJob: importRouter,
  lot: lotRouter,
  marker: markerRouter,
  photo: photoRouter,
  pickListItem: pickListItemRouter,
  savedLot: savedLotRouter,
  savedPhoto: savedPhotoRouter,
  speech: speechRouter,
  sync: syncRouter,
  team: teamRouter,
});
