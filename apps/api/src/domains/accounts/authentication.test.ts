import { afterAll, expect, test } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  generateEmail,
  TEST_PASSWORD,
} from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);
const { auth } = createApiClient({ baseUrl: server.url });
const account = {
  name: "Ada",
  companyName: "Ada's Auctions",
  password: TEST_PASSWORD,
};

test("signing up makes the user an administrator", async () => {
  const { member } = await auth.signup({ ...account, email: generateEmail() });
  expect(member).toMatchObject({ role: "admin", status: "active" });
});

test("an email address cannot sign up twice, in any letter case", async () => {
  const { member } = await createAdmin(server);
  await expect(
    auth.signup({ ...account, email: member.email.toUpperCase() }),
  ).rejects.toMatchObject({ status: 409, data: { field: "email" } });
});

test("a wrong password and an unknown email get the same response", async () => {
  const { member } = await createAdmin(server);
  const expectedError = {
    status: 401,
    message: "That email and password do not match",
  };

  await expect(
    auth.login({ email: member.email, password: "wrong" }),
  ).rejects.toMatchObject(expectedError);
  await expect(
    auth.login({ email: generateEmail(), password: "wrong" }),
  ).rejects.toMatchObject(expectedError);
});

test("the eleventh failed login is rate limited", async () => {
  const credentials = { email: generateEmail(), password: "wrong" };
  await Promise.allSettled(
    Array.from({ length: 10 }, () => auth.login(credentials)),
  );

  await expect(auth.login(credentials)).rejects.toMatchObject({ status: 429 });
});

test("signing out revokes the token", async () => {
  const { api } = await createAdmin(server);
  await api.auth.logout();
  await expect(api.company.get()).rejects.toMatchObject({ status: 401 });
});
