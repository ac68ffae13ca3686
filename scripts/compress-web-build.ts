// Writes .br and .gz files beside each text and font asset, for the server to send as is.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

const WEB_DIRECTORY = "apps/mobile/dist";
const COMPRESSIBLE_FILE = /\.(js|css|ttf|wasm)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 8 } };

for (const relativePath of await readdir(WEB_DIRECTORY, { recursive: true })) {
  if (!COMPRESSIBLE_FILE.test(relativePath)) continue;
  const path = join(WEB_DIRECTORY, relativePath);
  const content = await readFile(path);
  await writeFile(`${path}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
}
