import type { Conflict } from "@lotwright/core/contract/base";

import { type CompanyWriter, pickChangedValues } from "./company-writer";
import type { StoredRow } from "./entity-tables";

/** Shown as the editor of a field that the server itself last wrote. */
const SERVER_EDITOR_NAME = "Lotwright";

/** Lists the fields in which `patch` replaces what another author wrote after `baseVersion`. */
export async function listConflicts(
  writer: CompanyWriter,
  row: StoredRow,
  patch: object,
  baseVersion: number,
): Promise<Conflict[]> {
  const currentValues: Record<string, unknown> = row;
  const conflicts: Conflict[] = [];

  for (const field of Object.keys(pickChangedValues(row, patch))) {
    const stamp = row.fieldStamps[field];
    if (
      !stamp ||
      stamp.version <= baseVersion ||
      stamp.memberId === writer.memberId
    )
      continue;

    const editor = stamp.memberId
      ? await writer.findRow("member", stamp.memberId, { includeDeleted: true })
      : undefined;
    conflicts.push({
      field,
      editor: editor?.name ?? SERVER_EDITOR_NAME,
      replacedValue: currentValues[field],
    });
  }
  return conflicts;
}
