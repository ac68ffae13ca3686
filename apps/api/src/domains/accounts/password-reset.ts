import { eq } from "drizzle-orm";

import type { ApiInputs } from "@lotwright/core/contract";
import type { Session } from "@lotwright/core/contract/accounts";
import { createApiError } from "@lotwright/core/errors";
import type { Database } from "@/api/db/connection";
import { users } from "@/api/db/schema/accounts";
import { resetTokens } from "@/api/db/schema/link-tokens";
import type { Job } from "@/api/jobs/job";

import { type Account, findAccount } from "./authentication";
import { sendLinkMail } from "./link-mail";
import { hashPassword } from "./passwords";
import { createSession, deleteMemberSessions } from "./sessions";
import { generateToken, hashToken } from "./tokens";

const RESET_LIFETIME_MS = 60 * 60 * 1000;

function isResetExpired(createdAt: string): boolean {
  return Date.now() - Date.parse(createdAt) > RESET_LIFETIME_MS;
}

/** The account lookup happens here, so that the request's timing reveals no account. */
export const sendResetLinkJob: Job<{ email: string; requestedAt: string }> = {
  name: "send_reset_link",
  async run(context, { email, requestedAt }) {
    const account = await findAccount(context.database, eq(users.email, email));
    if (!account || isResetExpired(requestedAt)) return;

    const token = generateToken();
    await context.database
      .insert(resetTokens)
      .values({ tokenHash: hashToken(token), userId: account.userId });
    await sendLinkMail(context, {
      to: email,
      subject: "Reset your Lotwright password",
      body: "Someone asked to reset the password for this address. A new password signs you out on your other devices.",
      buttonLabel: "Choose a new password",
      path: `/reset-password?token=${token}`,
      footer:
        "This link works once, for 1 hour. If you did not ask for it, ignore this email.",
    });
  },
};

/** Also voids the account's reset links and every session but `keptSessionId`. */
export async function replacePassword(
  database: Database,
  { userId, member }: Account,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction(async transaction => {
    await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, userId));
    await transaction.delete(resetTokens).where(eq(resetTokens.userId, userId));
    await deleteMemberSessions(transaction, member, keptSessionId);
  });
}

export function resetPassword(
  database: Database,
  { token, password }: ApiInputs["auth"]["resetPassword"],
): Promise<Session> {
  return database.transaction(async transaction => {
    const [reset] = await transaction
      .delete(resetTokens)
      .where(eq(resetTokens.tokenHash, hashToken(token)))
      .returning();
    const account =
      reset && (await findAccount(transaction, eq(users.id, reset.userId)));
    if (!account || isResetExpired(reset.createdAt))
      throw createApiError(
        "LINK_INVALID",
        "This link has expired or was already used. Ask for a new one.",
      );

    await replacePassword(transaction, account, password);
    return createSession(transaction, account.member);
  });
}
