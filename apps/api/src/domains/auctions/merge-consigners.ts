import { eq } from "drizzle-orm";

import { getFirstItem, groupItems } from "@lotwright/core/collections";
import type {
  ConsignerConflict,
  ConsignerResolution,
} from "@lotwright/core/contract/auctions";
import {
  MAX_CONSIGNER_CODE_LENGTH,
  MAX_CONSIGNER_NOTE_LENGTH,
} from "@lotwright/core/entities/consigner";
import { createApiError } from "@lotwright/core/errors";
import { truncateAtWord } from "@lotwright/core/text";
import type { CompanyReader } from "@/api/db/company-reader";
import type { CompanyWriter, RowUpdate } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { consigners } from "@/api/db/schema/consigners";

type StoredConsigner = StoredRow<"consigner">;

/** Groups the auctions' consigners by code, each group in source order. */
async function loadConsignersByCode(
  reader: CompanyReader,
  auctionIds: string[],
): Promise<Map<string, StoredConsigner[]>> {
  const rows: StoredConsigner[] = [];
  for (const auctionId of auctionIds)
    rows.push(
      ...(await reader.listRows(
        "consigner",
        eq(consigners.auctionId, auctionId),
      )),
    );
  return groupItems(rows, consigner => consigner.code);
}

/** Groups consigners that have the same name and commission. */
function groupByTerms(rows: StoredConsigner[]): StoredConsigner[][] {
  return [
    ...groupItems(
      rows,
      row => `${row.commissionPct} ${row.name.toLowerCase()}`,
    ).values(),
  ];
}

export async function listConsignerConflicts(
  reader: CompanyReader,
  auctionIds: string[],
): Promise<ConsignerConflict[]> {
  return [...(await loadConsignersByCode(reader, auctionIds))]
    .map(([code, rows]) => ({
      code,
      consigners: groupByTerms(rows).map(getFirstItem),
    }))
    .filter(conflict => conflict.consigners.length > 1);
}

/** Partitions one code's `rows` into those that become one consigner, the retained row first. */
function resolveGroups(
  code: string,
  rows: StoredConsigner[],
  resolutions: ConsignerResolution[],
): StoredConsigner[][] {
  const groups = groupByTerms(rows);
  const resolution = resolutions.find(candidate => candidate.code === code);
  if (groups.length === 1 || resolution?.consignerId === null) return groups;

  const retainedRow = rows.find(row => row.id === resolution?.consignerId);
  if (!retainedRow)
    throw createApiError(
      "CONFLICT",
      `Consigner code ${code} has more than one name or commission. Choose which to keep.`,
    );
  return [[retainedRow, ...rows.filter(row => row !== retainedRow)]];
}

function findFreeCode(code: string, usedCodes: ReadonlySet<string>): string {
  for (let counter = 2; ; counter += 1) {
    const suffix = `-${counter}`;
    const candidate =
      truncateAtWord(code, MAX_CONSIGNER_CODE_LENGTH - suffix.length) + suffix;
    if (!usedCodes.has(candidate)) return candidate;
  }
}

function combineNotes(rows: StoredConsigner[]): string {
  const notes = new Set(rows.map(row => row.note).filter(Boolean));
  return truncateAtWord([...notes].join("\n"), MAX_CONSIGNER_NOTE_LENGTH);
}

/** Moves the sources' consigners to `auctionId`. Resolves to each duplicate's replacement id. */
export async function mergeConsigners(
  writer: CompanyWriter,
  sourceIds: string[],
  auctionId: string,
  resolutions: ConsignerResolution[],
): Promise<Map<string | null, string>> {
  const consignersByCode = await loadConsignersByCode(writer, sourceIds);
  const usedCodes = new Set(consignersByCode.keys());
  const replacementIds = new Map<string | null, string>();
  const updates: RowUpdate<"consigner">[] = [];

  for (const [sharedCode, rows] of consignersByCode) {
    for (const [index, group] of resolveGroups(
      sharedCode,
      rows,
      resolutions,
    ).entries()) {
      const retainedRow = getFirstItem(group);
      const code =
        index === 0 ? sharedCode : findFreeCode(sharedCode, usedCodes);
      usedCodes.add(code);
      updates.push({
        row: retainedRow,
        patch: { auctionId, code, note: combineNotes(group) },
      });
      for (const row of group.slice(1)) {
        replacementIds.set(row.id, retainedRow.id);
        updates.push({
          row,
          patch: { mergedIntoId: retainedRow.id, deletedAt: writer.timestamp },
        });
      }
    }
  }
  await writer.updateRows("consigner", updates);
  return replacementIds;
}
