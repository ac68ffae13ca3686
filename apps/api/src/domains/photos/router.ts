import { paginateItems } from "@/api/http/pagination";
import { readRendition } from "@/api/images/image-store";
import { memberProcedures } from "@/api/procedures";

import {
  createPhoto,
  deletePhoto,
  restorePhoto,
  updatePhoto,
} from "./commands";
import { listLotPhotos } from "./queries";
import { uploadPhoto } from "./upload";

const procedures = memberProcedures.photo;

export const photoRouter = {
  list: procedures.list.handler(async ({ context, input }) => {
    const lot = await context.reader.getRow("lot", input.id);
    return paginateItems(await listLotPhotos(context.reader, lot.id));
  }),

  create: procedures.create.handler(({ context, input }) =>
    context.runWrite(writer => createPhoto(writer, input)),
  ),

  upload: procedures.upload.handler(({ context, input }) =>
    uploadPhoto(context, input),
  ),

  update: procedures.update.handler(({ context, input }) =>
    context.runWrite(writer => updatePhoto(writer, input)),
  ),

  delete: procedures.delete.handler(({ context, input }) =>
    context.runWrite(writer => deletePhoto(writer, input.id)),
  ),

  restore: procedures.restore.handler(({ context, input }) =>
    context.runWrite(writer => restorePhoto(writer, input.id)),
  ),

  render: procedures.render.handler(
    async ({ context, input: { size, ...image } }) => {
      const jpeg = await readRendition(
        context.media,
        context.actor.companyId,
        image,
        size,
      );
      // The URL names the master and the edit, so its content never changes.
      context.resHeaders?.set(
        "cache-control",
        "private, max-age=1209600, immutable",
      );
      return new File([new Uint8Array(jpeg)], `${size}.jpg`, {
        type: "image/jpeg",
      });
    },
  ),
};
