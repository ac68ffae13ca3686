import { memberProcedures } from "@/api/procedures";

import { pullChanges } from "./pull";

export const syncRouter = {
  pull: memberProcedures.sync.pull.handler(({ context, input }) =>
    pullChanges(context.database, context.actor, input),
  ),
};
