import { afterAll, expect, test } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import {
  REJECTED_RECIPIENT,
  startSmtpListener,
} from "@lotwright/dev/testing/smtp-listener";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import {
  createAdmin,
  createColleague,
  createTeam,
  generateEmail,
  TEST_PASSWORD,
} from "@lotwright/dev/testing/test-users";

const smtp = await startSmtpListener();
const server = await startTestServer({ environment: smtp.environment });
afterAll(() => server.close().then(smtp.close));
const publicApi = createApiClient({ baseUrl: server.url });
const admin = await createAdmin(server);

async function sendInvite(email = generateEmail(), inviter = admin) {
  const { id } = await inviter.api.team.inviteMember({
    email,
    role: "photographer",
  });
  return { ...(await smtp.takeMessage(email)), id, email };
}

function acceptInvite(token, options) {
  return publicApi.team.acceptInvite({
    token,
    name: "Jo",
    password: TEST_PASSWORD,
    ...options,
  });
}

test("an invite leads through SMTP to an account with its role", async () => {
  const { token, email } = await sendInvite();
  await acceptInvite(token);
  const { member } = await publicApi.auth.login({
    email,
    password: TEST_PASSWORD,
  });
  expect(member).toMatchObject({
    companyId: admin.member.companyId,
    role: "photographer",
    status: "active",
  });
});

test("the link is built from PUBLIC_URL", async () => {
  const { html, token } = await sendInvite();
  expect(html).toContain(
    `href="https://lots.example.com/invite?token=${token}"`,
  );
});

test("a company name stays text in the HTML and the headers", async () => {
  const [inviter] = await createTeam(server, ["admin"]);
  await inviter.api.company.update({ name: "<b>A & B</b>\r\nX-Extra: 1" });
  const { html, headers } = await sendInvite(generateEmail(), inviter);
  expect(html).toContain("&lt;b&gt;A &amp; B&lt;/b&gt;");
  expect(headers.map(header => header.key)).not.toContain("x-extra");
});

test("inviting an active member is an error of the email field", async () => {
  await expect(
    admin.api.team.inviteMember({ email: admin.member.email, role: "admin" }),
  ).rejects.toMatchObject({ status: 409, data: { field: "email" } });
});

test("a refused address shows on the invite", async () => {
  await admin.api.team.inviteMember({
    email: REJECTED_RECIPIENT,
    role: "cataloger",
  });
  await expect
    .poll(async () => (await admin.api.team.listMembers({})).items)
    .toContainEqual(
      expect.objectContaining({
        email: REJECTED_RECIPIENT,
        inviteError: "The mail server refused this address",
      }),
    );
});

test("of two concurrent acceptances, one is told that the link was used", async () => {
  const { token } = await sendInvite();
  const results = await Promise.allSettled([
    acceptInvite(token),
    acceptInvite(token),
  ]);
  expect(results.flatMap(result => result.reason?.message ?? [])).toEqual([
    expect.stringContaining("already used"),
  ]);
});

test("a revoked link stays revoked after a new invite", async () => {
  const { id, token, email } = await sendInvite();
  await admin.api.team.removeMember({ id });
  await sendInvite(email);
  await expect(acceptInvite(token)).rejects.toThrow("revoked");
});

test("a link expires after 7 days", async () => {
  const { id, token } = await sendInvite();
  await server.context.pool.query(
    "update invite_tokens set created_at = now() - interval '169 hours' where member_id = $1",
    [id],
  );
  await expect(acceptInvite(token)).rejects.toThrow("expired");
});

test("resending mails a working link", async () => {
  const { id, email } = await sendInvite();
  await admin.api.team.resendInvite({ id });
  const { token } = await smtp.takeMessage(email);
  expect((await acceptInvite(token)).member.id).toBe(id);
});

test("resending invalidates the earlier link", async () => {
  const { id, token } = await sendInvite();
  await admin.api.team.resendInvite({ id });
  await expect(acceptInvite(token)).rejects.toThrow("A newer invite replaced");
});

test("someone who signed up alone can still accept", async () => {
  const { member } = await createAdmin(server);
  const session = await acceptInvite((await sendInvite(member.email)).token);
  expect(session.member.companyId).toBe(admin.member.companyId);
});

test("an invitee's own auctions are deleted only with their consent", async () => {
  const { api, member } = await createAdmin(server);
  await api.auction.create({ title: "Mine" });
  const { id, token } = await sendInvite(member.email);

  await expect(acceptInvite(token)).rejects.toMatchObject({ status: 409 });
  expect(
    (await acceptInvite(token, { deleteOwnCompany: true })).member.id,
  ).toBe(id);
});

test("accepting never deletes a company that has other members", async () => {
  const otherAdmin = await createAdmin(server);
  await createColleague(server, otherAdmin, "cataloger");
  const { token } = await sendInvite(otherAdmin.member.email);
  await expect(acceptInvite(token, { deleteOwnCompany: true })).rejects.toThrow(
    "You are on the team of",
  );
});

test("a member who is invited back keeps their id", async () => {
  const { member } = await createColleague(server, admin, "cataloger");
  await admin.api.team.removeMember({ id: member.id });
  const session = await acceptInvite((await sendInvite(member.email)).token);
  expect(session.member.id).toBe(member.id);
});

test("two administrators cannot both step down", async () => {
  const admins = await createTeam(server, ["admin", "admin"]);
  const results = await Promise.allSettled(
    admins.map(({ api, member }) =>
      api.team.changeRole({ id: member.id, role: "cataloger" }),
    ),
  );
  expect(results.map(result => result.status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);
});
