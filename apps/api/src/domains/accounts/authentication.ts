import { randomUUID } from "node:crypto";

import { and, eq, type SQL } from "drizzle-orm";

import type { ApiInputs } from "@lotwright/core/contract";
import type { Session } from "@lotwright/core/contract/accounts";
import type { Member } from "@lotwright/core/entities/member";
import { createApiError } from "@lotwright/core/errors";
import type { Database } from "@/api/db/connection";
import { runWrite } from "@/api/db/run-write";
import { companies, members, users } from "@/api/db/schema/accounts";

import { hashPassword, verifyPassword } from "./passwords";
import { createSession } from "./sessions";

export async function registerCompany(
  database: Database,
  { name, companyName, email, password }: ApiInputs["auth"]["signup"],
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const userId = randomUUID();
  const companyId = randomUUID();

  return database.transaction(async transaction => {
    await transaction.insert(users).values({ id: userId, email, passwordHash });
    await transaction.insert(companies).values({
      id: companyId,
      name: companyName,
      version: 1,
      versionCounter: 1,
    });
    const member = await runWrite(
      transaction,
      { companyId, memberId: null },
      writer =>
        writer.insertRow("member", {
          userId,
          email,
          name,
          role: "admin",
          status: "active",
        }),
    );
    return createSession(transaction, member);
  });
}

/** A user and their active membership. */
export type Account = { userId: string; passwordHash: string; member: Member };

export async function findAccount(
  database: Database,
  filter: SQL,
): Promise<Account | undefined> {
  const [account] = await database
    .select({
      userId: users.id,
      passwordHash: users.passwordHash,
      member: members,
    })
    .from(users)
    .innerJoin(
      members,
      and(eq(members.userId, users.id), eq(members.status, "active")),
    )
    .where(filter);
  return account;
}

export async function authenticateUser(
  database: Database,
  { email, password }: ApiInputs["auth"]["login"],
): Promise<Session> {
  const account = await findAccount(database, eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(
    password,
    account?.passwordHash,
  );
  if (!account || !isPasswordCorrect)
    throw createApiError(
      "UNAUTHORIZED",
      "That email and password do not match",
    );
  return createSession(database, account.member);
}
