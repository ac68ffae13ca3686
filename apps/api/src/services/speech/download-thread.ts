import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";

import { extract } from "tar";
import createBzip2Decoder from "unbzip2-stream";

export type DownloadInput = { url: string; outputDirectory: string };

/** Extracts the .tar.bz2 at `url`. `outputDirectory` exists only once it is complete. */
export default async function downloadArchive({
  url,
  outputDirectory,
}: DownloadInput): Promise<void> {
  const response = await fetch(url);
  if (!response.ok || !response.body)
    throw new Error(`GET ${url} responded with status ${response.status}`);

  await mkdir(dirname(outputDirectory), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${outputDirectory}.partial-`);
  try {
    await pipeline(
      response.body,
      createBzip2Decoder(),
      extract({
        cwd: temporaryDirectory,
        strip: 1,
        strict: true,
        preserveOwner: false,
      }),
    );
    await rename(temporaryDirectory, outputDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
