import { randomUUID } from "node:crypto";

import { afterAll, expect, test } from "vitest";

import { blockCommits } from "@lotwright/dev/testing/commit-barrier";
import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createTeam } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(server.close);

function buildLotUpdate(lot, patch) {
  return {
    id: randomUUID(),
    entity: "lot",
    operation: "update",
    input: { id: lot.id, baseVersion: lot.version, ...patch },
  };
}

async function createLotAndColleague(role) {
  const [admin, colleague] = await createTeam(server, ["admin", role]);
  return {
    admin,
    colleague,
    lot: await createTestLot(admin, { reserve: "50" }),
  };
}

test("a push commits the changes before an invalid one", async () => {
  const { admin, lot } = await createLotAndColleague("cataloger");
  const changes = [
    { title: "Kept" },
    { quantity: -1 },
    { title: "Unsent" },
  ].map(patch => buildLotUpdate(lot, patch));

  const { results } = await admin.api.sync.push({ changes });

  expect(results).toEqual([
    {
      ...(await admin.api.lot.get({ id: lot.id })),
      title: "Kept",
      conflicts: [],
    },
  ]);
});

test("a pushed change needs the permission of its own route", async () => {
  const { colleague, lot } = await createLotAndColleague("photographer");
  const changes = [{ ...buildLotUpdate(lot, {}), operation: "delete" }];
  await expect(colleague.api.sync.push({ changes })).rejects.toMatchObject({
    status: 403,
  });
});

test("a push repeated after a demotion returns its redacted first result", async () => {
  const { admin, colleague, lot } = await createLotAndColleague("cataloger");
  const changes = [buildLotUpdate(lot, { title: "Oak chair" })];
  const { results } = await colleague.api.sync.push({ changes });

  await admin.api.team.changeRole({
    id: colleague.member.id,
    role: "photographer",
  });

  expect(await colleague.api.sync.push({ changes })).toEqual({
    results: [{ ...results[0], reserve: null }],
  });
});

test("a response is redacted by the role held after its write", async () => {
  const { colleague, lot } = await createLotAndColleague("cataloger");
  const { pool } = server.context;
  const barrier = await blockCommits(pool);
  const response = colleague.api.sync.push({
    changes: [buildLotUpdate(lot, { title: "Oak chair" })],
  });
  await barrier.waitForBlockedWrite();

  await pool.query("update members set role = 'photographer' where id = $1", [
    colleague.member.id,
  ]);
  await barrier.release();

  expect((await response).results).toMatchObject([
    { title: "Oak chair", reserve: null },
  ]);
});
