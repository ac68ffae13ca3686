import { z } from "zod";

import { roleSchema } from "../permissions";
import { syncedRowSchema } from "./base";

export const INVITE_LIFETIME_DAYS = 7;
const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 24 * 60 * 60 * 1000;

export const memberSchema = syncedRowSchema.extend({
  companyId: z.string(),
  userId: z.string().nullable(),
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  status: z.enum(["invited", "active", "removed"]),
  invitedAt: z.string(),
  /** Null until the mail server has accepted the latest invite. */
  inviteSentAt: z.string().nullable(),
  /** Why the latest invite could not be mailed. */
  inviteError: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export function isInviteExpired(invitedAt: string): boolean {
  return Date.now() - Date.parse(invitedAt) > INVITE_LIFETIME_MS;
}

/** True if no one else in `members` is an active administrator. */
export function isSoleAdmin(
  member: Member,
  members: readonly Member[],
): boolean {
  return (
    member.role === "admin" &&
    !members.some(
      ({ id, role, status }) =>
        id !== member.id && role === "admin" && status === "active",
    )
  );
}
