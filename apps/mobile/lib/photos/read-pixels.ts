import { ImageManipulator } from "expo-image-manipulator";
import { decode } from "jpeg-js";

import type { RgbaPixels } from "@lotwright/core/crop/auto-crop";
import type { Size } from "@lotwright/core/photo-geometry";

import { saveJpeg } from "./save-jpeg";

/** Reads the image at `uri`, resized to `size`. The manipulator only exposes encoded files. */
export async function readPixels(uri: string, size: Size): Promise<RgbaPixels> {
  const { base64 } = await saveJpeg(
    ImageManipulator.manipulate(uri).resize(size),
    { base64: true },
  );
  const jpeg = Uint8Array.from(atob(base64 ?? ""), character =>
    character.charCodeAt(0),
  );
  return decode(jpeg, { useTArray: true });
}
