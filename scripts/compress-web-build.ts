// Writes a .gz file beside each text and font asset, for the server to send as is.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

const WEB_DIRECTORY = "apps/mobile/dist";
const COMPRESSIBLE_FILE = /\.(js|css|ttf|wasm)$/;

for (const relativePath of await readdir(WEB_DIRECTORY, { recursive: true })) {
  if (!COMPRESSIBLE_FILE.test(relativePath)) continue;
  const path = join(WEB_DIRECTORY, relativePath);
  await writeFile(`${path}.gz`, gzipSync(await readFile(path), { level: 9 }));
}
