// An image whose colors are its coordinates: red grows with x and green with y.
// The colors of any rendition therefore tell which region it shows, and how rotated.
import sharp, { type Sharp } from "sharp";

import type { Crop, Rotation } from "@lotwright/core/photo-geometry";

const WIDTH = 1200;
const HEIGHT = 900;

/** Clockwise from the top left. */
const SAMPLE_POINTS = [
  [0.2, 0.2],
  [0.8, 0.2],
  [0.8, 0.8],
  [0.2, 0.8],
] as const;

/** How a camera stores an upright scene under each EXIF orientation. sharp mirrors before it rotates. */
const STORAGE_TRANSFORMS = {
  1: image => image,
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flop().rotate(270),
  6: image => image.rotate(270),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(90),
} satisfies Record<number, (image: Sharp) => Sharp>;

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export function createCoordinateImage(
  orientation: keyof typeof STORAGE_TRANSFORMS = 1,
): Promise<Buffer> {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    pixels[index * 3] = Math.round(((index % WIDTH) / WIDTH) * 255);
    pixels[index * 3 + 1] = Math.round((index / WIDTH / HEIGHT) * 255);
  }
  const image = sharp(pixels, {
    raw: { width: WIDTH, height: HEIGHT, channels: 3 },
  });
  return STORAGE_TRANSFORMS[orientation](image)
    .withMetadata({ orientation })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/**
 * Returns how far `rendition` is from showing `uprightCrop` rotated by
 * `rotation`, as a fraction of the image's edge.
 */
export async function measureRegionError(
  rendition: Buffer,
  uprightCrop: Crop,
  rotation: Rotation,
): Promise<number> {
  const { data, info } = await sharp(rendition)
    .rotate(-rotation)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const errors = SAMPLE_POINTS.flatMap(([x, y]) => {
    const offset =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) *
      info.channels;
    return [
      data.readUInt8(offset) / 255 - (uprightCrop.x + x * uprightCrop.w),
      data.readUInt8(offset + 1) / 255 - (uprightCrop.y + y * uprightCrop.h),
    ];
  });
  return Math.max(...errors.map(Math.abs));
}
