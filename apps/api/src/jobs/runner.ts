import { EventEmitter } from "node:events";

import {
  run,
  type Task,
  type WorkerEvents,
  Logger as WorkerLogger,
} from "graphile-worker";
import type pg from "pg";

import { openPersistentClient } from "@/api/db/persistent-client";
import { unwrapQueryError } from "@/api/db/query-error";
import type { ServerContext } from "@/api/server-context";

import type { Job } from "./job";

const WORKER_CONCURRENCY = 16;
const POLL_INTERVAL_MS = 100;
const RECOVERY_INTERVAL_MS = 2000;

/** Lists the worker pools that hold job locks but not their advisory lock. */
async function listOrphanedPoolIds(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ locked_by: string }>(`
    select locked_by
    from (
      select distinct locked_by from graphile_worker.jobs
      where locked_by is not null
    ) as pools
    where pg_try_advisory_xact_lock_shared(hashtext(locked_by))`);
  return rows.map(row => row.locked_by);
}

/**
 * Unlocks the jobs of killed processes, which graphile-worker would leave
 * locked for four hours. A pool must be orphaned in two consecutive checks, so
 * that one which is starting or reconnecting keeps its jobs.
 */
function startJobRecovery({ pool, logger }: ServerContext): NodeJS.Timeout {
  let previousPoolIds: string[] = [];

  return setInterval(async () => {
    try {
      const poolIds = await listOrphanedPoolIds(pool);
      const deadPoolIds = poolIds.filter(poolId =>
        previousPoolIds.includes(poolId),
      );
      previousPoolIds = poolIds;
      if (deadPoolIds.length > 0) {
        await pool.query("select graphile_worker.force_unlock_workers($1)", [
          deadPoolIds,
        ]);
      }
    } catch (error) {
      logger.warn({ err: error }, "Job recovery failed");
    }
  }, RECOVERY_INTERVAL_MS);
}

/** Starts workers for `jobs`. Resolves to the function that stops them. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const { pool, logger, settings } = context;
  const events: WorkerEvents = new EventEmitter();
  const poolId = new Promise<string>(resolve => {
    events.once("pool:create", ({ workerPool }) => resolve(workerPool.id));
  });

  const createTask =
    (job: Job<never>): Task =>
    (payload, helpers) =>
      job
        .run(context, payload as never, helpers.abortSignal)
        .catch((error: unknown) => {
          // graphile-worker logs and stores the message.
          throw unwrapQueryError(error);
        });

  const runner = await run({
    pgPool: pool,
    events,
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(job)])),
    crontab: jobs
      .flatMap(job => (job.schedule ? [`${job.schedule} ${job.name}`] : []))
      .join("\n"),
    logger: new WorkerLogger(
      () => (level, message) =>
        logger[level === "error" ? "error" : "debug"](message),
    ),
  });

  const releasePoolLock = await openPersistentClient(
    settings.DATABASE_URL,
    logger,
    async client => {
      await client.query("select pg_advisory_lock(hashtext($1))", [
        await poolId,
      ]);
    },
  );
  const recoveryTimer = startJobRecovery(context);

  return async () => {
    clearInterval(recoveryTimer);
    await runner.stop();
    await releasePoolLock();
  };
}
