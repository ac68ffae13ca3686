import { getFirstItem } from "@lotwright/core/collections";
import { SAVED_LOT_COMPARATORS } from "@lotwright/core/library/tree";
import { paginateItems } from "@/api/http/pagination";
import { memberProcedures } from "@/api/procedures";

import { copyToAuction } from "./copy";
import {
  createFolder,
  deleteFolder,
  restoreFolder,
  updateFolder,
} from "./folders";
import { getSavedLotDetails } from "./queries";
import { duplicateSavedLots, saveLots } from "./save";
import { deleteSavedLot, restoreSavedLot, updateSavedLot } from "./saved-lots";
import {
  createSavedPhoto,
  deleteSavedPhoto,
  restoreSavedPhoto,
  updateSavedPhoto,
  uploadSavedPhoto,
} from "./saved-photos";

const { folder, savedLot, savedPhoto } = memberProcedures;

export const folderRouter = {
  list: folder.list.handler(async ({ context, input }) => {
    const folders = await context.reader.listRows("folder");
    folders.sort(
      (left, right) =>
        left.name.localeCompare(right.name) || left.id.localeCompare(right.id),
    );
    return paginateItems(folders, input.cursor);
  }),

  create: folder.create.handler(({ context, input }) =>
    context.runWrite(writer => createFolder(writer, input)),
  ),

  update: folder.update.handler(({ context, input }) =>
    context.runWrite(writer => updateFolder(writer, input)),
  ),

  delete: folder.delete.handler(({ context, input }) =>
    context.runWrite(writer => deleteFolder(writer, input)),
  ),

  restore: folder.restore.handler(({ context, input }) =>
    context.runWrite(writer => restoreFolder(writer, input.id)),
  ),
};

export const savedLotRouter = {
  list: savedLot.list.handler(async ({ context: { reader }, input }) => {
    const savedLots = await reader.listRows("savedLot");
    const page = paginateItems(
      savedLots.sort(SAVED_LOT_COMPARATORS.newest),
      input.cursor,
    );
    return { ...page, items: await getSavedLotDetails(reader, page.items) };
  }),

  save: savedLot.save.handler(
    async ({ context, input: { lotId, ...fields } }) => {
      const savedLots = await saveLots(context, { ...fields, lotIds: [lotId] });
      return getFirstItem(await getSavedLotDetails(context.reader, savedLots));
    },
  ),

  saveBatch: savedLot.saveBatch.handler(async ({ context, input }) =>
    paginateItems(await saveLots(context, input)),
  ),

  duplicate: savedLot.duplicate.handler(async ({ context, input }) =>
    paginateItems(await duplicateSavedLots(context, input.savedLotIds)),
  ),

  copy: savedLot.copy.handler(async ({ context, input }) =>
    paginateItems(await copyToAuction(context, input)),
  ),

  update: savedLot.update.handler(({ context, input }) =>
    context.runWrite(writer => updateSavedLot(writer, input)),
  ),

  delete: savedLot.delete.handler(({ context, input }) =>
    context.runWrite(writer => deleteSavedLot(writer, input.id)),
  ),

  restore: savedLot.restore.handler(({ context, input }) =>
    context.runWrite(writer => restoreSavedLot(writer, input.id)),
  ),
};

export const savedPhotoRouter = {
  create: savedPhoto.create.handler(({ context, input }) =>
    context.runWrite(writer => createSavedPhoto(writer, input)),
  ),

  upload: savedPhoto.upload.handler(({ context, input }) =>
    uploadSavedPhoto(context, input),
  ),

  update: savedPhoto.update.handler(({ context, input }) =>
    context.runWrite(writer => updateSavedPhoto(writer, input)),
  ),

  delete: savedPhoto.delete.handler(({ context, input }) =>
    context.runWrite(writer => deleteSavedPhoto(writer, input.id)),
  ),

  restore: savedPhoto.restore.handler(({ context, input }) =>
    context.runWrite(writer => restoreSavedPhoto(writer, input.id)),
  ),
};
