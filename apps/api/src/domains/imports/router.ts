import { eq } from "drizzle-orm";

import type { ApiOutputs } from "@lotwright/core/contract";
import { formatCsv } from "@lotwright/core/csv";
import { PLATFORMS } from "@lotwright/core/platforms";
import type { CompanyReader } from "@/api/db/company-reader";
import { importReports } from "@/api/db/schema/imports";
import { createCsvFile } from "@/api/domains/exports/csv-file";
import { listAuctionLots } from "@/api/domains/lots/queries";
import { memberProcedures } from "@/api/procedures";

import { updateActiveImport } from "./import-job";
import { previewImport, readImportInput } from "./prepare";
import { relistLots } from "./relist";
import { listRelistings } from "./relistings";
import { getStagedImageFilename, stageFile } from "./staging";
import { startImport } from "./start-import";

const procedures = memberProcedures.importJob;

async function getImportReport(
  reader: CompanyReader,
  importId: string,
): Promise<ApiOutputs["importJob"]["get"]> {
  const job = await reader.getRow("importJob", importId);
  const [report] = await reader.database
    .select()
    .from(importReports)
    .where(eq(importReports.importJobId, job.id));
  return { ...job, problems: report?.problems ?? [] };
}

export const importRouter = {
  listFeeds: procedures.listFeeds.handler(({ context }) => ({
    platforms: PLATFORMS.filter(platform => context.feeds[platform]),
  })),

  stageImage: procedures.stageImage.handler(
    async ({ context, input: { uploadKey, filename, file } }) => {
      await stageFile(
        context,
        { companyId: context.actor.companyId, importId: uploadKey },
        getStagedImageFilename(filename),
        new Uint8Array(await file.arrayBuffer()),
      );
      return { filename };
    },
  ),

  preview: procedures.preview.handler(async ({ context, input }) =>
    previewImport(context.reader, await readImportInput(context.feeds, input)),
  ),

  start: procedures.start.handler(({ context, input }) =>
    startImport(context, input),
  ),

  get: procedures.get.handler(({ context, input }) =>
    getImportReport(context.reader, input.id),
  ),

  stop: procedures.stop.handler(({ context, input }) =>
    context.runWrite(writer =>
      updateActiveImport(writer, input.id, {
        status: "failed",
        error: "The import was stopped",
      }),
    ),
  ),

  getErrorsCsv: procedures.getErrorsCsv.handler(async ({ context, input }) => {
    const { title, problems } = await getImportReport(context.reader, input.id);
    const csv = formatCsv([
      ["Row", "Problem"],
      ...problems.map(({ rowNumber, message }) => [rowNumber, message]),
    ]);
    return createCsvFile(csv, title, "import-errors.csv");
  }),

  listRelistings: procedures.listRelistings.handler(
    async ({ context: { reader }, input }) => ({
      items: await listRelistings(
        reader,
        await listAuctionLots(reader, input.id),
      ),
      nextCursor: null,
    }),
  ),

  relistLots: procedures.relistLots.handler(async ({ context, input }) => ({
    items: await relistLots(context, input.lotIds, input.auctionId),
    nextCursor: null,
  })),
};
