import { drawScaledImage } from "@/lib/photos/canvas.web";

const PREVIEW_QUALITY = 0.8;

export type PreviewRequest = { uri: string; maxEdge: number };

/** Answers each `PreviewRequest` on its port: a JPEG, or null if decoding fails. */
export function servePreviews(
  decodeImage: (file: Blob) => Promise<ImageBitmap>,
): void {
  self.onmessage = async ({ data, ports }: MessageEvent<PreviewRequest>) => {
    const jpeg = await drawScaledImage(
      data.uri,
      data.maxEdge,
      decodeImage,
    ).then(
      ({ canvas }) =>
        canvas.convertToBlob({ type: "image/jpeg", quality: PREVIEW_QUALITY }),
      () => null,
    );
    ports[0]?.postMessage(jpeg);
  };
  self.postMessage("ready");
}
