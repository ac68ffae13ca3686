import { EventEmitter } from "node:events";

import {
  run,
  type Task,
  type WorkerEvents,
  Logger as WorkerLogger,
} from "graphile-worker";

import { openPersistentClient } from "@/api/db/persistent-client";
import { unwrapQueryError } from "@/api/db/query-error";
import type { ServerContext } from "@/api/server-context";

import type { Job } from "./job";

const WORKER_CONCURRENCY = 16;
const POLL_INTERVAL_MS = 100;

export type WorkerPool = {
  id: string;
  runningJobIds: ReadonlySet<string>;
  /** False once stopped, which a database error also causes. */
  isRunning(): boolean;
  stop(): Promise<void>;
};

/** Starts workers for `jobs`, and holds an advisory lock on the pool's id until it stops. */
export async function startWorkerPool(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<WorkerPool> {
  const { pool, logger, settings } = context;
  const runningJobIds = new Set<string>();
  const events: WorkerEvents = new EventEmitter();
  const poolId = new Promise<string>(resolve => {
    events.once("pool:create", ({ workerPool }) => resolve(workerPool.id));
  });

  function createTask(job: Job<never>): Task {
    return async (payload, helpers) => {
      runningJobIds.add(helpers.job.id);
      try {
        await job.run(context, payload as never, helpers.abortSignal);
      } catch (error) {
        // graphile-worker logs and stores the message.
        throw unwrapQueryError(error);
      } finally {
        runningJobIds.delete(helpers.job.id);
      }
    };
  }

  const runner = await run({
    pgPool: pool,
    events,
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // A failed batched release stops the pool. An unbatched one would crash the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(job)])),
    crontab: jobs
      .flatMap(job => (job.schedule ? [`${job.schedule} ${job.name}`] : []))
      .join("\n"),
    logger: new WorkerLogger(
      () => (level, message) =>
        logger[level === "error" ? "error" : "debug"](message),
    ),
  });
  let isRunning = true;
  events.once("stop", () => {
    isRunning = false;
  });

  const id = await poolId;
  const releasePoolLock = await openPersistentClient(
    settings.DATABASE_URL,
    logger,
    async client => {
      await client.query("select pg_advisory_lock(hashtext($1))", [id]);
    },
  );

  return {
    id,
    runningJobIds,
    isRunning: () => isRunning,
    async stop() {
      // `runner.stop` rejects if the pool has already stopped itself.
      await Promise.allSettled([runner.stop(), runner.promise]);
      await releasePoolLock();
    },
  };
}
