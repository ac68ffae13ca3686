import { randomUUID } from "node:crypto";

import type { Member } from "@lotwright/core/entities/member";
import type { CompanyWriter } from "@/api/db/company-writer";
import { users } from "@/api/db/schema/accounts";

type NewMember = Pick<Member, "name" | "email" | "role"> & {
  passwordHash: string;
};

/** Adds an active member with a login, bypassing the invitation. */
export async function insertMember(
  writer: CompanyWriter,
  { passwordHash, ...fields }: NewMember,
): Promise<Member> {
  const userId = randomUUID();
  await writer.database.insert(users).values({
    id: userId,
    email: fields.email,
    passwordHash,
  });
  return writer.insertRow("member", { ...fields, userId, status: "active" });
}
