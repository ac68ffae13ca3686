import { eq } from "drizzle-orm";

import type { ImportPreview } from "@lotwright/core/contract/imports";
import type { ImportType } from "@lotwright/core/entities/import-job";
import type { Currency } from "@lotwright/core/money";
import type { CompanyReader } from "@/api/db/company-reader";
import type { CompanyWriter } from "@/api/db/company-writer";
import { ENTITY_TABLES, type StoredRow } from "@/api/db/entity-tables";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";

import type { ImportTable } from "./table/table";

/** A parsed request. It is stored as JSON until its job ends. */
export type ImportInput = {
  type: ImportType;
  table: ImportTable;
  auctionId?: string;
  externalId?: string;
  imageNames: string[];
  shouldReplace: boolean;
};

export type PlannedPhoto = {
  rowNumber: number;
  lotNumber: string;
  /** A URL, or the filename of a staged image. */
  source: string;
  fingerprint: string;
};

/** What an import would do. The preview shows it, and the job applies it. */
export type ImportPlan = Pick<
  ImportPreview,
  "statistics" | "notes" | "problems" | "replacements"
> & {
  acceptedRows: ImportPreview["sampleRows"];
  photos: PlannedPhoto[];
  writeRows(
    writer: CompanyWriter,
    auction: StoredRow<"auction">,
  ): Promise<void>;
};

/** The current contents of the target auction; empty for a new one. */
export type ImportTarget = {
  auction: StoredRow<"auction"> | null;
  currency: Currency;
  lotsByNumber: Map<string, StoredRow<"lot">>;
  consigners: StoredRow<"consigner">[];
  photos: StoredRow<"photo">[];
  pickListItems: StoredRow<"pickListItem">[];
};

export async function loadTarget(
  reader: CompanyReader,
  auctionId: string | undefined,
): Promise<ImportTarget> {
  const auction = auctionId
    ? await getWritableAuction(reader, auctionId)
    : null;

  async function listRows<
    Name extends "lot" | "consigner" | "photo" | "pickListItem",
  >(entity: Name): Promise<StoredRow<Name>[]> {
    return auctionId
      ? reader.listRows(entity, eq(ENTITY_TABLES[entity].auctionId, auctionId))
      : [];
  }

  return {
    auction,
    currency: (await reader.getRow("company", reader.companyId)).currency,
    lotsByNumber: new Map(
      (await listRows("lot")).map(lot => [lot.lotNumber, lot]),
    ),
    consigners: await listRows("consigner"),
    photos: await listRows("photo"),
    pickListItems: await listRows("pickListItem"),
  };
}
