import { z } from "zod";

import { roleSchema } from "../permissions";
import { syncedRowSchema } from "./base";

export const memberSchema = syncedRowSchema.extend({
  companyId: z.string(),
  userId: z.string().nullable(),
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  status: z.enum(["invited", "active", "removed"]),
  invitedAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;
