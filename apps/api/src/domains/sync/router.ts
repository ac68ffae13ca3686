import { memberProcedures } from "@/api/procedures";

import { pullChanges } from "./pull";
import { pushChanges } from "./push";

export const syncRouter = {
  pull: memberProcedures.sync.pull.handler(({ context, input }) =>
    pullChanges(context.database, context.actor, input),
  ),

  push: memberProcedures.sync.push.handler(async ({ context, input }) => ({
    results: await pushChanges(context, input.changes),
  })),
};
