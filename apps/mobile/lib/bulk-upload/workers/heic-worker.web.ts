import decodeHeic from "heic-decode";

import { servePreviews } from "./serve-previews.web";

servePreviews(async file => {
  const buffer = new Uint8Array(await file.arrayBuffer());
  const { data, width, height } = await decodeHeic({ buffer });
  return createImageBitmap(
    new ImageData(new Uint8ClampedArray(data), width, height),
  );
});
