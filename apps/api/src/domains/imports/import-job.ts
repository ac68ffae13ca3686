import {
  type ImportJob,
  isImportActive,
} from "@lotwright/core/entities/import-job";
import { createApiError, isApiError } from "@lotwright/core/errors";
import { CompanyReader } from "@/api/db/company-reader";
import type { CompanyWriter, RowPatch } from "@/api/db/company-writer";
import { runWrite } from "@/api/db/run-write";
import { importReports } from "@/api/db/schema/imports";
import { translateError } from "@/api/http/translate-error";
import type { Job } from "@/api/jobs/job";
import type { ServerContext } from "@/api/server-context";

import { PhotoImporter } from "./photo-importer";
import type { ImportInput } from "./plan";
import { planImport } from "./prepare";
import {
  getStagingDirectory,
  type ImportReference,
  INPUT_FILENAME,
  readStagedFile,
} from "./staging";

const PROGRESS_INTERVAL_MS = 1000;

type ImportPayload = ImportReference & { memberId: string };

/** Applies `patch` unless the import has already ended. */
export async function updateActiveImport(
  writer: CompanyWriter,
  importId: string,
  patch: RowPatch<"importJob">,
): Promise<ImportJob> {
  const job = await writer.getRow("importJob", importId);
  return isImportActive(job) ? writer.updateRow("importJob", job, patch) : job;
}

/** Plans again under the company lock, and writes everything in one transaction. */
async function commitImport(
  writer: CompanyWriter,
  importId: string,
  input: ImportInput,
  photoImporter: PhotoImporter,
): Promise<void> {
  const job = await writer.getRow("importJob", importId);
  if (!isImportActive(job)) throw createApiError("CONFLICT");

  const plan = await planImport(writer, input);
  const problems = [...plan.problems, ...photoImporter.problems].sort(
    (left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0),
  );
  await writer.database
    .insert(importReports)
    .values({ importJobId: importId, problems });
  const counts = {
    lots: plan.acceptedRows.length,
    photos: 0,
    errors: problems.length,
  };
  if (counts.lots === 0) {
    await writer.updateRow("importJob", job, {
      status: "failed",
      error: "No row of this file could be imported",
      counts,
    });
    return;
  }

  const platform = job.platform === "standard" ? null : job.platform;
  const auction = input.auctionId
    ? await writer.getRow("auction", input.auctionId)
    : await writer.insertRow("auction", {
        title: job.title,
        platform,
        source: platform ?? "manual",
        externalId: input.externalId,
      });
  await plan.writeRows(writer, auction);
  counts.photos = await photoImporter.insertRows(
    writer,
    auction.id,
    plan.photos,
  );
  await writer.updateRow("importJob", job, {
    status: "done",
    auctionId: auction.id,
    counts,
  });
}

async function runImport(
  context: ServerContext,
  payload: ImportPayload,
  photoImporter: PhotoImporter,
  signal: AbortSignal,
): Promise<void> {
  const { database } = context;
  const inputBytes = await readStagedFile(context, payload, INPUT_FILENAME);
  if (!inputBytes)
    throw createApiError("NOT_FOUND", "The uploaded file has expired");
  const input: ImportInput = JSON.parse(inputBytes.toString());

  const hasImages =
    input.imageNames.length > 0 || input.table.mapping.includes("images");
  const reader = new CompanyReader(database, payload.companyId);
  const photos = hasImages ? (await planImport(reader, input)).photos : [];
  let lastReportTime = 0;

  async function reportProgress(photoCount: number): Promise<void> {
    signal.throwIfAborted();
    if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
    lastReportTime = Date.now();
    const job = await runWrite(database, payload, writer =>
      updateActiveImport(writer, payload.importId, {
        status: "running",
        totalPhotoCount: photos.length,
        counts: { lots: 0, photos: photoCount, errors: 0 },
      }),
    );
    if (!isImportActive(job)) throw createApiError("CONFLICT");
  }

  await reportProgress(0);
  await photoImporter.storeImages(photos, reportProgress);
  await runWrite(database, payload, writer =>
    commitImport(writer, payload.importId, input, photoImporter),
  );
}

export const importJob: Job<ImportPayload> = {
  name: "run-import",
  async run(context, payload, signal) {
    const { database, media, logger } = context;
    const reader = new CompanyReader(database, payload.companyId);
    const photoImporter = new PhotoImporter(context, payload);
    try {
      if (await reader.findRow("importJob", payload.importId))
        await runImport(context, payload, photoImporter, signal);
    } catch (error) {
      if (error === signal.reason) {
        // The server is shutting down, and the job runs again after the restart.
        await photoImporter.deleteImages();
        throw error;
      }
      const { message } = translateError(error, logger);
      const job = await runWrite(database, payload, writer =>
        updateActiveImport(writer, payload.importId, {
          status: "failed",
          error: message,
        }),
      );
      // After a connection error the commit may have succeeded.
      if (job.status === "failed" || isApiError(error))
        await photoImporter.deleteImages();
    }
    await media.deleteDirectory(getStagingDirectory(payload));
  },
};
