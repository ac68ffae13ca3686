import { randomUUID } from "node:crypto";

import type { ImportRequest } from "@lotwright/core/contract/imports";
import type { ImportJob } from "@lotwright/core/entities/import-job";
import { createApiError } from "@lotwright/core/errors";
import { CATALOG_FORMATS } from "@lotwright/core/platforms";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { enqueueJob } from "@/api/jobs/job";
import type { MemberContext } from "@/api/procedures";

import { importJob } from "./import-job";
import { readImportInput } from "./prepare";
import { INPUT_FILENAME, stageFile } from "./staging";
import { getMappingError } from "./table/headers";

/** Parses the table, so that an unreadable one is refused at once, and queues the job. A repeated `id` returns its job. */
export async function startImport(
  context: MemberContext,
  {
    id = randomUUID(),
    title,
    ...request
  }: ImportRequest & { id?: string; title?: string },
): Promise<ImportJob> {
  const { type, platform, auctionId } = request;
  const auction = auctionId
    ? await getWritableAuction(context.reader, auctionId)
    : undefined;
  const input = await readImportInput(context.feeds, request);
  const mappingError = getMappingError(input.table.mapping, type);
  if (mappingError) throw createApiError("BAD_REQUEST", mappingError);

  const { companyId, memberId } = context.actor;
  const reference = { companyId, importId: id };
  await stageFile(
    context,
    reference,
    INPUT_FILENAME,
    Buffer.from(JSON.stringify(input)),
  );

  return context.runWrite(async writer => {
    const existingJob = await writer.findRow("importJob", id);
    if (existingJob) return existingJob;

    await enqueueJob(
      writer.database,
      importJob,
      { ...reference, memberId },
      { queueName: `import:${companyId}` },
    );
    return writer.insertRow("importJob", {
      id,
      type,
      platform,
      auctionId,
      title:
        auction?.title ?? title ?? `${CATALOG_FORMATS[platform].label} import`,
    });
  });
}
