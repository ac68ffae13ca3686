import { hash } from "node:crypto";

import { enqueueJob, type Job } from "@/api/jobs/job";
import type { ServerContext } from "@/api/server-context";

const STAGING_RETENTION_MS = 24 * 60 * 60 * 1000;

export type ImportReference = { companyId: string; importId: string };

export const INPUT_FILENAME = "input.json";

export function getStagingDirectory({
  companyId,
  importId,
}: ImportReference): string {
  return `${companyId}/imports/${importId}`;
}

/** Hashes `imageName`, so that user input never becomes part of a path. */
export function getStagedImageFilename(imageName: string): string {
  return hash("sha256", imageName);
}

/** Deletes the files of an import that was never started. */
export const deleteStagedFilesJob: Job<ImportReference> = {
  name: "delete-staged-import-files",
  run: ({ media }, reference) =>
    media.deleteDirectory(getStagingDirectory(reference)),
};

export async function stageFile(
  { database, media }: ServerContext,
  reference: ImportReference,
  filename: string,
  bytes: Uint8Array,
): Promise<void> {
  const directory = getStagingDirectory(reference);
  await enqueueJob(database, deleteStagedFilesJob, reference, {
    jobKey: directory,
    delayMs: STAGING_RETENTION_MS,
  });
  await media.writeObject(`${directory}/${filename}`, bytes);
}

export function readStagedFile(
  { media }: ServerContext,
  reference: ImportReference,
  filename: string,
): Promise<Buffer | null> {
  return media.readObject(`${getStagingDirectory(reference)}/${filename}`);
}
