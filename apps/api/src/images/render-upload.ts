import { isApiError } from "@lotwright/core/errors";
import { IDENTITY_EDIT } from "@lotwright/core/photo-geometry";

import {
  createUnreadableImageError,
  prepareMaster,
  renderJpeg,
} from "./render";

/** Renders an upload that is analyzed but not stored, as an upright JPEG within `maxEdge`. */
export async function renderUpload(
  upload: Buffer,
  maxEdge: number,
): Promise<Buffer> {
  try {
    return await renderJpeg(
      await prepareMaster(upload),
      IDENTITY_EDIT,
      maxEdge,
    );
  } catch (error) {
    throw isApiError(error) ? error : createUnreadableImageError();
  }
}
