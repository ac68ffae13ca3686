import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const WASM_PATH = createRequire(import.meta.url).resolve(
  "zxing-wasm/writer/zxing_writer.wasm",
);

/** Renders a 640×480 JPEG of a barcode on white. */
export async function renderBarcodePhoto(
  text: string,
  format: "EAN13" | "Code128",
): Promise<Buffer> {
  const wasmBinary = new Uint8Array(await readFile(WASM_PATH)).buffer;
  prepareZXingModule({ overrides: { wasmBinary } });
  const { svg } = await writeBarcode(text, { format, scale: 3 });
  return sharp({
    create: { width: 640, height: 480, channels: 3, background: "white" },
  })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
}
