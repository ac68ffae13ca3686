import type { ApiOutputs } from "@lotwright/core/contract";
import { parseMarkerText } from "@lotwright/core/markers/marker-text";
import type { Barcode, BarcodeFormat } from "@/lib/barcodes/barcode";
import { readBarcodes } from "@/lib/barcodes/read-barcodes";
import { openBlob } from "@/lib/device/open-blob";
import { getEngine } from "@/lib/session/workspace";

export const MARKER_FORMATS: BarcodeFormat[] = ["qr"];

/** Returns null unless `barcodes` name exactly one lot. */
export function findMarkerLotNumber(
  barcodes: readonly Barcode[],
): string | null {
  const lotNumbers = barcodes.flatMap(
    ({ text }) => parseMarkerText(text) ?? [],
  );
  return new Set(lotNumbers).size > 1 ? null : (lotNumbers[0] ?? null);
}

export async function readQrMarker(uri: string): Promise<string | null> {
  return findMarkerLotNumber(await readBarcodes(uri, MARKER_FORMATS));
}

/** Sends the small copy at `uri` to the server's OCR. */
export async function readCardMarker(uri: string): Promise<string | null> {
  const { transport } = getEngine().adapters;
  const { lotNumber } = await transport.postMultipart<
    ApiOutputs["marker"]["read"]
  >("/markers", { file: await openBlob(uri) });
  return lotNumber;
}
