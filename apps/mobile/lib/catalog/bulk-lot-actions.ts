import type { Lot, LotFields } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { getEngine } from "@/lib/session/workspace";
import { showUndoToast } from "@/lib/toast";

import { updateLot } from "./lot-actions";

/** Sets one field on all `lots`. Undo restores each lot's own previous value. */
export function setLotsField<Field extends keyof LotFields>(
  lots: Lot[],
  field: Field,
  value: Lot[Field],
  message: string,
): void {
  const changedLots = lots.filter(lot => lot[field] !== value);
  for (const lot of changedLots) void updateLot(lot, { [field]: value });
  showUndoToast(message, () => {
    for (const lot of changedLots) void updateLot(lot, { [field]: lot[field] });
  });
}

export function canApproveLot(lot: Lot): boolean {
  return lot.title.trim() !== "";
}

export function deleteLots(lots: Lot[]): void {
  const { mutations } = getEngine();
  for (const lot of lots) void mutations.deleteRow("lot", lot.id);
  showUndoToast(`${formatCount(lots.length, "lot")} deleted`, () => {
    for (const lot of lots) void mutations.restoreRow("lot", lot.id);
  });
}
