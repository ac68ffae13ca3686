import { z } from "zod";

import { defineRoute } from "./base";

const markerResultSchema = z.object({
  lotNumber: z.string().nullable().describe("Null for an ordinary photo."),
});

export const markerContract = {
  read: defineRoute("POST", "/markers", {
    permission: "photo.edit",
    summary: 'Read the number from a photo of a "LOT n" card',
  })
    .input(z.object({ file: z.file("Attach the photo as a file") }))
    .output(markerResultSchema),
};
