import { eq } from "drizzle-orm";

import { comparePhotos } from "@lotwright/core/entities/photo";
import type { CompanyReader } from "@/api/db/company-reader";
import type { StoredRow } from "@/api/db/entity-tables";
import { photos } from "@/api/db/schema/photos";

export async function listLotPhotos(
  reader: CompanyReader,
  lotId: string,
): Promise<StoredRow<"photo">[]> {
  const lotPhotos = await reader.listRows("photo", eq(photos.lotId, lotId));
  return lotPhotos.sort(comparePhotos);
}
