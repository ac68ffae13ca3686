import { arrayContains, eq } from "drizzle-orm";

import type { ApiInputs } from "@lotwright/core/contract";
import { isSoleAdmin, type Member } from "@lotwright/core/entities/member";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { members, users } from "@/api/db/schema/accounts";
import { auctions } from "@/api/db/schema/auctions";
import { deleteMemberSessions } from "@/api/domains/accounts/sessions";
import { enqueueJob } from "@/api/jobs/job";
import { publishEvent } from "@/api/realtime/event-bus";

import { closeInviteTokens } from "./invite-tokens";
import { sendInviteJob } from "./send-invite-job";

async function assertNotSoleAdmin(
  writer: CompanyWriter,
  member: Member,
): Promise<void> {
  if (isSoleAdmin(member, await writer.listRows("member")))
    throw createApiError(
      "CONFLICT",
      "A company needs an administrator. Make someone else one first.",
    );
}

async function queueInvite(
  writer: CompanyWriter,
  member: StoredRow<"member">,
  role = member.role,
): Promise<Member> {
  // An earlier link must not grant `role` while the job waits for a worker.
  await closeInviteTokens(writer.database, member.id, "replaced");
  await enqueueJob(writer.database, sendInviteJob, {
    companyId: writer.companyId,
    memberId: member.id,
  });
  return writer.updateRow("member", member, {
    role,
    status: "invited",
    invitedAt: writer.timestamp,
    inviteSentAt: null,
    inviteError: null,
  });
}

export async function inviteMember(
  writer: CompanyWriter,
  { email, role }: ApiInputs["team"]["inviteMember"],
): Promise<Member> {
  const [knownMember] = await writer.listRows(
    "member",
    eq(members.email, email),
  );
  if (knownMember?.status === "active")
    throw createApiError(
      "CONFLICT",
      "That person is already on your team",
      "email",
    );

  // A returning member keeps their id, under which their devices hold unsent work.
  const member =
    knownMember ??
    (await writer.insertRow("member", {
      email,
      role,
      name: "",
      status: "invited",
    }));
  return queueInvite(writer, member, role);
}

export async function resendInvite(
  writer: CompanyWriter,
  memberId: string,
): Promise<Member> {
  const member = await writer.getRow("member", memberId);
  if (member.status !== "invited")
    throw createApiError("CONFLICT", "That invite is no longer open");
  return queueInvite(writer, member);
}

export async function changeRole(
  writer: CompanyWriter,
  { id, role }: ApiInputs["team"]["changeRole"],
): Promise<Member> {
  const member = await writer.getRow("member", id);
  if (member.status === "removed") throw createApiError("NOT_FOUND");
  if (role !== "admin") await assertNotSoleAdmin(writer, member);

  // The role decides which fields a device holds, in every scope.
  await publishEvent(writer.database, writer.companyId, {
    type: "entity.changed",
    scopes: null,
  });
  return writer.updateRow("member", member, { role });
}

/** Also deletes the member's login, which frees their email for another company. */
export async function removeMember(
  writer: CompanyWriter,
  memberId: string,
): Promise<StoredRow<"member">> {
  const { database } = writer;
  const member = await writer.getRow("member", memberId);
  await assertNotSoleAdmin(writer, member);

  await closeInviteTokens(database, memberId, "revoked");
  await deleteMemberSessions(database, member);
  if (member.userId)
    await database.delete(users).where(eq(users.id, member.userId));

  const assignedAuctions = await writer.listRows(
    "auction",
    arrayContains(auctions.assignedMemberIds, [memberId]),
  );
  for (const auction of assignedAuctions) {
    await writer.updateRow("auction", auction, {
      assignedMemberIds: auction.assignedMemberIds.filter(
        id => id !== memberId,
      ),
    });
  }
  return writer.updateRow("member", member, { status: "removed" });
}
