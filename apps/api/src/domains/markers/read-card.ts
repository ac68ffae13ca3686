import {
  findCardLotNumber,
  type TextLine,
} from "@lotwright/core/markers/card-text";
import { readUprightSize } from "@/api/images/render";
import { renderUpload } from "@/api/images/render-upload";
import { createThreadTask } from "@/api/threads/thread-task";

const OCR_EDGE = 640;

const recognizeText = createThreadTask<Uint8Array, TextLine[]>(
  new URL("./ocr-thread.ts", import.meta.url),
  1,
);

/** Resolves to the number on a "LOT n" card, or to null for an ordinary photo. */
export async function readCardLotNumber(
  upload: Buffer,
): Promise<string | null> {
  const jpeg = await renderUpload(upload, OCR_EDGE);
  return findCardLotNumber(
    await recognizeText(jpeg),
    await readUprightSize(jpeg),
  );
}
