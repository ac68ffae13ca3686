import { setTimeout } from "node:timers/promises";

import type pg from "pg";

import type { ServerContext } from "@/api/server-context";

import type { Job } from "./job";
import { startWorkerPool, type WorkerPool } from "./worker-pool";

const RECOVERY_INTERVAL_MS = 2000;

type JobLock = {
  key: string;
  jobId: string;
  poolId: string;
  isPoolDead: boolean;
};

/** Lists the job locks of dead pools, and those that `ownPool` holds without running the job. */
async function listAbandonedLocks(
  pool: pg.Pool,
  ownPool: WorkerPool,
): Promise<JobLock[]> {
  const { rows } = await pool.query<JobLock>(`
    select id || ' ' || locked_at as key, id as "jobId", locked_by as "poolId",
      pg_try_advisory_xact_lock_shared(hashtext(locked_by)) as "isPoolDead"
    from graphile_worker.jobs
    where locked_by is not null`);
  return rows.filter(({ jobId, poolId, isPoolDead }) =>
    poolId === ownPool.id ? !ownPool.runningJobIds.has(jobId) : isPoolDead,
  );
}

/**
 * Runs `jobs`, and unlocks those that a killed process or a lost database
 * response would leave locked for four hours. Resolves to a stop function.
 */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const { pool, logger } = context;
  const controller = new AbortController();
  let workerPool = await startWorkerPool(context, jobs);
  let previousLockKeys: string[] = [];

  async function recoverJobs(): Promise<void> {
    const locks = await listAbandonedLocks(pool, workerPool);
    // Two consecutive checks must agree, so that a starting or reconnecting pool keeps its jobs.
    const poolIds = locks
      .filter(lock => previousLockKeys.includes(lock.key))
      .map(lock => lock.poolId);
    previousLockKeys = locks.map(lock => lock.key);

    // graphile-worker unlocks only whole pools, so an abandoned lock also ends this one.
    if (!workerPool.isRunning() || poolIds.includes(workerPool.id)) {
      await workerPool.stop();
      workerPool = await startWorkerPool(context, jobs);
    }
    if (poolIds.length > 0)
      await pool.query("select graphile_worker.force_unlock_workers($1)", [
        poolIds,
      ]);
  }

  async function runRecoveryLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await setTimeout(RECOVERY_INTERVAL_MS, undefined, { signal });
        await recoverJobs();
      } catch (error) {
        if (!signal.aborted) logger.warn({ err: error }, "Job recovery failed");
      }
    }
  }

  const recoveryLoop = runRecoveryLoop(controller.signal);
  return async () => {
    controller.abort();
    await recoveryLoop;
    await workerPool.stop();
  };
}
