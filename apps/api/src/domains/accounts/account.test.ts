import { afterAll, expect, test } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import { ENTITY_NAMES } from "@lotwright/core/entities";
import { startSmtpListener } from "@lotwright/dev/testing/smtp-listener";
import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createColleague,
  generateEmail,
  TEST_PASSWORD,
} from "@lotwright/dev/testing/test-users";
import { CompanyReader } from "@/api/db/company-reader";

const NEW_PASSWORD = "a different password";

const smtp = await startSmtpListener();
const server = await startTestServer({ environment: smtp.environment });
afterAll(() => server.close().then(smtp.close));
const { auth } = createApiClient({ baseUrl: server.url });

async function requestReset() {
  const admin = await createAdmin(server);
  const { email } = admin.member;
  await auth.requestPasswordReset({ email });
  const { token } = await smtp.takeMessage(email);
  return {
    admin,
    email,
    resetPassword: () => auth.resetPassword({ token, password: NEW_PASSWORD }),
  };
}

test("a reset link sets a new password", async () => {
  const { email, resetPassword } = await requestReset();
  await resetPassword();
  expect(await auth.login({ email, password: NEW_PASSWORD })).toHaveProperty(
    "token",
  );
});

test("a reset ends the other sessions", async () => {
  const { admin, resetPassword } = await requestReset();
  await resetPassword();
  await expect(admin.api.company.get()).rejects.toMatchObject({ status: 401 });
});

test("a reset link works once", async () => {
  const { resetPassword } = await requestReset();
  await resetPassword();
  await expect(resetPassword()).rejects.toMatchObject({ code: "LINK_INVALID" });
});

test("a reset link expires after an hour", async () => {
  const { resetPassword } = await requestReset();
  await server.context.pool.query(
    "update reset_tokens set created_at = now() - interval '61 minutes'",
  );
  await expect(resetPassword()).rejects.toMatchObject({ code: "LINK_INVALID" });
});

test("a reset request does not reveal whether the email has an account", async () => {
  const { member } = await createAdmin(server);
  expect(await auth.requestPasswordReset({ email: generateEmail() })).toEqual(
    await auth.requestPasswordReset({ email: member.email }),
  );
});

test("changing the password keeps only the current session", async () => {
  const { api, member } = await createAdmin(server);
  const { token } = await auth.login({
    email: member.email,
    password: TEST_PASSWORD,
  });

  await api.account.changePassword({
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
  });

  await expect(
    createApiClient({ baseUrl: server.url, token }).company.get(),
  ).rejects.toMatchObject({ status: 401 });
  expect(await api.company.get()).toMatchObject({ id: member.companyId });
});

test.each([
  ["changePassword", "currentPassword"],
  ["delete", "password"],
  ["deleteCompany", "password"],
])("%s refuses a wrong %s", async (procedure, field) => {
  const { api } = await createAdmin(server);
  const input = {
    password: "wrong",
    currentPassword: "wrong",
    newPassword: NEW_PASSWORD,
  };
  await expect(api.account[procedure](input)).rejects.toMatchObject({
    message: "That is not your current password",
    data: { field },
  });
});

test("the sole administrator cannot delete their account", async () => {
  const { api } = await createAdmin(server);
  await expect(api.account.delete({ password: TEST_PASSWORD })).rejects.toThrow(
    "needs an administrator",
  );
});

test("a deleted account leaves no name or email", async () => {
  const admin = await createAdmin(server);
  const successor = await createColleague(server, admin, "admin");
  await admin.api.account.delete({ password: TEST_PASSWORD });

  const { items } = await successor.api.team.listMembers({});
  expect(items.find(member => member.id === admin.member.id)).toMatchObject({
    status: "removed",
    userId: null,
    email: "",
    name: "A former member",
  });
});

test("deleting a company removes its rows and photos, and no others", async () => {
  const { database, media } = server.context;
  const [admin, outsider] = [
    await createAdmin(server),
    await createAdmin(server),
  ];
  for (const user of [admin, outsider])
    await uploadTestPhoto(user, (await createTestLot(user)).id);
  const reader = new CompanyReader(database, admin.member.companyId);

  await admin.api.account.deleteCompany({ password: TEST_PASSWORD });

  for (const entity of ENTITY_NAMES)
    expect(
      await reader.listRows(entity, undefined, { includeDeleted: true }),
    ).toEqual([]);
  await expect.poll(() => media.listObjects(reader.companyId)).toEqual([]);
  expect(await media.listObjects(outsider.member.companyId)).not.toEqual([]);
});
