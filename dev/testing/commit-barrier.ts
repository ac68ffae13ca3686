import type pg from "pg";

import { waitUntil } from "./wait-until";

type CommitBarrier = {
  waitForBlockedWrite(): Promise<void>;
  release(): Promise<void>;
};

/** Blocks writes to `tableName`. The default is the table that `runWrite` writes just before it commits. */
export async function blockCommits(
  pool: pg.Pool,
  tableName = "past_commits",
): Promise<CommitBarrier> {
  const client = await pool.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);

  return {
    waitForBlockedWrite: () =>
      waitUntil("a write is blocked", async () => {
        const { rows } = await client.query(`
          select from pg_locks
          where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`);
        return rows.length > 0;
      }),
    async release() {
      await client.query("rollback");
      client.release();
    },
  };
}
