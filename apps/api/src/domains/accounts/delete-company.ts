import { eq, inArray } from "drizzle-orm";

import type { CompanyWriter } from "@/api/db/company-writer";
import { companies, members, users } from "@/api/db/schema/accounts";
import { enqueueJob, type Job } from "@/api/jobs/job";
import { publishEvent } from "@/api/realtime/event-bus";

/** The second pass removes files from requests that were in flight during the first. */
const MEDIA_DELETION_DELAYS_MS = [0, 15 * 60 * 1000];

export const deleteCompanyMediaJob: Job<{ companyId: string }> = {
  name: "delete_company_media",
  run: ({ media }, { companyId }) => media.deleteDirectory(companyId),
};

/** Permanently deletes a company's users, rows and photos. */
export async function deleteCompany({
  database,
  companyId,
}: CompanyWriter): Promise<void> {
  const userIds = database
    .select({ id: members.userId })
    .from(members)
    .where(eq(members.companyId, companyId));
  await database.delete(users).where(inArray(users.id, userIds));
  await database.delete(companies).where(eq(companies.id, companyId));
  for (const delayMs of MEDIA_DELETION_DELAYS_MS)
    await enqueueJob(
      database,
      deleteCompanyMediaJob,
      { companyId },
      { delayMs },
    );
  await publishEvent(database, companyId, { type: "sessions.revoked" });
}
