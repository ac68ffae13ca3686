import { randomUUID, timingSafeEqual } from "node:crypto";

import { and, eq, ne, type SQL } from "drizzle-orm";

import type { Session } from "@lotwright/core/contract/accounts";
import type { Member } from "@lotwright/core/entities/member";
import type { Role } from "@lotwright/core/permissions";
import { computeSignature, parseSignedPath } from "@lotwright/core/signed-url";
import type { Database } from "@/api/db/connection";
import { members, sessions } from "@/api/db/schema/accounts";
import { publishEvent } from "@/api/realtime/event-bus";

import { generateToken, hashToken } from "./tokens";

/** The active member behind a request or a socket. */
export type Actor = {
  sessionId: string;
  memberId: string;
  companyId: string;
  role: Role;
  /** The version of the member's row, which every role change raises. */
  memberVersion: number;
};

export async function createSession(
  database: Database,
  member: Member,
): Promise<Session> {
  const token = generateToken();
  const signingKey = { id: randomUUID(), secret: generateToken() };
  await database.insert(sessions).values({
    id: signingKey.id,
    memberId: member.id,
    tokenHash: hashToken(token),
    signingSecret: signingKey.secret,
  });
  return { token, signingKey, member };
}

export async function deleteSession(
  database: Database,
  { sessionId, companyId }: Actor,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
  await publishEvent(database, companyId, { type: "sessions.revoked" });
}

/** Ends the sessions of `member`, except `keptSessionId`, and closes their sockets. */
export async function deleteMemberSessions(
  database: Database,
  member: Member,
  keptSessionId?: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(
      and(
        eq(sessions.memberId, member.id),
        keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
      ),
    );
  await publishEvent(database, member.companyId, { type: "sessions.revoked" });
}

async function findActiveSession(
  database: Database,
  filter: SQL,
): Promise<{ actor: Actor; signingSecret: string } | undefined> {
  const [session] = await database
    .select({
      actor: {
        sessionId: sessions.id,
        memberId: members.id,
        companyId: members.companyId,
        role: members.role,
        memberVersion: members.version,
      },
      signingSecret: sessions.signingSecret,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(and(filter, eq(members.status, "active")));
  return session;
}

export async function findActorByToken(
  database: Database,
  token: string,
): Promise<Actor | undefined> {
  const session = await findActiveSession(
    database,
    eq(sessions.tokenHash, hashToken(token)),
  );
  return session?.actor;
}

async function findActorBySignedUrl(
  database: Database,
  url: URL,
): Promise<Actor | undefined> {
  const signedPath = parseSignedPath(url.pathname + url.search);
  if (!signedPath || signedPath.expiresAt < Date.now()) return undefined;

  const session = await findActiveSession(
    database,
    eq(sessions.id, signedPath.keyId),
  );
  if (!session) return undefined;

  const expectedSignature = computeSignature(
    session.signingSecret,
    signedPath.payload,
  );
  const isValid = timingSafeEqual(
    Buffer.from(signedPath.signature),
    Buffer.from(expectedSignature),
  );
  return isValid ? session.actor : undefined;
}

/** Authenticates by bearer token or, for a GET, by URL signature. */
export async function findActorByRequest(
  database: Database,
  request: Request,
): Promise<Actor | undefined> {
  const token = request.headers
    .get("authorization")
    ?.match(/^Bearer (.+)$/i)?.[1];
  if (token) return findActorByToken(database, token);
  return request.method === "GET"
    ? findActorBySignedUrl(database, new URL(request.url))
    : undefined;
}
