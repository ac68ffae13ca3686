import type { CompanyWriter } from "@/api/db/company-writer";
import { storeImage } from "@/api/images/image-store";
import type { MediaStore } from "@/api/services/media/media-store";

import { getCatalogFields } from "./catalog-fields";
import { SAMPLE_OBJECTS, type SampleObjectName } from "./objects";
import { SAMPLE_LOGINS } from "./sample-data";
import { renderStillLife } from "./still-life";

type SampleFolder = {
  objectNames: SampleObjectName[];
  children?: Record<string, SampleFolder>;
};

const SAMPLE_LIBRARY: SampleFolder = {
  objectNames: ["typewriter", "alarmClock", "trumpet", "lamp"],
  children: {
    Furniture: {
      objectNames: ["chest"],
      children: { Seating: { objectNames: ["chair", "sofa"] } },
    },
    Tableware: { objectNames: ["teapot", "vase", "kettle", "candlesticks"] },
  },
};

export async function seedLibrary(
  writer: CompanyWriter,
  media: MediaStore,
  { objectNames, children = {} }: SampleFolder = SAMPLE_LIBRARY,
  folderId: string | null = null,
): Promise<void> {
  for (const [index, objectName] of objectNames.entries()) {
    const sampleObject = SAMPLE_OBJECTS[objectName];
    const savedLot = await writer.insertRow("savedLot", {
      ...getCatalogFields(sampleObject),
      folderId,
      createdBy: SAMPLE_LOGINS.cataloger.name,
      useCount: index * 2,
    });
    const image = await storeImage(
      media,
      writer.companyId,
      await renderStillLife(sampleObject, "studio"),
    );
    await writer.insertRow("savedPhoto", {
      ...image,
      savedLotId: savedLot.id,
      sortKey: 1,
      uploadState: "uploaded",
      capturedAt: writer.timestamp,
    });
  }
  for (const [name, child] of Object.entries(children)) {
    const folder = await writer.insertRow("folder", {
      name,
      parentId: folderId,
    });
    await seedLibrary(writer, media, child, folder.id);
  }
}
