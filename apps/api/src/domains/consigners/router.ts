import { eq } from "drizzle-orm";

import type { Consigner } from "@lotwright/core/entities/consigner";
import { createSearchMatcher, normalizeSearchText } from "@lotwright/core/text";
import type { CompanyWriter } from "@/api/db/company-writer";
import { recordConflicts } from "@/api/db/conflicts";
import { lots } from "@/api/db/schema/lots";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { paginateItems } from "@/api/http/pagination";
import { memberProcedures } from "@/api/procedures";

import { listDistinctConsigners } from "./queries";

const procedures = memberProcedures.consigner;

/** Deletes a consigner and unlinks their lots, deleted ones included. */
async function deleteConsigner(
  writer: CompanyWriter,
  id: string,
): Promise<Consigner> {
  const consigner = await writer.getRow("consigner", id, {
    includeDeleted: true,
  });
  const auction = await getWritableAuction(writer, consigner.auctionId);
  const linkedLots = await writer.listRows("lot", eq(lots.consignerId, id), {
    includeDeleted: true,
  });
  await writer.updateRows(
    "lot",
    linkedLots.map(row => ({ row, patch: { consignerId: null } })),
  );
  if (auction.defaultConsignerId === id)
    await writer.updateRow("auction", auction, { defaultConsignerId: null });
  return writer.deleteRow("consigner", consigner);
}

export const consignerRouter = {
  list: procedures.list.handler(async ({ context, input }) => {
    const matchesQuery = createSearchMatcher(input.query ?? "");
    const consigners = await listDistinctConsigners(context.reader);
    return paginateItems(
      consigners.filter(({ code, name }) =>
        matchesQuery(normalizeSearchText(`${code} ${name}`)),
      ),
      input.cursor,
    );
  }),

  create: procedures.create.handler(({ context, input }) =>
    context.runWrite(async writer => {
      await getWritableAuction(writer, input.auctionId);
      return writer.insertRow("consigner", input);
    }),
  ),

  update: procedures.update.handler(
    ({ context, input: { id, baseVersion, ...patch } }) =>
      context.runWrite(async writer => {
        const consigner = await writer.getRow("consigner", id);
        await getWritableAuction(writer, consigner.auctionId);
        const conflicts = await recordConflicts(
          writer,
          consigner,
          patch,
          baseVersion,
        );
        return {
          ...(await writer.updateRow("consigner", consigner, patch)),
          conflicts,
        };
      }),
  ),

  delete: procedures.delete.handler(({ context, input }) =>
    context.runWrite(writer => deleteConsigner(writer, input.id)),
  ),
};
