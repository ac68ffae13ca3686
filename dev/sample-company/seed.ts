import { eq } from "drizzle-orm";

import { AI_TEXT_FIELDS } from "@lotwright/core/entities/lot";
import type { CompanyWriter, RowPatch } from "@/api/db/company-writer";
import { runWrite } from "@/api/db/run-write";
import { users } from "@/api/db/schema/accounts";
import { registerCompany } from "@/api/domains/accounts/authentication";
import { hashPassword } from "@/api/domains/accounts/passwords";
import { createLot } from "@/api/domains/lots/commands";
import { createPhoto } from "@/api/domains/photos/commands";
import { storeImage } from "@/api/images/image-store";
import type { ServerContext } from "@/api/server-context";
import type { MediaStore } from "@/api/services/media/media-store";

import { insertMember } from "../insert-member";
import { getCatalogFields } from "./catalog-fields";
import { SAMPLE_OBJECTS } from "./objects";
import type { SampleObject } from "./objects/sample-object";
import {
  SAMPLE_AUCTIONS,
  SAMPLE_COMPANY_NAME,
  SAMPLE_CONSIGNERS,
  SAMPLE_LOGINS,
  SAMPLE_PASSWORD,
  type SampleAuction,
} from "./sample-data";
import { seedLibrary } from "./seed-library";
import { renderStillLife } from "./still-life";

const DAY_MS = 24 * 60 * 60 * 1000;

function buildLotPatch(
  sampleObject: SampleObject,
  index: number,
  sample: SampleAuction,
): RowPatch<"lot"> {
  if (index >= sample.approvedCount + sample.draftCount) return {};
  const result: RowPatch<"lot"> =
    index % 5 === 4
      ? { saleResult: "unsold" }
      : {
          saleResult: "sold",
          hammerPrice: String(sampleObject.estimateLow + 10 * (index % 4)),
        };

  return {
    ...getCatalogFields(sampleObject),
    location: `Bay ${1 + (index % 3)}`,
    aiStatus: "done",
    aiFields: [...AI_TEXT_FIELDS],
    isAiSample: true,
    isApproved: index < sample.approvedCount,
    ...(sample.fields.status === "closed" && result),
  };
}

async function seedAuction(
  writer: CompanyWriter,
  media: MediaStore,
  sample: SampleAuction,
): Promise<void> {
  const saleDate = new Date(Date.now() + sample.daysUntilSale * DAY_MS)
    .toISOString()
    .slice(0, 10);
  const { id: auctionId } = await writer.insertRow("auction", {
    ...sample.fields,
    saleDate,
    createdAt: new Date().toISOString(),
  });
  const consigners = await writer.insertRows(
    "consigner",
    SAMPLE_CONSIGNERS.map(consigner => ({ ...consigner, auctionId })),
  );

  for (const [index, objectName] of sample.objectNames.entries()) {
    const sampleObject = SAMPLE_OBJECTS[objectName];
    const lot = await createLot(writer, {
      auctionId,
      consignerId: consigners[index % consigners.length]?.id,
    });
    await writer.updateRow(
      "lot",
      lot,
      buildLotPatch(sampleObject, index, sample),
    );

    const images = await Promise.all(
      sample.viewNames.map(async viewName =>
        storeImage(
          media,
          writer.companyId,
          await renderStillLife(sampleObject, viewName),
        ),
      ),
    );
    for (const image of images)
      await createPhoto(writer, {
        ...image,
        lotId: lot.id,
        uploadState: "uploaded",
      });
  }
  for (const title of sample.titlesWithoutPhotos)
    await createLot(writer, { auctionId, title });
}

/** Creates the sample company in one transaction, unless it already exists. */
export async function seedSampleCompany({
  database,
  media,
}: ServerContext): Promise<void> {
  if (await database.$count(users, eq(users.email, SAMPLE_LOGINS.admin.email)))
    return;

  await database.transaction(async transaction => {
    const { member } = await registerCompany(transaction, {
      ...SAMPLE_LOGINS.admin,
      companyName: SAMPLE_COMPANY_NAME,
      password: SAMPLE_PASSWORD,
    });
    await runWrite(
      transaction,
      { companyId: member.companyId, memberId: member.id },
      async writer => {
        for (const role of ["cataloger", "photographer"] as const) {
          await insertMember(writer, {
            ...SAMPLE_LOGINS[role],
            role,
            passwordHash: await hashPassword(SAMPLE_PASSWORD),
          });
        }
        for (const sample of SAMPLE_AUCTIONS)
          await seedAuction(writer, media, sample);
        await seedLibrary(writer, media);
      },
    );
  });
}
