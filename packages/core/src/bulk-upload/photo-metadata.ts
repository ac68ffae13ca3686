import ExifReader, { type ExpandedTags } from "exifreader";

import type { Size } from "../photo-geometry";
import { type CaptureTime, parseCaptureTime } from "./capture-time";

/** Covers a JPEG's EXIF segment, which is at most 64 KiB, and its frame header. */
const HEADER_BYTE_COUNT = 80 * 1024;
const SUPPORTED_FILE_TYPES = ["jpeg", "png", "webp", "heic"];
const FIRST_TRANSPOSED_ORIENTATION = 5;

export type ByteSource = {
  byteCount: number;
  /** Reads up to `byteCount` bytes from the start of the file. */
  readBytes: (byteCount: number) => Promise<ArrayBuffer>;
};

/** The size is upright, or 0 if the header does not state it. */
export type PhotoMetadata = Size & { captureTime: CaptureTime | null };

async function readTags(
  file: ByteSource,
  byteCount: number,
): Promise<ExpandedTags> {
  return ExifReader.load(await file.readBytes(byteCount), {
    expanded: true,
    excludeTags: {
      xmp: true,
      icc: true,
      mpf: true,
      makerNotes: true,
      thumbnail: true,
    },
  });
}

function getCaptureTime({ exif }: ExpandedTags): CaptureTime | null {
  return parseCaptureTime(
    exif?.DateTimeOriginal?.description,
    exif?.SubSecTimeOriginal?.description,
    exif?.OffsetTimeOriginal?.description,
  );
}

function getUprightSize({ file, pngFile, exif }: ExpandedTags): Size {
  const width = (pngFile ?? file)?.["Image Width"]?.value ?? 0;
  const height = (pngFile ?? file)?.["Image Height"]?.value ?? 0;
  const isTransposed =
    Number(exif?.Orientation?.value) >= FIRST_TRANSPOSED_ORIENTATION;
  return isTransposed ? { width: height, height: width } : { width, height };
}

/** Reads metadata without decoding pixels. Rejects if `file` is not a supported image. */
export async function readPhotoMetadata(
  file: ByteSource,
): Promise<PhotoMetadata> {
  const headerTags = await readTags(file, HEADER_BYTE_COUNT);
  const fileType = headerTags.file?.FileType?.value ?? "unknown";
  if (!SUPPORTED_FILE_TYPES.includes(fileType))
    throw new Error(`Unsupported file type: ${fileType}`);

  // The other formats may store EXIF after the pixel data.
  const isHeaderSufficient =
    fileType === "jpeg" || getCaptureTime(headerTags) !== null;
  const tags = isHeaderSufficient
    ? headerTags
    : await readTags(file, file.byteCount);
  return { ...getUprightSize(tags), captureTime: getCaptureTime(tags) };
}
