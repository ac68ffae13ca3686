import { hash } from "node:crypto";

import { implement, type Schema } from "@orpc/server";
import type { ResponseHeadersPluginContext } from "@orpc/server/plugins";

import { contract } from "@lotwright/core/contract";
import type { RouteMeta } from "@lotwright/core/contract/base";
import { createApiError, isApiError } from "@lotwright/core/errors";
import { hasPermission, redactResponse } from "@lotwright/core/permissions";

import { CompanyReader } from "./db/company-reader";
import type { CompanyWriter } from "./db/company-writer";
import {
  findReceipt,
  makeIdempotent,
  runWrite,
  type WriteOperation,
} from "./db/run-write";
import { type Actor, findActorByRequest } from "./domains/accounts/sessions";
import type { RequestCounter } from "./http/rate-limit";
import type { ServerContext } from "./server-context";

/** The open transaction of POST /changes, which the procedures that it calls share. */
type Push = { actor: Actor; writer: CompanyWriter };

export type RequestContext = ServerContext &
  ResponseHeadersPluginContext & {
    request: Request;
    clientAddress: string;
    countRequest: RequestCounter;
    push?: Push;
  };

export type MemberContext = RequestContext & {
  actor: Actor;
  reader: CompanyReader;
  /** Runs the request's one write as `actor`, honoring its Idempotency-Key. */
  runWrite<Result>(operation: WriteOperation<Result>): Promise<Result>;
};

/** Binds the Idempotency-Key to the route, so that it cannot replay another route's result. */
function getReceiptKey({ method, url, headers }: Request): string | null {
  const idempotencyKey = headers.get("idempotency-key");
  return (
    idempotencyKey &&
    hash("sha256", `${method} ${new URL(url).pathname} ${idempotencyKey}`)
  );
}

function createMemberContext(
  context: RequestContext,
  actor: Actor,
): MemberContext {
  const receiptKey = getReceiptKey(context.request);
  return {
    ...context,
    actor,
    reader: new CompanyReader(context.database, actor.companyId),
    runWrite: operation =>
      runWrite(
        context.database,
        actor,
        receiptKey
          ? makeIdempotent(actor.memberId, receiptKey, operation)
          : operation,
      ),
  };
}

function createPushContext(
  context: RequestContext,
  { actor, writer }: Push,
): MemberContext {
  return {
    ...context,
    actor,
    reader: writer,
    runWrite: operation => operation(writer),
  };
}

function assertPermission({ role }: Actor, { permission }: RouteMeta): void {
  if (permission === "public" || !hasPermission(role, permission))
    throw createApiError("FORBIDDEN");
}

/** Returns the stored output if this request's write has already been applied. */
async function findAppliedOutput(
  { database, request }: RequestContext,
  actor: Actor,
  outputSchema: Schema<unknown, unknown> | undefined,
): Promise<unknown> {
  const receiptKey = getReceiptKey(request);
  const receipt =
    receiptKey && (await findReceipt(database, actor.memberId, receiptKey));
  if (!receipt || !outputSchema) return undefined;
  const validation = await outputSchema["~standard"].validate(receipt.result);
  return validation.issues ? undefined : validation.value;
}

/** A role change can commit while a write waits for the company's lock. */
async function getRoleAfterRequest(
  { database, request }: RequestContext,
  actor: Actor,
): Promise<Actor["role"]> {
  if (request.method === "GET") return actor.role;
  return ((await findActorByRequest(database, request)) ?? actor).role;
}

export const publicProcedures = implement(contract).$context<RequestContext>();

/**
 * Requires an active member with the route's permission, scopes data access to
 * their company, and redacts from the response what their role may not read.
 */
export const memberProcedures = publicProcedures.use(
  async ({ context, procedure, next }) => {
    const { meta, outputSchema } = procedure["~orpc"];
    if (context.push) {
      // POST /changes authenticates and redacts once for all of its changes.
      assertPermission(context.push.actor, meta);
      return next({ context: createPushContext(context, context.push) });
    }

    const actor = await findActorByRequest(context.database, context.request);
    if (!actor) throw createApiError("UNAUTHORIZED");
    await context.countRequest(actor.sessionId);

    const memberContext = createMemberContext(context, actor);
    try {
      assertPermission(actor, meta);
      const result = await next({ context: memberContext });
      const role = await getRoleAfterRequest(context, actor);
      return { ...result, output: redactResponse(role, result.output) };
    } catch (error) {
      if (!isApiError(error) || error.code !== "FORBIDDEN") throw error;
      // A write that was applied before a demotion must not be reported as refused.
      const output = await findAppliedOutput(context, actor, outputSchema);
      if (!output) throw error;
      return {
        context: memberContext,
        output: redactResponse(actor.role, output),
      };
    }
  },
);
