// The only module that uses sharp, so that all renditions agree on geometry.
import sharp, { type Metadata, type Sharp } from "sharp";

import { type ApiError, createApiError } from "@lotwright/core/errors";
import { MAX_PHOTO_MEGAPIXELS } from "@lotwright/core/media";
import {
  getRenderPlan,
  getRotatedSize,
  type PhotoEdit,
  type Size,
} from "@lotwright/core/photo-geometry";
import { createThreadTask } from "@/api/threads/thread-task";

import type { RgbaImage } from "./heic-thread";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "heif"];
const FULL_SIZE_QUALITY = 92;
const RESIZED_QUALITY = 82;
const HEIC_TRANSCODE_QUALITY = 96;

const decodeHeicPixels = createThreadTask<Uint8Array, RgbaImage>(
  new URL("./heic-thread.ts", import.meta.url),
  2,
);

function openImage(bytes: Buffer): Sharp {
  // Cameras often write JPEGs that decode correctly but raise warnings.
  return sharp(bytes, {
    failOn: "error",
    limitInputPixels: false,
  });
}

export function createUnreadableImageError(): ApiError {
  return createApiError(
    "BAD_REQUEST",
    "This file is damaged, or is not a JPEG, PNG, WebP or HEIC photo",
  );
}

/** Inserts an APP2 segment after SOI; sharp would convert the pixels to the profile. */
function attachIccProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const header = Buffer.from("\xff\xe2\0\0ICC_PROFILE\0\x01\x01", "latin1");
  header.writeUInt16BE(header.length - 2 + profile.length, 2);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    header,
    profile,
    jpeg.subarray(2),
  ]);
}

async function transcodeHeic(heic: Buffer, { icc }: Metadata): Promise<Buffer> {
  const { data, width, height } = await decodeHeicPixels(heic);
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: "white" })
    .jpeg({ quality: HEIC_TRANSCODE_QUALITY })
    .toBuffer();
  return icc ? attachIccProfile(jpeg, icc) : jpeg;
}

/** Validates an upload and returns the master to store: itself, or a JPEG for HEIC. */
export async function prepareMaster(upload: Buffer): Promise<Buffer> {
  const metadata = await openImage(upload).metadata();
  if (!ACCEPTED_FORMATS.includes(metadata.format))
    throw createUnreadableImageError();
  if (metadata.width * metadata.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw createApiError(
      "PAYLOAD_TOO_LARGE",
      `A photo can have up to ${MAX_PHOTO_MEGAPIXELS} megapixels`,
    );
  }
  return metadata.compression === "hevc"
    ? transcodeHeic(upload, metadata)
    : upload;
}

export async function readUprightSize(image: Buffer): Promise<Size> {
  return (await openImage(image).metadata()).autoOrient;
}

/** Renders an upright sRGB JPEG on white, without metadata, within `maxEdge`. */
export async function renderJpeg(
  source: Buffer,
  edit: PhotoEdit,
  maxEdge?: number,
): Promise<Buffer> {
  const { scaledSize, region } = getRenderPlan(
    await readUprightSize(source),
    edit,
    maxEdge,
  );

  // sharp runs this as resize, orient, rotate, extract. In any other call order,
  // it rotates first and the JPEG decoder cannot shrink on load.
  return openImage(source)
    .resize({ ...getRotatedSize(scaledSize, edit.rotation), fit: "fill" })
    .rotate(edit.rotation)
    .extract(region)
    .autoOrient()
    .flatten({ background: "white" })
    .jpeg({ quality: maxEdge ? RESIZED_QUALITY : FULL_SIZE_QUALITY })
    .toBuffer();
}

/** True if `image` is already an upright sRGB JPEG within `maxEdge`. */
export async function isExportReadyJpeg(
  image: Buffer,
  maxEdge = Number.POSITIVE_INFINITY,
): Promise<boolean> {
  const {
    format,
    space,
    icc,
    orientation = 1,
    width,
    height,
  } = await openImage(image).metadata();
  const isSrgb = space === "srgb" && (!icc || icc.includes("sRGB IEC61966"));
  return (
    format === "jpeg" &&
    isSrgb &&
    orientation === 1 &&
    Math.max(width, height) <= maxEdge
  );
}
