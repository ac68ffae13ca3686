import { getFirstItem, groupItems } from "@lotwright/core/collections";
import type { Consigner } from "@lotwright/core/entities/consigner";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyReader } from "@/api/db/company-reader";

/**
 * Returns the id to link in `auctionId`. An offline edit may name a consigner
 * that has since been merged into another, or deleted, which resolves to null.
 */
export async function resolveConsignerId(
  reader: CompanyReader,
  consignerId: string,
  auctionId: string,
): Promise<string | null> {
  const consigner = await reader.findRow("consigner", consignerId, {
    includeDeleted: true,
  });
  if (consigner?.mergedIntoId)
    return resolveConsignerId(reader, consigner.mergedIntoId, auctionId);
  if (consigner?.deletedAt) return null;
  if (consigner?.auctionId !== auctionId)
    throw createApiError("NOT_FOUND", "That consigner is not in this auction");
  return consignerId;
}

/** Lists the latest row of each code and name, across all auctions, sorted by name. */
export async function listDistinctConsigners(
  reader: CompanyReader,
): Promise<Consigner[]> {
  const rows = await reader.listRows("consigner");
  rows.sort((left, right) => right.version - left.version);
  const groups = groupItems(
    rows,
    row => `${row.code} ${row.name.toLowerCase()}`,
  );
  return [...groups.values()]
    .map(getFirstItem)
    .sort((left, right) => left.name.localeCompare(right.name));
}
