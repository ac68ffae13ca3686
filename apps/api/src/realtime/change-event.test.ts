import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { openTestSocket } from "@lotwright/dev/testing/test-socket";
import { createTeam } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);

async function connectCataloger() {
  const [admin, cataloger] = await createTeam(server, ["admin", "cataloger"]);
  const { id, auctionId } = await createTestLot(admin, { reserve: "50" });
  const socket = await openTestSocket(server.url, cataloger.token);
  onTestFinished(socket.close);

  /** Resolves to the event that the cataloger receives. */
  async function updateLot(patch) {
    await admin.api.lot.update({ id, baseVersion: 0, ...patch });
    return vi.waitUntil(
      () => socket.events.find(event => event.scopes?.join() === auctionId),
      20_000,
    );
  }
  return { admin, cataloger, id, updateLot };
}

test("a small write's event carries the row as the API returns it", async () => {
  const { admin, id, updateLot } = await connectCataloger();
  const { records } = await updateLot({ title: "Oak chair" });
  expect(records).toEqual([
    { entity: "lot", row: await admin.api.lot.get({ id }) },
  ]);
});

test("a row over the NOTIFY payload limit is left to the pull", async () => {
  const { updateLot } = await connectCataloger();
  const { records } = await updateLot({ description: "椅".repeat(5000) });
  expect(records).toBeUndefined();
});

test("an open socket redacts rows after a demotion", async () => {
  const { admin, cataloger, updateLot } = await connectCataloger();
  await admin.api.team.changeRole({
    id: cataloger.member.id,
    role: "photographer",
  });

  const { records } = await updateLot({ title: "Oak chair" });

  expect(records).toMatchObject([
    { row: { title: "Oak chair", reserve: null } },
  ]);
});
