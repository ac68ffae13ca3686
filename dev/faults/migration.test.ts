import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { expect, onTestFinished, test } from "vitest";

import { createApiClient } from "@lotwright/core/api-client";
import { connectClient } from "@/api/db/connection";

import { createTestEnvironment, startPeerServer } from "../testing/test-server";
import { TEST_PASSWORD } from "../testing/test-users";

async function fillFirstSchema(databaseUrl) {
  const directory = await mkdtemp(join(tmpdir(), "lotwright-migrations-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp("apps/api/drizzle", directory, { recursive: true });
  const journalPath = join(directory, "meta/_journal.json");
  const { entries } = JSON.parse(await readFile(journalPath, "utf8"));
  await writeFile(
    journalPath,
    JSON.stringify({ entries: entries.slice(0, 1) }),
  );

  const client = await connectClient(databaseUrl);
  try {
    await migrate(drizzle(client), { migrationsFolder: directory });
    await client.query(
      await readFile("dev/faults/first-schema-rows.sql", "utf8"),
    );
  } finally {
    await client.end();
  }
}

test("rows of the first schema are readable after all migrations", async () => {
  const { environment, dispose } = await createTestEnvironment();
  onTestFinished(dispose);
  await fillFirstSchema(environment.DATABASE_URL);

  const { url: baseUrl, close } = await startPeerServer(environment);
  onTestFinished(close);

  const { token } = await createApiClient({ baseUrl }).auth.login({
    email: "ada@example.com",
    password: TEST_PASSWORD,
  });
  const api = createApiClient({ baseUrl, token });
  const [auction] = (await api.auction.list({})).items;
  const pages = await Promise.all(
    ["company", auction.id].map(scope => api.sync.pull({ scope })),
  );
  const rowsByEntity = Object.fromEntries(
    pages.flatMap(page => page.records).map(({ entity, row }) => [entity, row]),
  );
  expect(rowsByEntity).toMatchObject({
    company: { name: "Test Auctions" },
    member: { name: "Ada", role: "admin" },
    auction: { title: "Spring Sale", lotCount: 1 },
    consigner: { name: "Miller" },
    lot: { title: "Oak chair", reserve: "50.00", isLibraryCopy: false },
    photo: { uploadState: "uploaded" },
    folder: { name: "Chairs" },
    savedLot: { title: "Oak chair" },
    savedPhoto: { uploadState: "uploaded" },
  });
});
