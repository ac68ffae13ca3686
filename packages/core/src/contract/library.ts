import { z } from "zod";

import { idSchema } from "../entities/base";
import {
  BATCH_SIZE_MESSAGE,
  folderFieldsSchema,
  folderSchema,
  MAX_LIBRARY_BATCH_SIZE,
  savedLotSchema,
  savedPhotoSchema,
  snapshotSchema,
} from "../entities/library";
import { lotSchema } from "../entities/lot";
import { photoFieldsSchema } from "../entities/photo";
import {
  createListSchema,
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
  idInputSchema,
  listInputSchema,
} from "./base";
import { createPhotoSchema, uploadPhotoSchema } from "./photos";

const permission = "library.manage";

const idBatchSchema = z
  .array(idSchema)
  .min(1, "Choose at least one lot")
  .max(MAX_LIBRARY_BATCH_SIZE, BATCH_SIZE_MESSAGE)
  .overwrite(ids => [...new Set(ids)]);

const COPY_COUNT_MESSAGE = `Enter a number of copies from 1 to ${MAX_LIBRARY_BATCH_SIZE}`;

export const copyCountSchema = z
  .int(COPY_COUNT_MESSAGE)
  .min(1, COPY_COUNT_MESSAGE)
  .max(MAX_LIBRARY_BATCH_SIZE, COPY_COUNT_MESSAGE);

const folderIdSchema = idSchema.nullable();

const savedLotDetailSchema = savedLotSchema.extend({
  snapshot: snapshotSchema,
  photoKeys: z.array(z.string()),
});
export type SavedLotDetail = z.infer<typeof savedLotDetailSchema>;

export const folderContract = {
  list: defineRoute("GET", "/folders", {
    permission,
    summary: "List the library's folders",
  })
    .input(listInputSchema)
    .output(createListSchema(folderSchema)),
  create: defineRoute("POST", "/folders", {
    permission,
    summary: "Create a folder",
  })
    .input(
      folderFieldsSchema.extend({
        id: idSchema.optional(),
        parentId: folderIdSchema.optional(),
      }),
    )
    .output(folderSchema),
  update: defineRoute("PATCH", "/folders/{id}", {
    permission,
    summary: "Rename or move a folder",
  })
    .input(createPatchSchema(folderFieldsSchema))
    .output(createPatchResultSchema(folderSchema)),
  delete: defineRoute("DELETE", "/folders/{id}", {
    permission,
    summary: "Soft-delete a folder. By default its contents move up.",
  })
    .input(
      idInputSchema.extend({
        contents: z.enum(["moveUp", "delete"]).optional(),
      }),
    )
    .output(folderSchema),
  restore: defineRoute("POST", "/folders/{id}/restore", {
    permission,
    summary: "Restore a folder and the contents that were deleted with it",
  })
    .input(idInputSchema)
    .output(folderSchema),
};

export const savedLotContract = {
  list: defineRoute("GET", "/saved-lots", {
    permission,
    summary: "List the saved lots, newest first",
  })
    .input(listInputSchema)
    .output(createListSchema(savedLotDetailSchema)),
  save: defineRoute("POST", "/saved-lots", {
    permission,
    summary: "Save a snapshot of a lot and its photos",
  })
    .input(
      z.object({
        id: idSchema.optional(),
        lotId: idSchema,
        folderId: folderIdSchema.optional(),
      }),
    )
    .output(savedLotDetailSchema),
  saveBatch: defineRoute("POST", "/saved-lots/batch", {
    permission,
    summary: "Save several lots atomically",
  })
    .input(
      z.object({
        lotIds: idBatchSchema,
        folderId: folderIdSchema.optional(),
        overwrite: z
          .boolean()
          .optional()
          .describe(
            "Updates a lot's existing saved lot, in its current folder.",
          ),
      }),
    )
    .output(createListSchema(savedLotSchema)),
  duplicate: defineRoute("POST", "/saved-lots/duplicate", {
    permission,
    summary: "Duplicate saved lots within their folders",
  })
    .input(z.object({ savedLotIds: idBatchSchema }))
    .output(createListSchema(savedLotSchema)),
  copy: defineRoute("POST", "/saved-lots/copy", {
    permission,
    summary: "Copy saved lots into an auction atomically",
  })
    .input(
      z
        .object({
          auctionId: idSchema,
          savedLotIds: idBatchSchema,
          copyCount: copyCountSchema.optional(),
        })
        .refine(
          ({ savedLotIds, copyCount = 1 }) =>
            savedLotIds.length * copyCount <= MAX_LIBRARY_BATCH_SIZE,
          BATCH_SIZE_MESSAGE,
        ),
    )
    .output(createListSchema(lotSchema)),
  update: defineRoute("PATCH", "/saved-lots/{id}", {
    permission,
    summary: "Edit or move a saved lot",
  })
    .input(
      createPatchSchema(
        snapshotSchema.extend({
          folderId: folderIdSchema,
          snapshot: snapshotSchema.partial(),
        }),
      ),
    )
    .output(createPatchResultSchema(savedLotDetailSchema)),
  delete: defineRoute("DELETE", "/saved-lots/{id}", {
    permission,
    summary: "Soft-delete a saved lot",
  })
    .input(idInputSchema)
    .output(savedLotSchema),
  restore: defineRoute("POST", "/saved-lots/{id}/restore", {
    permission,
    summary: "Restore a deleted saved lot",
  })
    .input(idInputSchema)
    .output(savedLotSchema),
};

export const savedPhotoContract = {
  create: defineRoute("POST", "/saved-lots/{savedLotId}/photos", {
    permission,
    summary: "Create a saved photo's row ahead of its upload",
  })
    .input(
      createPhotoSchema.omit({ lotId: true }).extend({ savedLotId: idSchema }),
    )
    .output(savedPhotoSchema),
  upload: defineRoute("POST", "/saved-photos", {
    permission,
    summary: "Upload a saved photo's file",
  })
    .input(uploadPhotoSchema.pick({ file: true }).extend(idInputSchema.shape))
    .output(savedPhotoSchema),
  update: defineRoute("PATCH", "/saved-photos/{id}", {
    permission,
    summary: "Crop, rotate or reorder a saved photo",
  })
    .input(createPatchSchema(photoFieldsSchema.omit({ lotId: true })))
    .output(createPatchResultSchema(savedPhotoSchema)),
  delete: defineRoute("DELETE", "/saved-photos/{id}", {
    permission,
    summary: "Soft-delete a saved photo",
  })
    .input(idInputSchema)
    .output(savedPhotoSchema),
  restore: defineRoute("POST", "/saved-photos/{id}/restore", {
    permission,
    summary: "Restore a deleted saved photo",
  })
    .input(idInputSchema)
    .output(savedPhotoSchema),
};
