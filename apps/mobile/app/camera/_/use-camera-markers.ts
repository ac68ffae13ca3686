import { type RefObject, useState } from "react";

import { createApiError } from "@lotwright/core/errors";
import { MARKER_COPY_EDGE } from "@lotwright/core/markers/card-text";
import { formatCount } from "@lotwright/core/text";
import type {
  BarcodeScanning,
  ViewfinderHandle,
} from "@/components/camera/viewfinder-props";
import { requestChoice } from "@/components/ui/choice-dialog";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { findLotByNumber } from "@/lib/catalog/lot-actions";
import { playHapticTick } from "@/lib/device/haptics";
import type { LocalPhoto } from "@/lib/device/local-photo";
import {
  findMarkerLotNumber,
  MARKER_FORMATS,
  readCardMarker,
} from "@/lib/markers/read-marker";
import {
  createScaledCopy,
  deleteTemporaryImage,
} from "@/lib/photos/scaled-copy";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

import type { CaptureSession } from "./capture-session";
import { createMarkerDebouncer } from "./marker-debouncer";

type CameraMarkers = {
  barcodeScanning: BarcodeScanning;
  isReadingCard: boolean;
  readLotCard: () => void;
};

async function startMarkedLot(
  session: CaptureSession,
  lotNumber: string,
): Promise<void> {
  playHapticTick();
  const lot = findLotByNumber(session.auctionId, lotNumber);
  if (!lot) return session.startAtNumber({ lotNumber, isProvisional: false });

  const photoCount = getEngine().replica.listRows(
    "photo",
    "lotId",
    lot.id,
  ).length;
  const isCurrentLot = session.targetStore.getState().lotId === lot.id;
  if (photoCount === 0 || isCurrentLot) return session.startAtLot(lot.id);

  const choice = await requestChoice({
    title: createApiError("LOT_NUMBER_USED").message,
    message: `Lot ${lotNumber} already has ${formatCount(photoCount, "photo")}.`,
    choices: [
      { value: "sameLot", label: `Same item: add to lot ${lotNumber}` },
      { value: "nextLot", label: "Use another number" },
    ],
  });
  if (choice === "sameLot") await session.startAtLot(lot.id);
  if (choice === "nextLot") await session.startNextLot();
}

/** Starts lots from QR markers in view, and from cards that the server reads. */
export function useCameraMarkers(
  session: CaptureSession,
  viewfinderRef: RefObject<ViewfinderHandle | null>,
): CameraMarkers {
  const [isNewMarker] = useState(createMarkerDebouncer);

  const cardCommand = useOnlineCommand(
    async (_api, shot: Promise<LocalPhoto>) => {
      const { uri } = await createScaledCopy(
        { uri: (await shot).uri },
        MARKER_COPY_EDGE,
      );
      const lotNumber = await readCardMarker(uri).finally(() =>
        deleteTemporaryImage(uri),
      );
      if (lotNumber) await startMarkedLot(session, lotNumber);
      else
        showToast({
          message:
            "No lot card found. Fill the frame with a card that reads like “LOT 12”.",
          isError: true,
        });
    },
  );

  return {
    barcodeScanning: {
      formats: MARKER_FORMATS,
      onBarcodes(barcodes) {
        const lotNumber = findMarkerLotNumber(barcodes);
        if (lotNumber && isNewMarker(lotNumber, Date.now()))
          void startMarkedLot(session, lotNumber);
      },
    },
    isReadingCard: cardCommand.isPending,
    readLotCard() {
      if (viewfinderRef.current)
        cardCommand.mutate(viewfinderRef.current.takePhoto());
    },
  };
}
