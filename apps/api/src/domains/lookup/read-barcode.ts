import { renderUpload } from "@/api/images/render-upload";
import { createThreadTask } from "@/api/threads/thread-task";

const MAX_IMAGE_EDGE = 2048;

const decodeBarcode = createThreadTask<Uint8Array, string | null>(
  new URL("./barcode-thread.ts", import.meta.url),
  1,
);

export async function readBarcode(file: Blob): Promise<string | null> {
  const upload = Buffer.from(await file.arrayBuffer());
  return decodeBarcode(await renderUpload(upload, MAX_IMAGE_EDGE));
}
