import type { ApiInputs } from "@lotwright/core/contract";
import type { SavedLotDetail } from "@lotwright/core/contract/library";
import {
  COMPANY_SCOPE,
  type EntityName,
  type Row,
} from "@lotwright/core/entities";

import { createTestLot, uploadTestPhoto } from "./test-catalog";
import type { TestUser } from "./test-users";

/** Saves a new lot that has one photo. */
export async function createTestSavedLot(
  user: TestUser,
  {
    folderId,
    ...fields
  }: Partial<ApiInputs["lot"]["create"]> & { folderId?: string } = {},
): Promise<SavedLotDetail> {
  const lot = await createTestLot(user, fields);
  await uploadTestPhoto(user, lot.id);
  return user.api.savedLot.save({ lotId: lot.id, folderId });
}

/** Lists the live rows of `entity` in the first page of the company scope. */
export async function listPulledRows(
  { api }: TestUser,
  entity: EntityName,
): Promise<Row[]> {
  const { records } = await api.sync.pull({ scope: COMPANY_SCOPE });
  return records
    .filter(record => record.entity === entity && !record.row.deletedAt)
    .map(record => record.row);
}
