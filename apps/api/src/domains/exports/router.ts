import { formatCatalogCsv } from "@lotwright/core/catalog-export";
import { buildFilename } from "@lotwright/core/text";
import { memberProcedures } from "@/api/procedures";

import { loadCatalog } from "./catalog";

export const exportRouter = {
  getLotsCsv: memberProcedures.export.getLotsCsv.handler(
    async ({ context, input }) => {
      const auction = await context.reader.getRow("auction", input.id);
      const csv = formatCatalogCsv(
        await loadCatalog(context.reader, auction.id),
      );
      return new File([csv], buildFilename(auction.title, "lots.csv"), {
        type: "text/csv; charset=utf-8",
      });
    },
  ),
};
