import { groupItems } from "@lotwright/core/collections";
import type { Conflict } from "@lotwright/core/contract/base";
import { publishEvent } from "@/api/realtime/event-bus";

import { type CompanyWriter, pickChangedValues } from "./company-writer";
import type { StoredRow } from "./entity-tables";
import { overwrites } from "./schema/overwrites";

/** Shown as the editor of a field that the server itself last wrote. */
const SERVER_EDITOR_NAME = "Lotwright";

async function getEditorName(
  writer: CompanyWriter,
  memberId: string | null,
): Promise<string> {
  if (!memberId) return SERVER_EDITOR_NAME;
  return (await writer.getRow("member", memberId, { includeDeleted: true }))
    .name;
}

/**
 * Returns the fields in which `patch` replaces what another author wrote after
 * `baseVersion`, and stores a notice for each of those authors.
 */
export async function recordConflicts(
  writer: CompanyWriter,
  row: StoredRow,
  patch: object,
  baseVersion: number,
): Promise<Conflict[]> {
  const currentValues: Record<string, unknown> = row;
  const replacedWrites = Object.keys(pickChangedValues(row, patch)).flatMap(
    field => {
      const stamp = row.fieldStamps[field];
      return stamp &&
        stamp.version > baseVersion &&
        stamp.memberId !== writer.memberId
        ? [{ field, memberId: stamp.memberId }]
        : [];
    },
  );
  const conflicts: Conflict[] = [];

  for (const [memberId, writes] of groupItems(
    replacedWrites,
    write => write.memberId,
  )) {
    const editor = await getEditorName(writer, memberId);
    for (const { field } of writes)
      conflicts.push({ field, editor, replacedValue: currentValues[field] });
    if (!memberId) continue;

    await writer.database.insert(overwrites).values({
      memberId,
      overwrite: {
        entityId: row.id,
        auctionId: "auctionId" in row ? row.auctionId : null,
        lotNumber: "lotNumber" in row ? row.lotNumber : null,
        editor: await getEditorName(writer, writer.memberId),
        replacedValues: Object.fromEntries(
          writes.map(({ field }) => [field, currentValues[field]]),
        ),
      },
    });
    await publishEvent(writer.database, writer.companyId, {
      type: "overwrite.recorded",
      memberId,
    });
  }
  return conflicts;
}
