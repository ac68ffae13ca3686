import { isApiError } from "@lotwright/core/errors";
import {
  findCardLotNumber,
  type TextLine,
} from "@lotwright/core/markers/card-text";
import { IDENTITY_EDIT } from "@lotwright/core/photo-geometry";
import {
  createUnreadableImageError,
  prepareMaster,
  readUprightSize,
  renderJpeg,
} from "@/api/images/render";
import { createThreadTask } from "@/api/threads/thread-task";

const OCR_EDGE = 640;

const recognizeText = createThreadTask<Uint8Array, TextLine[]>(
  new URL("./ocr-thread.ts", import.meta.url),
  1,
);

async function renderOcrInput(upload: Buffer): Promise<Buffer> {
  try {
    return await renderJpeg(
      await prepareMaster(upload),
      IDENTITY_EDIT,
      OCR_EDGE,
    );
  } catch (error) {
    throw isApiError(error) ? error : createUnreadableImageError();
  }
}

/** Resolves to the number on a "LOT n" card, or to null for an ordinary photo. */
export async function readCardLotNumber(
  upload: Buffer,
): Promise<string | null> {
  const jpeg = await renderOcrInput(upload);
  return findCardLotNumber(
    await recognizeText(jpeg),
    await readUprightSize(jpeg),
  );
}
