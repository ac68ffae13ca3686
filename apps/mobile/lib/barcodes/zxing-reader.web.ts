import { Asset } from "expo-asset";
import {
  prepareZXingModule,
  purgeZXingModule,
  readBarcodes,
} from "zxing-wasm/reader";

import type { Barcode, BarcodeFormat } from "./barcode";

const ZXING_FORMATS = {
  qr: "QRCode",
  ean13: "EAN13",
  ean8: "EAN8",
  upc_a: "UPCA",
  upc_e: "UPCE",
  code128: "Code128",
} as const;

// Without this override, zxing-wasm fetches its binary from a CDN.
const overrides = {
  locateFile: (): string =>
    Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri,
};

/** Loads the binary once. A failed load is not cached. */
export async function loadDecoder(): Promise<void> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw error;
  }
}

export async function decodePixels(
  pixels: ImageData,
  formats: readonly BarcodeFormat[],
): Promise<Barcode[]> {
  await loadDecoder();
  const results = await readBarcodes(pixels, {
    formats: formats.map(format => ZXING_FORMATS[format]),
  });
  return results.flatMap(result => {
    const format = formats.find(name => ZXING_FORMATS[name] === result.format);
    return format ? { format, text: result.text } : [];
  });
}
