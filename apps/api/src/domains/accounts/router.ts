import { recordConflicts } from "@/api/db/conflicts";
import {
  consumeRateLimit,
  type RateLimit,
  resetRateLimit,
} from "@/api/http/rate-limit";
import { enqueueJob } from "@/api/jobs/job";
import { memberProcedures, publicProcedures } from "@/api/procedures";

import { authenticateUser, registerCompany } from "./authentication";
import { requireMailService } from "./link-mail";
import { resetPassword, sendResetLinkJob } from "./password-reset";
import { deleteSession } from "./sessions";

/** High enough for a whole crew behind one IP address. */
const ADDRESS_LIMIT: RateLimit = {
  name: "auth-address",
  maxRequests: 300,
  windowSeconds: 600,
};
/** Keyed by email and IP address, so that a stranger cannot lock a user out. */
const LOGIN_LIMIT: RateLimit = {
  name: "login",
  maxRequests: 10,
  windowSeconds: 600,
};
const RESET_MAIL_LIMIT: RateLimit = {
  name: "reset-mail",
  maxRequests: 3,
  windowSeconds: 600,
};

export const rateLimitedProcedures = publicProcedures.use(
  async ({ context, next }) => {
    await consumeRateLimit(context.pool, ADDRESS_LIMIT, context.clientAddress);
    return next();
  },
);

export const authRouter = {
  signup: rateLimitedProcedures.auth.signup.handler(({ context, input }) =>
    registerCompany(context.database, input),
  ),

  login: rateLimitedProcedures.auth.login.handler(
    async ({ context, input }) => {
      const limitKey = `${input.email} ${context.clientAddress}`;
      await consumeRateLimit(context.pool, LOGIN_LIMIT, limitKey);
      const session = await authenticateUser(context.database, input);
      await resetRateLimit(context.pool, LOGIN_LIMIT, limitKey);
      return session;
    },
  ),

  requestPasswordReset: rateLimitedProcedures.auth.requestPasswordReset.handler(
    async ({ context, input: { email } }) => {
      requireMailService(context);
      await consumeRateLimit(context.pool, RESET_MAIL_LIMIT, email);
      await enqueueJob(context.database, sendResetLinkJob, {
        email,
        requestedAt: new Date().toISOString(),
      });
      return {};
    },
  ),

  resetPassword: rateLimitedProcedures.auth.resetPassword.handler(
    ({ context, input }) => resetPassword(context.database, input),
  ),

  logout: memberProcedures.auth.logout.handler(async ({ context }) => {
    await deleteSession(context.database, context.actor);
    return {};
  }),
};

export const companyRouter = {
  get: memberProcedures.company.get.handler(({ context }) =>
    context.reader.getRow("company", context.actor.companyId),
  ),

  update: memberProcedures.company.update.handler(
    ({ context, input: { baseVersion, ...patch } }) =>
      context.runWrite(async writer => {
        const company = await writer.getRow("company", writer.companyId);
        const conflicts = await recordConflicts(
          writer,
          company,
          patch,
          baseVersion ?? company.version,
        );
        return {
          ...(await writer.updateRow("company", company, patch)),
          conflicts,
        };
      }),
  ),
};
