import { z } from "zod";

export const idSchema = z.guid("That is not a valid ID").toLowerCase();

/** Fields of every synced row. A row with `deletedAt` is a tombstone. */
export const syncedRowSchema = z.object({
  id: z.string(),
  version: z.int(),
  updatedAt: z.string(),
  deletedAt: z.string().nullable(),
});
export type SyncedRow = z.infer<typeof syncedRowSchema>;
