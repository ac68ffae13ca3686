import { getFirstItem } from "@lotwright/core/collections";
import type { ApiInputs, ApiOutputs } from "@lotwright/core/contract";
import type { SavedLot } from "@lotwright/core/entities/library";
import type { CompanyWriter } from "@/api/db/company-writer";
import { recordConflicts } from "@/api/db/conflicts";
import { assertValidEstimate } from "@/api/domains/lots/commands";

import {
  assertFolderExists,
  getSavedLotDetails,
  resolveLiveFolderId,
} from "./queries";

export async function updateSavedLot(
  writer: CompanyWriter,
  { id, baseVersion, snapshot, ...fields }: ApiInputs["savedLot"]["update"],
): Promise<ApiOutputs["savedLot"]["update"]> {
  const patch = { ...snapshot, ...fields };
  const savedLot = await writer.getRow("savedLot", id, {
    includeDeleted: true,
  });
  assertValidEstimate({ ...savedLot, ...patch });
  await assertFolderExists(writer, patch.folderId);

  const conflicts = await recordConflicts(writer, savedLot, patch, baseVersion);
  const updatedLot = await writer.updateRow("savedLot", savedLot, patch);
  return {
    ...getFirstItem(await getSavedLotDetails(writer, [updatedLot])),
    conflicts,
  };
}

export async function restoreSavedLot(
  writer: CompanyWriter,
  id: string,
): Promise<SavedLot> {
  const savedLot = await writer.getRow("savedLot", id, {
    includeDeleted: true,
  });
  return writer.updateRow("savedLot", savedLot, {
    folderId: await resolveLiveFolderId(writer, savedLot.folderId),
    deletedAt: null,
  });
}

export async function deleteSavedLot(
  writer: CompanyWriter,
  id: string,
): Promise<SavedLot> {
  return writer.deleteRow(
    "savedLot",
    await writer.getRow("savedLot", id, { includeDeleted: true }),
  );
}
