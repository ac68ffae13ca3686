import { requireMailService } from "@/api/domains/accounts/link-mail";
import { rateLimitedProcedures } from "@/api/domains/accounts/router";
import { paginateItems } from "@/api/http/pagination";
import { consumeRateLimit, type RateLimit } from "@/api/http/rate-limit";
import { memberProcedures } from "@/api/procedures";

import { acceptInvite, previewInvite } from "./accept-invite";
import {
  changeRole,
  inviteMember,
  removeMember,
  resendInvite,
} from "./membership";

const INVITE_MAIL_LIMIT: RateLimit = {
  name: "invite-mail",
  maxRequests: 60,
  windowSeconds: 600,
};

const procedures = memberProcedures.team;

const mailProcedures = procedures.use(async ({ context, next }) => {
  requireMailService(context);
  await consumeRateLimit(
    context.pool,
    INVITE_MAIL_LIMIT,
    context.actor.companyId,
  );
  return next();
});

export const teamRouter = {
  listMembers: procedures.listMembers.handler(async ({ context, input }) => {
    const members = await context.reader.listRows("member");
    members.sort((left, right) => left.email.localeCompare(right.email));
    return paginateItems(members, input.cursor);
  }),

  inviteMember: mailProcedures.inviteMember.handler(({ context, input }) =>
    context.runWrite(writer => inviteMember(writer, input)),
  ),

  resendInvite: mailProcedures.resendInvite.handler(({ context, input }) =>
    context.runWrite(writer => resendInvite(writer, input.id)),
  ),

  changeRole: procedures.changeRole.handler(({ context, input }) =>
    context.runWrite(writer => changeRole(writer, input)),
  ),

  removeMember: procedures.removeMember.handler(({ context, input }) =>
    context.runWrite(writer => removeMember(writer, input.id)),
  ),

  previewInvite: rateLimitedProcedures.team.previewInvite.handler(
    ({ context, input }) => previewInvite(context.database, input.token),
  ),

  acceptInvite: rateLimitedProcedures.team.acceptInvite.handler(
    ({ context, input }) => acceptInvite(context.database, input),
  ),
};
