import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Without this override, zxing-wasm fetches its binary from a CDN.
const wasmPath = createRequire(import.meta.url).resolve(
  "zxing-wasm/reader/zxing_reader.wasm",
);
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer },
});

export default async function decodeBarcode(
  jpeg: Uint8Array,
): Promise<string | null> {
  const [result] = await readBarcodes(jpeg, {
    formats: ["EAN13", "UPCA", "Code128"],
  });
  return result?.text ?? null;
}
