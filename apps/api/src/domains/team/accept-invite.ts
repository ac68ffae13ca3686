import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import type { ApiInputs } from "@lotwright/core/contract";
import type { Session } from "@lotwright/core/contract/accounts";
import type { InvitePreview } from "@lotwright/core/contract/team";
import { ENTITIES, ENTITY_NAMES } from "@lotwright/core/entities";
import { createApiError } from "@lotwright/core/errors";
import { CompanyReader } from "@/api/db/company-reader";
import type { Database } from "@/api/db/connection";
import { runWrite } from "@/api/db/run-write";
import { members, users } from "@/api/db/schema/accounts";
import { findAccount } from "@/api/domains/accounts/authentication";
import { deleteCompany } from "@/api/domains/accounts/delete-company";
import { hashPassword } from "@/api/domains/accounts/passwords";
import { createSession } from "@/api/domains/accounts/sessions";

import { closeInviteTokens, getInvitedMember } from "./invite-tokens";

const CONTENT_ENTITIES = ENTITY_NAMES.filter(
  entity =>
    ENTITIES[entity].scope === "company" &&
    entity !== "company" &&
    entity !== "member",
);

/** Describes the invitee's current company. Throws if it has other active members. */
async function describeOwnCompany(
  reader: CompanyReader,
): Promise<NonNullable<InvitePreview["ownCompany"]>> {
  const { name } = await reader.getRow("company", reader.companyId);
  const activeMembers = await reader.listRows(
    "member",
    eq(members.status, "active"),
  );
  if (activeMembers.length > 1)
    throw createApiError(
      "CONFLICT",
      `You are on the team of ${name}. Delete that account in Settings, then open this link again.`,
    );

  for (const entity of CONTENT_ENTITIES) {
    if ((await reader.listRows(entity)).length > 0)
      return { name, hasContent: true };
  }
  return { name, hasContent: false };
}

export async function previewInvite(
  database: Database,
  token: string,
): Promise<InvitePreview> {
  const { companyId, email, role } = await getInvitedMember(database, token);
  const company = await new CompanyReader(database, companyId).getRow(
    "company",
    companyId,
  );
  const account = await findAccount(database, eq(users.email, email));
  const ownCompany = account
    ? await describeOwnCompany(
        new CompanyReader(database, account.member.companyId),
      )
    : null;
  return { companyName: company.name, email, role, ownCompany };
}

/** Deletes the one-person company of the user with `email`, if there is one. */
async function releaseEmail(
  database: Database,
  email: string,
  canDeleteContent: boolean,
): Promise<void> {
  const account = await findAccount(database, eq(users.email, email));
  if (!account) return;

  await runWrite(
    database,
    { companyId: account.member.companyId, memberId: null },
    async writer => {
      const { name, hasContent } = await describeOwnCompany(writer);
      if (hasContent && !canDeleteContent)
        throw createApiError(
          "CONFLICT",
          `Joining deletes ${name} and its auctions. Open the link again to confirm.`,
        );
      await deleteCompany(writer);
    },
  );
}

export async function acceptInvite(
  database: Database,
  {
    token,
    name,
    password,
    deleteOwnCompany = false,
  }: ApiInputs["team"]["acceptInvite"],
): Promise<Session> {
  const { companyId } = await getInvitedMember(database, token);
  const passwordHash = await hashPassword(password);

  return runWrite(database, { companyId, memberId: null }, async writer => {
    const transaction = writer.database;
    // Read again under the company's lock, so that a token works only once.
    const member = await getInvitedMember(transaction, token);
    await releaseEmail(transaction, member.email, deleteOwnCompany);

    const userId = randomUUID();
    await transaction
      .insert(users)
      .values({ id: userId, email: member.email, passwordHash });
    await closeInviteTokens(transaction, member.id, "used");
    return createSession(
      transaction,
      await writer.updateRow("member", member, {
        userId,
        name,
        status: "active",
      }),
    );
  });
}
