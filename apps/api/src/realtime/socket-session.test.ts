import { afterAll, expect, test } from "vitest";

import { UNAUTHORIZED_CLOSE_CODE } from "@lotwright/core/realtime";
import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { openTestSocket } from "@lotwright/dev/testing/test-socket";
import { createTeam } from "@lotwright/dev/testing/test-users";
import { createServer } from "@/api/server";

const HEARTBEAT = {
  type: "presence.heartbeat",
  auctionId: crypto.randomUUID(),
};

const server = await startTestServer();
// Shares only the database with `server`, as a second process would.
const secondServer = await createServer(server.context);
afterAll(() => secondServer.close().then(server.close));

function waitForEvent(socket, expectedFields) {
  return expect
    .poll(() => socket.events)
    .toContainEqual(expect.objectContaining(expectedFields));
}

async function connectPresentCataloger() {
  const [admin, cataloger] = await createTeam(server, ["admin", "cataloger"]);
  const socket = await openTestSocket(secondServer.url, cataloger.token);
  socket.sendEvent(HEARTBEAT);
  await waitForEvent(socket, HEARTBEAT);
  return { admin, cataloger, socket };
}

test("a socket with an unknown token is closed", async () => {
  const socket = await openTestSocket(server.url, "unknown");
  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test("a new socket learns who is present on another server", async () => {
  const { admin, cataloger } = await connectPresentCataloger();
  const adminSocket = await openTestSocket(server.url, admin.token);
  await waitForEvent(adminSocket, {
    ...HEARTBEAT,
    memberId: cataloger.member.id,
  });
});

test("closing a socket ends its presence", async () => {
  const { admin, socket } = await connectPresentCataloger();
  const adminSocket = await openTestSocket(server.url, admin.token);
  socket.close();
  await waitForEvent(adminSocket, { type: "presence.left" });
});

test("another company receives no presence or change events", async () => {
  const [outsider] = await createTeam(server, ["admin"]);
  const outsiderSocket = await openTestSocket(server.url, outsider.token);
  await createTestLot((await connectPresentCataloger()).admin);

  // Events arrive in order, so a leaked one would precede this echo.
  outsiderSocket.sendEvent({ ...HEARTBEAT, type: "field.blur" });
  await waitForEvent(outsiderSocket, { type: "field.blur" });

  expect(outsiderSocket.events.map(event => event.type)).toEqual([
    "ready",
    "field.blur",
  ]);
});

test("removing a member closes their socket on another server", async () => {
  const { admin, cataloger, socket } = await connectPresentCataloger();
  await admin.api.team.removeMember({ id: cataloger.member.id });
  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test("signing out closes the session's socket", async () => {
  const { cataloger, socket } = await connectPresentCataloger();
  await cataloger.api.auth.logout();
  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test.each([
  ["cataloger", "40.00"],
  ["photographer", null],
])(
  "an overwritten member who reconnects as a %s is told, with the reserve %s",
  async (role, reserve) => {
    const [admin, author] = await createTeam(server, ["admin", "cataloger"]);
    const { id, version: baseVersion } = await createTestLot(admin);
    await author.api.lot.update({ id, baseVersion, reserve: "40" });
    await admin.api.lot.update({ id, baseVersion, reserve: "60" });
    await admin.api.team.changeRole({ id: author.member.id, role });

    await waitForEvent(await openTestSocket(server.url, author.token), {
      overwrite: expect.objectContaining({
        editor: admin.member.name,
        replacedValues: { reserve },
      }),
    });
  },
);
