import { memberProcedures } from "@/api/procedures";

import { readCardLotNumber } from "./read-card";

export const markerRouter = {
  read: memberProcedures.marker.read.handler(async ({ input }) => ({
    lotNumber: await readCardLotNumber(
      Buffer.from(await input.file.arrayBuffer()),
    ),
  })),
};
