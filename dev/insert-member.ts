import { randomUUID } from "node:crypto";

import type { Member } from "@lotwright/core/entities/member";
import type { CompanyWriter } from "@/api/db/company-writer";
import { users } from "@/api/db/schema/accounts";
import { hashPassword } from "@/api/domains/accounts/passwords";

type NewMember = Pick<Member, "name" | "email" | "role"> & { password: string };

/** Adds an active member with a login, bypassing the invitation. */
export async function insertMember(
  writer: CompanyWriter,
  { password, ...fields }: NewMember,
): Promise<Member> {
  const userId = randomUUID();
  await writer.database.insert(users).values({
    id: userId,
    email: fields.email,
    passwordHash: await hashPassword(password),
  });
  return writer.insertRow("member", { ...fields, userId, status: "active" });
}
