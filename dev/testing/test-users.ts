import { randomUUID } from "node:crypto";

import type { BrowserContextOptions } from "@playwright/test";

import { type ApiClient, createApiClient } from "@lotwright/core/api-client";
import type { Session } from "@lotwright/core/contract/accounts";
import type { Role } from "@lotwright/core/permissions";
import { runWrite } from "@/api/db/run-write";
import { companies } from "@/api/db/schema/accounts";
import { registerCompany } from "@/api/domains/accounts/authentication";
import { createSession } from "@/api/domains/accounts/sessions";
import type { RunningServer } from "@/api/server";

import { insertMember } from "../insert-member";

export const TEST_PASSWORD = "correct horse battery";

export type TestUser = Session & { api: ApiClient };

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

function attachClient(server: RunningServer, session: Session): TestUser {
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
  const account = {
    name,
    companyName: "Test Auctions",
    email: generateEmail(),
    password: TEST_PASSWORD,
  };
  return attachClient(
    server,
    await registerCompany(server.context.database, account),
  );
}

/** Adds a member to the company of `admin`. */
export async function createColleague(
  server: RunningServer,
  admin: TestUser,
  role: Role,
  name = "Cal Colleague",
): Promise<TestUser> {
  const { database } = server.context;
  const member = await runWrite(
    database,
    { companyId: admin.member.companyId, memberId: null },
    writer =>
      insertMember(writer, {
        name,
        role,
        email: generateEmail(),
        password: TEST_PASSWORD,
      }),
  );
  return attachClient(server, await createSession(database, member));
}

/** Creates a company with one member for each of `roles`. They have no passwords, which are slow to hash. */
export async function createTeam(
  server: RunningServer,
  roles: Role[],
): Promise<TestUser[]> {
  const { database } = server.context;
  const companyId = randomUUID();
  await database.insert(companies).values({
    id: companyId,
    name: "Test Auctions",
    version: 1,
    versionCounter: 1,
  });
  const members = await runWrite(
    database,
    { companyId, memberId: null },
    writer =>
      writer.insertRows(
        "member",
        roles.map((role, index) => ({
          role,
          name: `Member ${index}`,
          email: generateEmail(),
          status: "active",
        })),
      ),
  );
  return Promise.all(
    members.map(async member =>
      attachClient(server, await createSession(database, member)),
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
