import { recordConflicts } from "@/api/db/conflicts";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { paginateItems } from "@/api/http/pagination";
import { memberProcedures } from "@/api/procedures";

import { loadPickSheets } from "./queries";

const procedures = memberProcedures.pickListItem;

export const pickListItemRouter = {
  list: procedures.list.handler(async ({ context, input }) => {
    const sheets = await loadPickSheets(context.reader, input.id);
    const items = sheets.flatMap(sheet => sheet.lines.map(line => line.item));
    return paginateItems(items, input.cursor);
  }),

  update: procedures.update.handler(
    ({ context, input: { id, baseVersion, ...patch } }) =>
      context.runWrite(async writer => {
        const item = await writer.getRow("pickListItem", id);
        await getWritableAuction(writer, item.auctionId);
        const conflicts = await recordConflicts(
          writer,
          item,
          patch,
          baseVersion,
        );
        return {
          ...(await writer.updateRow("pickListItem", item, patch)),
          conflicts,
        };
      }),
  ),
};
