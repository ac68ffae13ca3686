import { eq } from "drizzle-orm";

import {
  buildPickSheets,
  type PickSheet,
} from "@lotwright/core/pick-sheets/sheets";
import type { CompanyReader } from "@/api/db/company-reader";
import { pickListItems } from "@/api/db/schema/imports";
import { listAuctionLots } from "@/api/domains/lots/queries";

export async function loadPickSheets(
  reader: CompanyReader,
  auctionId: string,
): Promise<PickSheet[]> {
  return buildPickSheets(
    await reader.listRows(
      "pickListItem",
      eq(pickListItems.auctionId, auctionId),
    ),
    await listAuctionLots(reader, auctionId),
  );
}
