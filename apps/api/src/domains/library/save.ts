import { eq, inArray } from "drizzle-orm";

import { groupItems } from "@lotwright/core/collections";
import type { ApiInputs } from "@lotwright/core/contract";
import {
  type PhotoContent,
  photoContentSchema,
  type SavedLot,
  snapshotSchema,
} from "@lotwright/core/entities/library";
import type { Lot } from "@lotwright/core/entities/lot";
import { comparePhotos } from "@lotwright/core/entities/photo";
import { SAVED_LOT_COMPARATORS } from "@lotwright/core/library/tree";
import type { CompanyWriter } from "@/api/db/company-writer";
import { savedLots } from "@/api/db/schema/library";
import { photos } from "@/api/db/schema/photos";
import { ImageCopier } from "@/api/images/image-copier";
import type { MemberContext } from "@/api/procedures";

import { scheduleUploadAttachment } from "./attach-uploads-job";
import {
  assertFolderExists,
  getCopySources,
  listSavedPhotos,
  resolveLiveFolderId,
} from "./queries";

/** Inserts `photoCopies` in order. One without a file waits for its source's upload. */
async function insertSavedPhotos(
  writer: CompanyWriter,
  savedLotId: string,
  photoCopies: (PhotoContent & { id: string })[],
): Promise<void> {
  const insertedPhotos = await writer.insertRows(
    "savedPhoto",
    photoCopies.map((photo, index) => ({
      ...photoContentSchema.parse(photo),
      savedLotId,
      sortKey: index + 1,
      sourcePhotoId: photo.storageKey ? null : photo.id,
    })),
  );
  // The upload may have committed after the source row was read.
  for (const { sourcePhotoId } of insertedPhotos)
    if (sourcePhotoId) await scheduleUploadAttachment(writer, sourcePhotoId);
}

/** Rewrites the text of the lot's newest saved lot, if any, and deletes its photos. */
async function overwriteSnapshot(
  writer: CompanyWriter,
  lot: Lot,
): Promise<SavedLot | undefined> {
  const candidates = await writer.listRows(
    "savedLot",
    eq(savedLots.sourceLotId, lot.id),
  );
  const [savedLot] = candidates.sort(SAVED_LOT_COMPARATORS.newest);
  if (!savedLot) return undefined;

  for (const photo of await listSavedPhotos(writer, [savedLot.id]))
    await writer.deleteRow("savedPhoto", photo);
  return writer.updateRow("savedLot", savedLot, snapshotSchema.parse(lot));
}

/** `id` is the new row's id, and requires `lotIds` to have one element. */
type SaveRequest = ApiInputs["savedLot"]["saveBatch"] & { id?: string };

export async function saveLots(
  context: MemberContext,
  { id, lotIds, folderId, overwrite }: SaveRequest,
): Promise<SavedLot[]> {
  const { reader, actor } = context;
  const member = await reader.getRow("member", actor.memberId);
  const lots = await reader.getRows("lot", lotIds);
  const sourcePhotos = await reader.listRows(
    "photo",
    inArray(photos.lotId, lotIds),
  );
  const copier = new ImageCopier(context);
  const photoCopiesByLotId = groupItems(
    sourcePhotos.sort(comparePhotos).map(photo => copier.planCopy(photo)),
    photo => photo.lotId,
  );

  return copier.commitWrite(async writer => {
    await assertFolderExists(writer, folderId);
    const results: SavedLot[] = [];
    for (const lot of lots) {
      const overwrittenLot = overwrite
        ? await overwriteSnapshot(writer, lot)
        : undefined;
      const savedLot =
        overwrittenLot ??
        (await writer.insertRow("savedLot", {
          ...snapshotSchema.parse(lot),
          id,
          folderId,
          sourceLotId: lot.id,
          createdBy: member.name,
        }));
      await insertSavedPhotos(
        writer,
        savedLot.id,
        photoCopiesByLotId.get(lot.id) ?? [],
      );
      results.push(savedLot);
    }
    return results;
  });
}

export async function duplicateSavedLots(
  context: MemberContext,
  savedLotIds: string[],
): Promise<SavedLot[]> {
  const { reader, actor } = context;
  const member = await reader.getRow("member", actor.memberId);
  const copier = new ImageCopier(context);
  const copies = (await getCopySources(reader, savedLotIds)).map(source => ({
    savedLot: source.savedLot,
    photoCopies: source.photos.map(photo => copier.planCopy(photo)),
  }));

  return copier.commitWrite(async writer => {
    const duplicates: SavedLot[] = [];
    for (const { savedLot, photoCopies } of copies) {
      const duplicate = await writer.insertRow("savedLot", {
        ...snapshotSchema.parse(savedLot),
        folderId: await resolveLiveFolderId(writer, savedLot.folderId),
        createdBy: member.name,
      });
      await insertSavedPhotos(writer, duplicate.id, photoCopies);
      duplicates.push(duplicate);
    }
    return duplicates;
  });
}
