import { z } from "zod";

import { cropSchema, rotationSchema } from "./photo-geometry";

export const MAX_PHOTO_MEGABYTES = 50;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 210;

/** Maximum edge length of each rendition, in pixels. */
export const RENDITION_EDGES = {
  thumbnail: 400,
  preview: 1024,
  screen: 2048,
  large: 3840,
  full: undefined,
};
export type RenditionSize = keyof typeof RENDITION_EDGES;

/** A stored master and the edit to render it with. */
export const imageReferenceSchema = z.object({
  storageKey: z.uuid(),
  rotation: rotationSchema,
  crop: cropSchema.nullable(),
});
export type ImageReference = z.infer<typeof imageReferenceSchema>;

export function buildMediaPath(
  { storageKey, rotation, crop }: ImageReference,
  size: RenditionSize,
): string {
  const cropParameter = crop
    ? `&crop=${crop.x}_${crop.y}_${crop.w}_${crop.h}`
    : "";
  return `/media/${storageKey}?size=${size}&rotation=${rotation}${cropParameter}`;
}

/** Parses the parameters that `buildMediaPath` writes. */
export const mediaRequestSchema = z.object({
  storageKey: z.uuid(),
  size: z.enum(Object.keys(RENDITION_EDGES) as RenditionSize[]).default("full"),
  rotation: z.coerce.number().pipe(rotationSchema).default(0),
  crop: z
    .string()
    .transform((text): unknown => {
      const [x, y, w, h] = text.split("_").map(Number);
      return { x, y, w, h };
    })
    .pipe(cropSchema)
    .nullable()
    .default(null),
});
