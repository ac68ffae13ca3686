import { createApiError } from "@lotwright/core/errors";
import { hasPermission } from "@lotwright/core/permissions";
import { recordConflicts } from "@/api/db/conflicts";
import { resolveConsignerId } from "@/api/domains/consigners/queries";
import { paginateItems } from "@/api/http/pagination";
import { memberProcedures } from "@/api/procedures";

import { getMergeSources, mergeAuctions } from "./merge";
import { listConsignerConflicts } from "./merge-consigners";
import { getWritableAuction } from "./writable-auction";

const procedures = memberProcedures.auction;

export const auctionRouter = {
  list: procedures.list.handler(async ({ context, input }) => {
    const auctions = await context.reader.listRows("auction");
    auctions.sort((left, right) =>
      right.createdAt.localeCompare(left.createdAt),
    );
    return paginateItems(auctions, input.cursor);
  }),

  get: procedures.get.handler(({ context, input }) =>
    context.reader.getRow("auction", input.id),
  ),

  create: procedures.create.handler(({ context, input }) =>
    context.runWrite(writer => writer.insertRow("auction", input)),
  ),

  update: procedures.update.handler(
    ({ context, input: { id, baseVersion, ...patch } }) =>
      context.runWrite(async writer => {
        if (
          patch.assignedMemberIds &&
          !hasPermission(context.actor.role, "company.manage")
        )
          throw createApiError("FORBIDDEN");
        const auction = await getWritableAuction(writer, id);
        patch.defaultConsignerId &&= await resolveConsignerId(
          writer,
          patch.defaultConsignerId,
          id,
        );
        const conflicts = await recordConflicts(
          writer,
          auction,
          patch,
          baseVersion,
        );
        return {
          ...(await writer.updateRow("auction", auction, patch)),
          conflicts,
        };
      }),
  ),

  delete: procedures.delete.handler(({ context, input }) =>
    context.runWrite(async writer => {
      const auction = await writer.getRow("auction", input.id, {
        includeDeleted: true,
      });
      return writer.deleteRow("auction", auction);
    }),
  ),

  previewMerge: procedures.previewMerge.handler(
    async ({ context: { reader }, input }) => {
      await getMergeSources(reader, input.auctionIds);
      return {
        conflicts: await listConsignerConflicts(reader, input.auctionIds),
      };
    },
  ),

  merge: procedures.merge.handler(({ context, input }) =>
    context.runWrite(writer => mergeAuctions(writer, input)),
  ),

  restore: procedures.restore.handler(({ context, input }) =>
    context.runWrite(async writer => {
      const auction = await writer.getRow("auction", input.id, {
        includeDeleted: true,
      });
      return writer.updateRow("auction", auction, { deletedAt: null });
    }),
  ),
};
