import { useStore } from "zustand";

import type { Lot } from "@lotwright/core/entities/lot";
import type { Photo } from "@lotwright/core/entities/photo";
import { useReplica, useRow, useRows } from "@/lib/sync/hooks";

import type { CaptureSession } from "./capture-session";

export type CaptureTargetView = {
  /** Undefined until the first shot creates the lot. */
  lot: Lot | undefined;
  lotNumber: string;
  photos: readonly Photo[];
  canAdvance: boolean;
};

export function useCaptureTarget(session: CaptureSession): CaptureTargetView {
  const { lotId, isFillingExistingLots = false } = useStore(
    session.targetStore,
  );
  const lot = useRow("lot", lotId);
  const photos = useRows("photo", "lotId", lot?.id ?? "");
  const lotNumber = useReplica(
    () => lot?.lotNumber ?? session.getNewLotNumber().lotNumber,
  );
  return {
    lot,
    lotNumber,
    photos,
    canAdvance: photos.length > 0 || isFillingExistingLots,
  };
}
