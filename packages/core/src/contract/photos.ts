import { z } from "zod";

import { idSchema } from "../entities/base";
import { photoFieldsSchema, photoSchema } from "../entities/photo";
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGABYTES,
  mediaRequestSchema,
} from "../media";
import { createTextSchema } from "../text";
import {
  createListSchema,
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
  idInputSchema,
} from "./base";

const edgeLengthSchema = z.int().min(0).max(100_000);

export const createPhotoSchema = photoFieldsSchema
  .extend({
    id: idSchema,
    capturedAt: z.iso.datetime({ offset: true }).regex(/^[12]/),
    width: edgeLengthSchema,
    height: edgeLengthSchema,
    fingerprint: createTextSchema("The fingerprint", 300),
  })
  .partial()
  .extend({ lotId: idSchema });

export const uploadPhotoSchema = createPhotoSchema
  .pick({ id: true, lotId: true, capturedAt: true })
  .extend({
    file: z
      .file("Attach the photo as a file")
      .max(MAX_PHOTO_BYTES, `A photo can be up to ${MAX_PHOTO_MEGABYTES} MB`),
  });

export const photoContract = {
  list: defineRoute("GET", "/lots/{id}/photos", {
    permission: "company.read",
    summary: "List a lot's photos in order",
  })
    .input(idInputSchema)
    .output(createListSchema(photoSchema)),
  create: defineRoute("POST", "/lots/{lotId}/photos", {
    permission: "photo.edit",
    summary: "Create a photo's row ahead of its upload",
  })
    .input(createPhotoSchema)
    .output(photoSchema),
  upload: defineRoute("POST", "/photos", {
    permission: "photo.edit",
    summary: "Upload a photo's file, creating its row if there is none",
  })
    .input(uploadPhotoSchema)
    .output(photoSchema),
  update: defineRoute("PATCH", "/photos/{id}", {
    permission: "photo.edit",
    summary: "Crop, rotate, reorder or move a photo",
  })
    .input(createPatchSchema(photoFieldsSchema))
    .output(createPatchResultSchema(photoSchema)),
  delete: defineRoute("DELETE", "/photos/{id}", {
    permission: "photo.edit",
    summary: "Soft-delete a photo",
  })
    .input(idInputSchema)
    .output(photoSchema),
  restore: defineRoute("POST", "/photos/{id}/restore", {
    permission: "photo.edit",
    summary: "Restore a deleted photo",
  })
    .input(idInputSchema)
    .output(photoSchema),
  render: defineRoute("GET", "/media/{storageKey}", {
    permission: "company.read",
    summary: "Get a JPEG rendition of a stored photo",
  })
    .input(mediaRequestSchema)
    .output(z.file()),
};
