import { and, eq } from "drizzle-orm";

import { isInviteExpired } from "@lotwright/core/entities/member";
import { createApiError } from "@lotwright/core/errors";
import type { Database } from "@/api/db/connection";
import type { StoredRow } from "@/api/db/entity-tables";
import { members } from "@/api/db/schema/accounts";
import { inviteTokens } from "@/api/db/schema/link-tokens";
import { generateToken, hashToken } from "@/api/domains/accounts/tokens";

const REFUSAL_MESSAGES = {
  used: "This invite was already used. Sign in instead.",
  revoked: "This invite was revoked. Ask your administrator for a new one.",
  replaced:
    "A newer invite replaced this one. Use the link in the latest email.",
  expired: "This invite has expired. Ask your administrator to resend it.",
};

/** Closes the member's earlier tokens, so that at most one is open. */
export async function createInviteToken(
  database: Database,
  memberId: string,
): Promise<string> {
  await closeInviteTokens(database, memberId, "replaced");
  const token = generateToken();
  await database
    .insert(inviteTokens)
    .values({ tokenHash: hashToken(token), memberId });
  return token;
}

export async function closeInviteTokens(
  database: Database,
  memberId: string,
  status: "used" | "revoked" | "replaced",
): Promise<void> {
  await database
    .update(inviteTokens)
    .set({ status })
    .where(
      and(eq(inviteTokens.memberId, memberId), eq(inviteTokens.status, "open")),
    );
}

/** Throws LINK_INVALID, with the reason, unless `token` can still be accepted. */
export async function getInvitedMember(
  database: Database,
  token: string,
): Promise<StoredRow<"member">> {
  const [invite] = await database
    .select({
      status: inviteTokens.status,
      createdAt: inviteTokens.createdAt,
      member: members,
    })
    .from(inviteTokens)
    .innerJoin(members, eq(members.id, inviteTokens.memberId))
    .where(eq(inviteTokens.tokenHash, hashToken(token)));

  if (!invite) throw createApiError("LINK_INVALID");
  if (invite.status !== "open")
    throw createApiError("LINK_INVALID", REFUSAL_MESSAGES[invite.status]);
  if (isInviteExpired(invite.createdAt))
    throw createApiError("LINK_INVALID", REFUSAL_MESSAGES.expired);
  return invite.member;
}
