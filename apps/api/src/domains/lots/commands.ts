import { deriveAuthorshipPatch } from "@lotwright/core/authorship";
import type { ApiInputs, ApiOutputs } from "@lotwright/core/contract";
import { resolveLotDefaults } from "@lotwright/core/entities/auction";
import type { Lot } from "@lotwright/core/entities/lot";
import { createApiError } from "@lotwright/core/errors";
import { getEstimateError } from "@lotwright/core/money";
import type { CompanyWriter } from "@/api/db/company-writer";
import { recordConflicts } from "@/api/db/conflicts";
import type { StoredRow } from "@/api/db/entity-tables";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { resolveConsignerId } from "@/api/domains/consigners/queries";

import { chooseLotNumber, claimLotNumber } from "./numbering";
import { getWritableLot } from "./queries";

export function assertValidEstimate(lot: Partial<Lot>): void {
  const estimateError = getEstimateError(lot);
  if (estimateError) throw createApiError("BAD_REQUEST", estimateError);
}

export async function createLot(
  writer: CompanyWriter,
  { lotNumber, fallbackLotNumber, ...fields }: ApiInputs["lot"]["create"],
): Promise<StoredRow<"lot">> {
  const auction = await getWritableAuction(writer, fields.auctionId);
  assertValidEstimate(fields);
  const defaults = resolveLotDefaults(auction, fields);
  defaults.consignerId &&= await resolveConsignerId(
    writer,
    defaults.consignerId,
    auction.id,
  );

  const choice = await chooseLotNumber(writer, auction, {
    lotNumber,
    fallbackLotNumber,
  });
  const numberColumns = await claimLotNumber(writer, auction, choice.lotNumber);
  return writer.insertRow("lot", {
    ...fields,
    ...defaults,
    ...choice,
    ...numberColumns,
  });
}

export async function updateLot(
  writer: CompanyWriter,
  { id, baseVersion, ...patch }: ApiInputs["lot"]["update"],
): Promise<ApiOutputs["lot"]["update"]> {
  const { lot, auction } = await getWritableLot(writer, id);
  assertValidEstimate({ ...lot, ...patch });
  patch.consignerId &&= await resolveConsignerId(
    writer,
    patch.consignerId,
    auction.id,
  );

  const conflicts = await recordConflicts(writer, lot, patch, baseVersion);
  const numberColumns = patch.lotNumber
    ? await claimLotNumber(writer, auction, patch.lotNumber)
    : {};
  const updatedLot = await writer.updateRow("lot", lot, {
    ...patch,
    ...numberColumns,
    ...deriveAuthorshipPatch(lot, patch),
  });
  return { ...updatedLot, conflicts };
}

export async function deleteLot(
  writer: CompanyWriter,
  lotId: string,
): Promise<StoredRow<"lot">> {
  const { lot } = await getWritableLot(writer, lotId);
  return writer.deleteRow("lot", lot);
}

export async function restoreLot(
  writer: CompanyWriter,
  { id, lotNumber }: ApiInputs["lot"]["restore"],
): Promise<StoredRow<"lot">> {
  const { lot, auction } = await getWritableLot(writer, id);
  const numberColumns = await claimLotNumber(
    writer,
    auction,
    lotNumber ?? lot.lotNumber,
  );
  return writer.updateRow("lot", lot, { ...numberColumns, deletedAt: null });
}
