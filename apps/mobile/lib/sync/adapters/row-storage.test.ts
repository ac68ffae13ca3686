import initializeSqlite from "sql.js";
import { expect, test, vi } from "vitest";

import { openRowStorage } from "./row-storage";

// Runs the phone's SQL on a WebAssembly build of SQLite.
vi.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const database = new (await initializeSqlite()).Database();
    return {
      execAsync: async sql => database.exec(sql),
      runAsync: async (sql, ...parameters) => database.run(sql, parameters),
      withTransactionAsync: task => task(),
      async getAllAsync(sql, ...parameters) {
        const rows = [];
        database.each(sql, parameters, row => rows.push(row));
        return rows;
      },
    };
  },
}));

function buildLotRecord(fields) {
  return {
    entity: "lot",
    row: {
      id: "lot-1",
      auctionId: "auction-1",
      version: 1,
      title: 'Café 12" 🪑',
      reserve: null,
      ...fields,
    },
  };
}

test("a record is loaded as it was saved", async () => {
  const storage = await openRowStorage("member");
  await storage.saveRecords([buildLotRecord()]);
  expect(await storage.loadScope("auction-1")).toEqual([buildLotRecord()]);
});

test("an older version does not replace a newer one", async () => {
  const storage = await openRowStorage("member");
  await storage.saveRecords([buildLotRecord({ version: 10 })]);
  await storage.saveRecords([buildLotRecord({ version: 9 })]);
  expect(await storage.loadScope("auction-1")).toEqual([
    buildLotRecord({ version: 10 }),
  ]);
});

test("a reset clears only its own scope", async () => {
  const storage = await openRowStorage("member");
  const otherRecord = buildLotRecord({ id: "lot-2", auctionId: "auction-2" });
  await storage.saveRecords([buildLotRecord(), otherRecord]);

  await storage.saveRecords([], {
    scope: "auction-1",
    cursor: "2",
    isReset: true,
  });

  expect(await storage.loadScope("auction-1")).toEqual([]);
  expect(await storage.loadScope("auction-2")).toEqual([otherRecord]);
});

test("the last cursor of each scope is loaded", async () => {
  const storage = await openRowStorage("member");
  for (const cursor of ["1", "2"])
    await storage.saveRecords([], { scope: "company", cursor, isReset: false });
  expect(await storage.loadCursors()).toEqual({ company: "2" });
});
