import { z } from "zod";

import { defineRoute, idInputSchema } from "./base";

export const exportContract = {
  getLotsCsv: defineRoute("GET", "/auctions/{id}/lots.csv", {
    permission: "auction.export",
    summary: "Export an auction's lots as CSV",
  })
    .input(
      idInputSchema.extend({
        format: z.enum(["standard"]).default("standard"),
      }),
    )
    .output(z.file()),
};
