import { createApiError } from "@lotwright/core/errors";
import { canWriteLotFields } from "@lotwright/core/permissions";
import { paginateItems } from "@/api/http/pagination";
import { memberProcedures } from "@/api/procedures";

import { createLot, deleteLot, restoreLot, updateLot } from "./commands";
import { listAuctionLots } from "./queries";
import { splitLot } from "./split";

const procedures = memberProcedures.lot;

export const lotRouter = {
  list: procedures.list.handler(async ({ context, input }) =>
    paginateItems(
      await listAuctionLots(context.reader, input.id),
      input.cursor,
    ),
  ),

  get: procedures.get.handler(({ context, input }) =>
    context.reader.getRow("lot", input.id),
  ),

  create: procedures.create.handler(({ context, input }) => {
    if (!canWriteLotFields(context.actor.role, "create", input))
      throw createApiError("FORBIDDEN");
    return context.runWrite(writer => createLot(writer, input));
  }),

  update: procedures.update.handler(({ context, input }) => {
    if (!canWriteLotFields(context.actor.role, "update", input))
      throw createApiError("FORBIDDEN");
    return context.runWrite(writer => updateLot(writer, input));
  }),

  delete: procedures.delete.handler(({ context, input }) =>
    context.runWrite(writer => deleteLot(writer, input.id)),
  ),

  split: procedures.split.handler(({ context, input }) =>
    context.runWrite(async writer => ({
      items: await splitLot(writer, input),
      nextCursor: null,
    })),
  ),

  restore: procedures.restore.handler(({ context, input }) =>
    context.runWrite(writer => restoreLot(writer, input)),
  ),
};
