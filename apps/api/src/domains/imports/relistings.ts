import { inArray, sql } from "drizzle-orm";

import type { Relisting } from "@lotwright/core/contract/imports";
import type { Lot } from "@lotwright/core/entities/lot";
import type { CompanyReader } from "@/api/db/company-reader";
import { auctions } from "@/api/db/schema/auctions";
import { lots as lotsTable } from "@/api/db/schema/lots";

/** Lists the live copies that relisting made of `lots`, in any live auction. */
export async function listRelistings(
  reader: CompanyReader,
  lots: Lot[],
): Promise<Relisting[]> {
  const lotIds = new Set(lots.map(lot => lot.id));
  const copies = await reader.listRows(
    "lot",
    sql`jsonb_path_query_array(${lotsTable.origins}, '$[*].relistedLotId') ?| ${sql.param([...lotIds])}::text[]`,
  );
  const liveAuctions = await reader.listRows(
    "auction",
    inArray(
      auctions.id,
      copies.map(copy => copy.auctionId),
    ),
  );

  return liveAuctions.flatMap(({ id, title: auctionTitle }) =>
    copies
      .filter(copy => copy.auctionId === id)
      .flatMap(({ origins, lotNumber }) =>
        origins
          .flatMap(origin => origin.relistedLotId ?? [])
          .filter(lotId => lotIds.has(lotId))
          .map(lotId => ({ lotId, auctionTitle, lotNumber })),
      ),
  );
}
