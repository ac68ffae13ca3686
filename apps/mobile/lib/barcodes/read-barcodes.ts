import { scanFromURLAsync } from "expo-camera";
import { Platform } from "react-native";

import type { Barcode, BarcodeFormat } from "./barcode";

/** The decoder is part of the app on phones. */
export async function preloadBarcodeReader(): Promise<void> {}

/** Scans for one format at a time, because a result's `type` is a platform constant. */
async function scanForFormat(
  uri: string,
  format: BarcodeFormat,
): Promise<Barcode[]> {
  if (Platform.OS === "ios" && format !== "qr") return [];
  const results = await scanFromURLAsync(uri, [format]);
  return results.map(({ data }) => ({ format, text: data }));
}

/** Reads the barcodes in the local image at `uri`. iOS finds only QR codes. */
export async function readBarcodes(
  uri: string,
  formats: readonly BarcodeFormat[],
): Promise<Barcode[]> {
  const barcodes = await Promise.all(
    formats.map(format => scanForFormat(uri, format)),
  );
  return barcodes.flat();
}
