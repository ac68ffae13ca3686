import { expect, onTestFinished, test } from "vitest";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from "../database";
import { createTestLot } from "../testing/test-catalog";
import { TestDevice } from "../testing/test-device";
import { createTestEnvironment, startPeerServer } from "../testing/test-server";
import { createTeam } from "../testing/test-users";

/** Starts a server with one lot, and a device that has pulled it. */
async function setUpCompany() {
  const { environment, dispose } = await createTestEnvironment();
  const databaseName = new URL(environment.DATABASE_URL).pathname.slice(1);
  const backupName = `${databaseName}_backup`;
  let server = await startPeerServer(environment);
  environment.PORT = new URL(server.url).port;
  const [admin] = await createTeam(server, ["admin"]);
  const lot = await createTestLot(admin, { title: "Backed up" });
  const device = new TestDevice(server.url, admin);
  onTestFinished(async () => {
    device.engine.stop();
    await server.close();
    await Promise.all([dispose(), dropDatabase(backupName)]);
  });
  await device.openAuction(lot.auctionId);

  async function backUpDatabase() {
    await server.close();
    await createDatabaseIfMissing(backupName, databaseName);
    server = await startPeerServer(environment);
  }

  async function restoreDatabase() {
    await server.close();
    server = await startPeerServer({
      ...environment,
      DATABASE_URL: getDatabaseUrl(backupName),
    });
  }

  function pullLots() {
    device.engine.syncNow();
    return device.engine.replica.listRows("lot", "auctionId", lot.auctionId);
  }
  return { admin, lot, device, backUpDatabase, restoreDatabase, pullLots };
}

test("a device that synced past a backup matches the restored database and keeps its outbox", async () => {
  const { admin, lot, device, backUpDatabase, restoreDatabase, pullLots } =
    await setUpCompany();
  const { id, auctionId } = lot;
  await backUpDatabase();
  await admin.api.lot.update({ id, baseVersion: 0, title: "Past the backup" });
  await createTestLot(admin, { auctionId, title: "Past the backup" });
  await expect.poll(pullLots).toHaveLength(2);
  device.setNetworkState("offline");
  await device.engine.mutations.updateRow("lot", id, { location: "Unsent" });

  await restoreDatabase();
  // These writes take the version counter past the device's cursor.
  for (const title of ["Second", "Third"])
    await createTestLot(admin, { auctionId, title });
  device.setNetworkState("online");

  await expect.poll(() => device.listChanges()).toEqual([]);
  await expect
    .poll(pullLots)
    .toMatchObject([
      { title: "Backed up", location: "Unsent" },
      { title: "Second" },
      { title: "Third" },
    ]);
});

test("a restore reverts an edit that the device confirmed but never pulled", async () => {
  const { lot, device, backUpDatabase, restoreDatabase, pullLots } =
    await setUpCompany();
  await backUpDatabase();
  await device.engine.mutations.updateRow("lot", lot.id, {
    title: "Past the backup",
  });
  await device.engine.flushOutbox();

  await restoreDatabase();

  await expect.poll(pullLots).toMatchObject([{ title: "Backed up" }]);
});
