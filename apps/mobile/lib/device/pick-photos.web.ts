import { getDocumentAsync } from "expo-document-picker";

import type { LocalPhoto } from "./local-photo";

const ACCEPTED_TYPES = [
  "image/jpeg",
  "image/png",
  "image/webp",
  ".heic",
  ".heif",
];

function measurePhoto(uri: string): Promise<LocalPhoto> {
  return new Promise(resolve => {
    const image = new Image();
    const resolveSize = (): void =>
      resolve({ uri, width: image.naturalWidth, height: image.naturalHeight });
    image.onload = resolveSize;
    image.onerror = resolveSize;
    image.src = uri;
  });
}

/** Uses the document picker, since the image picker rejects HEIC in most browsers. */
export async function pickPhotos(): Promise<LocalPhoto[]> {
  const { assets } = await getDocumentAsync({
    type: ACCEPTED_TYPES,
    multiple: true,
    base64: false,
  });
  return Promise.all(assets?.map(asset => measurePhoto(asset.uri)) ?? []);
}
