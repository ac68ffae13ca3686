import { z } from "zod";

import { FORMAT_NAMES } from "../platforms";
import { syncedRowSchema } from "./base";

export const IMPORT_TYPES = ["auction", "pickList", "unsold"] as const;
export type ImportType = (typeof IMPORT_TYPES)[number];

export const importJobSchema = syncedRowSchema.extend({
  /** Null until an import into a new auction is done. */
  auctionId: z.string().nullable(),
  /** The title of the target auction. */
  title: z.string(),
  type: z.enum(IMPORT_TYPES),
  platform: z.enum(FORMAT_NAMES),
  status: z.enum(["queued", "running", "done", "failed"]),
  counts: z.object({ lots: z.int(), photos: z.int(), errors: z.int() }),
  totalPhotoCount: z.int(),
  error: z.string().nullable(),
  createdAt: z.string(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const IMPORT_JOB_DEFAULTS = {
  status: "queued",
  counts: { lots: 0, photos: 0, errors: 0 },
  totalPhotoCount: 0,
  error: null,
} satisfies Partial<ImportJob>;

export function isImportActive({ status }: Pick<ImportJob, "status">): boolean {
  return status === "queued" || status === "running";
}
