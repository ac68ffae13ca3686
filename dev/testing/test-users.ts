import { randomUUID } from "node:crypto";

import type { BrowserContextOptions } from "@playwright/test";

import { type ApiClient, createApiClient } from "@lotwright/core/api-client";
import type { Session } from "@lotwright/core/contract/accounts";
import type { Role } from "@lotwright/core/permissions";
import { runWrite } from "@/api/db/run-write";
import { companies } from "@/api/db/schema/accounts";
import { hashPassword } from "@/api/domains/accounts/passwords";
import { createSession } from "@/api/domains/accounts/sessions";
import type { RunningServer } from "@/api/server";

import { insertMember } from "../insert-member";

export const TEST_PASSWORD = "correct horse battery";
// Hashing is slow by design, so all test users share one hash.
const pendingPasswordHash = hashPassword(TEST_PASSWORD);

export type TestUser = Session & { api: ApiClient };

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function insertCompany({ context }: RunningServer): Promise<string> {
  const id = randomUUID();
  await context.database
    .insert(companies)
    .values({ id, name: "Test Auctions", version: 1, versionCounter: 1 });
  return id;
}

async function createUser(
  server: RunningServer,
  companyId: string,
  role: Role,
  name: string,
): Promise<TestUser> {
  const { database } = server.context;
  const passwordHash = await pendingPasswordHash;
  const member = await runWrite(
    database,
    { companyId, memberId: null },
    writer =>
      insertMember(writer, {
        name,
        role,
        email: generateEmail(),
        passwordHash,
      }),
  );
  const session = await createSession(database, member);
  return {
    ...session,
    api: createApiClient({ baseUrl: server.url, token: session.token }),
  };
}

/** Creates a new company and returns its administrator. */
export async function createAdmin(
  server: RunningServer,
  name = "Ada Admin",
): Promise<TestUser> {
  return createUser(server, await insertCompany(server), "admin", name);
}

/** Adds a member to the company of `admin`. */
export function createColleague(
  server: RunningServer,
  admin: TestUser,
  role: Role,
  name = "Cal Colleague",
): Promise<TestUser> {
  return createUser(server, admin.member.companyId, role, name);
}

/** Creates a company with one member for each of `roles`. */
export async function createTeam(
  server: RunningServer,
  roles: Role[],
): Promise<TestUser[]> {
  const companyId = await insertCompany(server);
  return Promise.all(
    roles.map((role, index) =>
      createUser(server, companyId, role, `Member ${index}`),
    ),
  );
}

/** Returns the Playwright storage state of a browser that is signed in as `user`. */
export function createStorageState(
  server: RunningServer,
  user: TestUser,
): BrowserContextOptions["storageState"] {
  const session = {
    name: "session.v1",
    value: JSON.stringify({ ...user, api: undefined }),
  };
  return {
    cookies: [],
    origins: [{ origin: server.url, localStorage: [session] }],
  };
}
