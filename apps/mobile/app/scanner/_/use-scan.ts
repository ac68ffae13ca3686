import { useRef, useState } from "react";

import { type ParsedBarcode, parseBarcode } from "@lotwright/core/barcode";
import type { LookupResult } from "@lotwright/core/contract/lookup";
import { ConnectionError, getErrorMessage } from "@/lib/api/errors";
import { updateLot } from "@/lib/catalog/lot-actions";
import { playHapticTick } from "@/lib/device/haptics";
import { getEngine } from "@/lib/session/workspace";

/** How long a code must be out of view before the camera reads it again. */
const RESCAN_DELAY_MS = 2000;

type ScanOutcome = Omit<LookupResult, "status"> & {
  status: LookupResult["status"] | "loading" | "offline";
};
export type Scan = ScanOutcome & { barcode: ParsedBarcode };

type ScanSession = {
  scan: Scan | null;
  /** A code in view that has already become a lot on this visit. */
  repeatedBarcode: ParsedBarcode | null;
  startScan(barcode: ParsedBarcode): Promise<void>;
  handleCameraCode(text: string): void;
  dismissScan(): void;
  completeScan(barcode: ParsedBarcode): void;
};

async function lookUpCode(code: string): Promise<ScanOutcome> {
  const engine = getEngine();
  try {
    await engine.flushOutbox();
    return await engine.adapters.transport.api.lookup.find({ code });
  } catch (error) {
    engine.handleRequestError(error);
    return error instanceof ConnectionError
      ? { status: "offline", alternatives: [] }
      : {
          status: "unavailable",
          message: getErrorMessage(error),
          alternatives: [],
        };
  }
}

function saveCodeIfEmpty(
  lotId: string | undefined,
  { code, type }: ParsedBarcode,
): void {
  const lot = getEngine().replica.findLiveRow("lot", lotId);
  if (lot && !lot.barcode)
    void updateLot(lot, { barcode: code, barcodeType: type });
}

/** Handles one code at a time. A code without a match is saved on `lotId` at once. */
export function useScan(lotId: string | undefined): ScanSession {
  const [scan, setScan] = useState<Scan | null>(null);
  const [repeatedBarcode, setRepeatedBarcode] = useState<ParsedBarcode | null>(
    null,
  );
  // Refs, because the camera reports codes faster than React renders.
  const activeBarcode = useRef<ParsedBarcode | null>(null);
  const lastDetection = useRef({ code: "", timeMs: 0 });
  const completedCodes = useRef(new Set<string>());

  async function startScan(barcode: ParsedBarcode): Promise<void> {
    activeBarcode.current = barcode;
    playHapticTick();
    setRepeatedBarcode(null);
    setScan({ barcode, status: "loading", alternatives: [] });
    const outcome = await lookUpCode(barcode.code);
    if (activeBarcode.current !== barcode) return;
    if (!outcome.item) saveCodeIfEmpty(lotId, barcode);
    setScan({ barcode, ...outcome });
  }

  function handleCameraCode(text: string): void {
    const barcode = parseBarcode(text);
    const { code } = barcode;
    if (activeBarcode.current && activeBarcode.current.code !== code) return;

    const isStillInView =
      code === lastDetection.current.code &&
      Date.now() - lastDetection.current.timeMs < RESCAN_DELAY_MS;
    lastDetection.current = { code, timeMs: Date.now() };
    if (activeBarcode.current || isStillInView) return;
    if (completedCodes.current.has(code)) setRepeatedBarcode(barcode);
    else void startScan(barcode);
  }

  function dismissScan(): void {
    activeBarcode.current = null;
    setScan(null);
  }

  function completeScan({ code }: ParsedBarcode): void {
    completedCodes.current.add(code);
    dismissScan();
  }

  return {
    scan,
    repeatedBarcode,
    startScan,
    handleCameraCode,
    dismissScan,
    completeScan,
  };
}
