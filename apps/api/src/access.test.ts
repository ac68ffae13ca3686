import { afterAll, expect, test } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import { buildMediaPath } from "@lotwright/core/media";
import { hasPermission, roleSchema } from "@lotwright/core/permissions";
import { signPath } from "@lotwright/core/signed-url";
import { createSampleSpeechService } from "@lotwright/dev/stand-ins/sample-speech-service";
import { CONTRACT_ROUTES } from "@lotwright/dev/testing/contract-routes";
import { startModelServer } from "@lotwright/dev/testing/model-server";
import { RouteInputs } from "@lotwright/dev/testing/route-inputs";
import {
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createTeam } from "@lotwright/dev/testing/test-users";

const modelServer = await startModelServer();
const server = await startTestServer({
  environment: modelServer.environment,
  services: {
    mail: { sendMessage: async () => {} },
    speech: createSampleSpeechService(),
  },
});
afterAll(() => server.close().then(() => modelServer.close()));

async function callRoute(route, api, input) {
  try {
    return { status: 200, body: JSON.stringify(await route.call(api, input)) };
  } catch (error) {
    return { status: error.status, body: error.message };
  }
}

test("only the health check and the ways to sign in are public", () => {
  const publicRoutes = CONTRACT_ROUTES.filter(
    route => route.permission === "public",
  );
  expect(publicRoutes.map(route => route.name).sort()).toEqual([
    "GET /health",
    "POST /auth/accept-invite",
    "POST /auth/forgot-password",
    "POST /auth/login",
    "POST /auth/preview-invite",
    "POST /auth/reset-password",
    "POST /auth/signup",
  ]);
});

test.each(CONTRACT_ROUTES.filter(route => route.permission !== "public"))(
  "$name admits only its company's permitted roles",
  async route => {
    const [owner, removedAdmin, ...colleagues] = await createTeam(server, [
      "admin",
      "admin",
      ...roleSchema.options,
    ]);
    // With a second administrator, the outsider may delete their own account.
    const [outsider] = await createTeam(server, ["admin", "admin"]);
    await owner.api.team.removeMember({ id: removedAdmin.member.id });
    const inputs = new RouteInputs(owner);
    const sharedInput = await inputs.buildInput(route);

    async function expectStatus(callerName, api, input, expectedStatus) {
      const { status, body } = await callRoute(route, api, input);
      expect(status, `${callerName}: ${body}`).toBe(expectedStatus);
      return body;
    }

    const anonymousApi = createApiClient({ baseUrl: server.url });
    await expectStatus("anonymous", anonymousApi, sharedInput, 401);
    await expectStatus("removed", removedAdmin.api, sharedInput, 401);
    // An input without ids addresses the caller's own company.
    const outsiderBody = await expectStatus(
      "outsider",
      outsider.api,
      sharedInput,
      inputs.idsByResource.size > 0 ? 404 : 200,
    );
    expect(outsiderBody).not.toContain(owner.member.companyId);

    const isPermitted = ({ member }) =>
      hasPermission(member.role, route.permission);
    for (const { api, member } of colleagues.filter(user => !isPermitted(user)))
      await expectStatus(member.role, api, sharedInput, 403);
    for (const { api, member } of colleagues.filter(isPermitted)) {
      // A successful call can delete the rows or take the names in its input.
      const ownInput = await new RouteInputs(owner).buildInput(route);
      await expectStatus(member.role, api, ownInput, 200);
    }
  },
);

test("a member's signed media URL ends with their removal", async () => {
  const [admin, photographer] = await createTeam(server, [
    "admin",
    "photographer",
  ]);
  const photo = await uploadTestPhoto(admin, (await createTestLot(admin)).id);
  const url =
    server.url +
    signPath(
      buildMediaPath(photo, "thumbnail"),
      photographer.signingKey,
      Date.now() + 600_000,
    );
  expect((await fetch(url)).status).toBe(200);

  await admin.api.team.removeMember({ id: photographer.member.id });

  expect((await fetch(url)).status).toBe(401);
});

test("a cataloger cannot assign members", async () => {
  const [admin, cataloger] = await createTeam(server, ["admin", "cataloger"]);
  const { id } = await admin.api.auction.create({ title: "Sale" });
  await expect(
    cataloger.api.auction.update({ id, baseVersion: 0, assignedMemberIds: [] }),
  ).rejects.toMatchObject({ status: 403 });
});

test("a write repeated after a demotion returns its redacted first result", async () => {
  const [admin, cataloger] = await createTeam(server, ["admin", "cataloger"]);
  const { id, version } = await createTestLot(admin, { reserve: "50" });
  const sendEdit = () =>
    cataloger.api.lot.update(
      { id, baseVersion: version, title: "Oak chair" },
      { context: { idempotencyKey: "edit" } },
    );
  const firstResult = await sendEdit();

  await admin.api.team.changeRole({
    id: cataloger.member.id,
    role: "photographer",
  });

  expect(await sendEdit()).toEqual({ ...firstResult, reserve: null });
});
