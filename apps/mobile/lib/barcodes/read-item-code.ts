import type { ApiOutputs } from "@lotwright/core/contract";
import { openBlob } from "@/lib/device/open-blob";
import { getEngine } from "@/lib/session/workspace";

import type { BarcodeFormat } from "./barcode";
import { readBarcodes } from "./read-barcodes";

export const ITEM_BARCODE_FORMATS: BarcodeFormat[] = [
  "ean13",
  "upc_a",
  "code128",
];

/** Reads an item's barcode from a photo: on the device, or else on the server, which iOS needs. */
export async function readItemCode(uri: string): Promise<string | null> {
  const [barcode] = await readBarcodes(uri, ITEM_BARCODE_FORMATS);
  if (barcode) return barcode.text;

  const { transport } = getEngine().adapters;
  const { code } = await transport.postMultipart<
    ApiOutputs["lookup"]["readPhoto"]
  >("/barcodes", {
    file: await openBlob(uri),
  });
  return code;
}
