import { listConflicts } from "@/api/db/conflicts";
import {
  consumeRateLimit,
  type RateLimit,
  resetRateLimit,
} from "@/api/http/rate-limit";
import { memberProcedures, publicProcedures } from "@/api/procedures";

import { authenticateUser, registerCompany } from "./authentication";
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

const rateLimitedProcedures = publicProcedures.auth.use(
  async ({ context, next }) => {
    await consumeRateLimit(context.pool, ADDRESS_LIMIT, context.clientAddress);
    return next();
  },
);

export const authRouter = {
  signup: rateLimitedProcedures.signup.handler(({ context, input }) =>
    registerCompany(context.database, input),
  ),

  login: rateLimitedProcedures.login.handler(async ({ context, input }) => {
    const limitKey = `${input.email} ${context.clientAddress}`;
    await consumeRateLimit(context.pool, LOGIN_LIMIT, limitKey);
    const session = await authenticateUser(context.database, input);
    await resetRateLimit(context.pool, LOGIN_LIMIT, limitKey);
    return session;
  }),

  logout: memberProcedures.auth.logout.handler(async ({ context }) => {
    await deleteSession(context.database, context.actor.sessionId);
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
        const conflicts = await listConflicts(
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
