import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";

import { createThreadTask } from "@/api/threads/thread-task";

import type { DownloadInput } from "./download-thread";

export type ModelFiles = { encoder: string; decoder: string; tokens: string };

export type ModelOptions = {
  /** A model name such as "base.en", or a directory path with a separator. */
  model: string;
  downloadUrl: string;
  cacheDirectory: string;
};

// Decompressing bzip2 in JavaScript would block the event loop.
const downloadArchive = createThreadTask<DownloadInput, void>(
  new URL("./download-thread.ts", import.meta.url),
  1,
);

/** Prefers the int8 weights, which are faster on a CPU. */
async function findModelFiles(directory: string): Promise<ModelFiles> {
  const filenames = await readdir(directory);
  function findFile(...suffixes: string[]): string {
    const [filename] = suffixes.flatMap(suffix =>
      filenames.filter(name => name.endsWith(suffix)),
    );
    if (!filename)
      throw new Error(
        `${directory} has no file ending in ${suffixes.join(" or ")}`,
      );
    return join(directory, filename);
  }
  return {
    encoder: findFile("encoder.int8.onnx", "encoder.onnx"),
    decoder: findFile("decoder.int8.onnx", "decoder.onnx"),
    tokens: findFile("tokens.txt"),
  };
}

/** Locates the files of `model`, and downloads a named model that is not cached. */
export async function resolveModelFiles({
  model,
  downloadUrl,
  cacheDirectory,
}: ModelOptions): Promise<ModelFiles> {
  if (/[\\/]/.test(model)) return findModelFiles(model);

  const archiveName = `sherpa-onnx-whisper-${model}`;
  const outputDirectory = join(cacheDirectory, archiveName);
  if (!existsSync(outputDirectory))
    await downloadArchive({
      url: `${downloadUrl}/${archiveName}.tar.bz2`,
      outputDirectory,
    });
  return findModelFiles(outputDirectory);
}
