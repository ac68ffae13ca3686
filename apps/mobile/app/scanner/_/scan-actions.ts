import type { ParsedBarcode } from "@lotwright/core/barcode";
import type { LookupItem } from "@lotwright/core/contract/lookup";
import type { Lot, LotFields } from "@lotwright/core/entities/lot";
import { requestChoice } from "@/components/ui/choice-dialog";
import {
  createLot,
  getNextLotNumber,
  updateLot,
} from "@/lib/catalog/lot-actions";
import { showToast } from "@/lib/toast";

const REPLACEABLE_FIELDS = ["title", "description", "barcode"] as const;

function buildLotFields(
  { code, type }: ParsedBarcode,
  item: LookupItem | undefined,
): Partial<LotFields> {
  return {
    barcode: code,
    barcodeType: type,
    ...(item?.title && { title: item.title }),
    ...(item?.description && { description: item.description }),
  };
}

export async function createScannedLot(
  auctionId: string,
  barcode: ParsedBarcode,
  item: LookupItem | undefined,
): Promise<void> {
  const lotNumber = getNextLotNumber(auctionId);
  await createLot(
    auctionId,
    { lotNumber, isProvisional: true },
    buildLotFields(barcode, item),
  );
  showToast({ message: `Lot ${lotNumber} added` });
}

/** Asks before it replaces anything. Resolves to false if the user dismisses the question. */
export async function applyScanToLot(
  lot: Lot,
  barcode: ParsedBarcode,
  item: LookupItem | undefined,
): Promise<boolean> {
  const patch = buildLotFields(barcode, item);
  const replacedFields = REPLACEABLE_FIELDS.filter(
    field => lot[field] && patch[field] && lot[field] !== patch[field],
  );

  if (replacedFields.length > 0) {
    const choice = await requestChoice({
      title: `Replace the ${replacedFields.join(" and ")}?`,
      message: `Lot ${lot.lotNumber}${lot.title && `, “${lot.title}”,`} already has its own. Empty fields are filled either way.`,
      choices: [
        { value: "replace", label: "Replace" },
        { value: "keep", label: "Keep what is there" },
      ],
    });
    if (choice === null) return false;
    if (choice === "keep")
      for (const field of replacedFields) delete patch[field];
  }
  if (!patch.barcode) delete patch.barcodeType;
  await updateLot(lot, patch);
  showToast({ message: `Applied to lot ${lot.lotNumber}` });
  return true;
}
