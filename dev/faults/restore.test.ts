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

test("a device that synced past a backup matches the restored database and keeps its outbox", async () => {
  const { environment, dispose } = await createTestEnvironment();
  const databaseName = new URL(environment.DATABASE_URL).pathname.slice(1);
  const backupName = `${databaseName}_backup`;
  let server = await startPeerServer(environment);
  onTestFinished(async () => {
    await server.close();
    await Promise.all([dispose(), dropDatabase(backupName)]);
  });
  environment.PORT = new URL(server.url).port;
  const [admin] = await createTeam(server, ["admin"]);
  const { id, auctionId } = await createTestLot(admin, { title: "Backed up" });

  await server.close();
  await createDatabaseIfMissing(backupName, databaseName);
  server = await startPeerServer(environment);

  await admin.api.lot.update({ id, baseVersion: 0, title: "Past the backup" });
  await createTestLot(admin, { auctionId, title: "Past the backup" });
  const device = new TestDevice(server.url, admin);
  onTestFinished(() => device.engine.stop());
  await device.openAuction(auctionId);
  device.setNetworkState("offline");
  await device.engine.mutations.updateRow("lot", id, { location: "Unsent" });

  await server.close();
  server = await startPeerServer({
    ...environment,
    DATABASE_URL: getDatabaseUrl(backupName),
  });
  // These writes take the version counter past the device's cursor.
  for (const title of ["Second", "Third"])
    await createTestLot(admin, { auctionId, title });
  device.setNetworkState("online");

  await expect.poll(() => device.listChanges()).toEqual([]);
  await expect
    .poll(() => {
      device.engine.syncNow();
      return device.engine.replica.listRows("lot", "auctionId", auctionId);
    })
    .toMatchObject([
      { title: "Backed up", location: "Unsent" },
      { title: "Second" },
      { title: "Third" },
    ]);
});
