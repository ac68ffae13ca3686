import { and, desc, eq, inArray, isNull, ne, type SQL, sql } from "drizzle-orm";

import { type ParsedBarcode, parseBarcode } from "@lotwright/core/barcode";
import type { LookupItem, LookupResult } from "@lotwright/core/contract/lookup";
import type { CompanyReader } from "@/api/db/company-reader";
import { ENTITY_TABLES, type EntityTable } from "@/api/db/entity-tables";
import { auctions } from "@/api/db/schema/auctions";
import { type MemberContext, memberProcedures } from "@/api/procedures";

import { querySource, type SourceResult } from "./query-source";
import { readBarcode } from "./read-barcode";

const MAX_MATCHES_PER_ENTITY = 2;

type SearchedEntity = "savedLot" | "lot";

function buildBarcodeFilter(
  table: EntityTable<SearchedEntity>,
  { code, gtin }: ParsedBarcode,
): SQL {
  return gtin
    ? inArray(sql`upper(translate(${table.barcode}, ' -', ''))`, [code, gtin])
    : sql`lower(${table.barcode}) = lower(${code})`;
}

/** Lists the company's most recently edited rows that have `barcode` and a title. */
async function listCompanyMatches(
  { database, companyId }: CompanyReader,
  entity: SearchedEntity,
  barcode: ParsedBarcode,
): Promise<LookupItem[]> {
  const table = ENTITY_TABLES[entity];
  const liveAuctionIds = database
    .select({ id: auctions.id })
    .from(auctions)
    .where(isNull(auctions.deletedAt));
  const rows = await database
    .select({
      id: table.id,
      title: table.title,
      description: table.description,
    })
    .from(table)
    .where(
      and(
        eq(table.companyId, companyId),
        isNull(table.deletedAt),
        ne(table.title, ""),
        buildBarcodeFilter(table, barcode),
        "auctionId" in table
          ? inArray(table.auctionId, liveAuctionIds)
          : undefined,
      ),
    )
    .orderBy(desc(table.version))
    .limit(MAX_MATCHES_PER_ENTITY);
  return rows.map(row => ({ ...row, source: entity }));
}

async function lookUpCode(
  context: MemberContext,
  code: string,
): Promise<LookupResult> {
  const barcode = parseBarcode(code);
  const kind = barcode.type === "isbn" ? "book" : "product";
  const { items, errorMessage }: SourceResult = barcode.gtin
    ? await querySource(context, kind, barcode.gtin)
    : { items: [] };
  items.push(
    ...(await listCompanyMatches(context.reader, "savedLot", barcode)),
  );
  // A numeric inventory code can pass a checksum by chance.
  if (!barcode.gtin || items.length === 0)
    items.push(...(await listCompanyMatches(context.reader, "lot", barcode)));

  const [item, ...alternatives] = items;
  if (item) return { status: "found", item, alternatives };
  return errorMessage
    ? { status: "unavailable", message: errorMessage, alternatives }
    : { status: "notFound", alternatives };
}

export const lookupRouter = {
  find: memberProcedures.lookup.find.handler(({ context, input }) =>
    lookUpCode(context, input.code),
  ),

  readPhoto: memberProcedures.lookup.readPhoto.handler(async ({ input }) => ({
    code: await readBarcode(input.file),
  })),
};
