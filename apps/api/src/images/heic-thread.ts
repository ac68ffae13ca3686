import decodeHeic from "heic-decode";

export type RgbaImage = {
  width: number;
  height: number;
  data: Uint8ClampedArray;
};

export default function decodeHeicPixels(
  buffer: Uint8Array,
): Promise<RgbaImage> {
  return decodeHeic({ buffer });
}
