import { eq } from "drizzle-orm";

import { createApiError } from "@lotwright/core/errors";
import { runWrite } from "@/api/db/run-write";
import { members } from "@/api/db/schema/accounts";
import { removeMember } from "@/api/domains/team/membership";
import {
  consumeRateLimit,
  type RateLimit,
  resetRateLimit,
} from "@/api/http/rate-limit";
import { type MemberContext, memberProcedures } from "@/api/procedures";

import { type Account, findAccount } from "./authentication";
import { deleteCompany } from "./delete-company";
import { replacePassword } from "./password-reset";
import { verifyPassword } from "./passwords";

const CONFIRMATION_LIMIT: RateLimit = {
  name: "password-confirmation",
  maxRequests: 10,
  windowSeconds: 600,
};

/** Returns the caller's account if `password` is theirs. A refusal names `field`. */
async function confirmPassword(
  { database, pool, actor }: MemberContext,
  password: string,
  field = "password",
): Promise<Account> {
  await consumeRateLimit(pool, CONFIRMATION_LIMIT, actor.memberId);
  const account = await findAccount(database, eq(members.id, actor.memberId));
  // Not a 401, which would sign the device out.
  if (!account || !(await verifyPassword(password, account.passwordHash)))
    throw createApiError(
      "BAD_REQUEST",
      "That is not your current password",
      field,
    );
  await resetRateLimit(pool, CONFIRMATION_LIMIT, actor.memberId);
  return account;
}

const procedures = memberProcedures.account;

export const accountRouter = {
  update: procedures.update.handler(({ context, input }) =>
    context.runWrite(async writer =>
      writer.updateRow(
        "member",
        await writer.getRow("member", context.actor.memberId),
        input,
      ),
    ),
  ),

  changePassword: procedures.changePassword.handler(
    async ({ context, input }) => {
      const account = await confirmPassword(
        context,
        input.currentPassword,
        "currentPassword",
      );
      await replacePassword(
        context.database,
        account,
        input.newPassword,
        context.actor.sessionId,
      );
      return {};
    },
  ),

  delete: procedures.delete.handler(async ({ context, input }) => {
    await confirmPassword(context, input.password);
    await context.runWrite(async writer => {
      const member = await removeMember(writer, context.actor.memberId);
      await writer.updateRow("member", member, {
        name: "A former member",
        email: "",
      });
    });
    return {};
  }),

  deleteCompany: procedures.deleteCompany.handler(
    async ({ context, input }) => {
      await confirmPassword(context, input.password);
      // Without a receipt, which would reference the deleted member.
      await runWrite(context.database, context.actor, deleteCompany);
      return {};
    },
  ),
};
