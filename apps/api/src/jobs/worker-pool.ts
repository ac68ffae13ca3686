import { EventEmitter } from "node:events";
import { setTimeout } from "node:timers/promises";

import {
  type WorkerPool as GraphilePool,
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
/** Lets a finished job's row be deleted, which unlocks the next job of its queue. */
const QUEUE_UNLOCK_DELAY_MS = 15;
const SHUTDOWN_TIMEOUT_MS = 1000;

export type WorkerPool = {
  id: string;
  runningJobIds: ReadonlySet<string>;
  /** False once stopped, which a database error also causes. */
  isRunning(): boolean;
  stop(): Promise<void>;
};

/**
 * No notification announces a delayed job or the next job of a queue. One worker at a
 * time looks for those, since a short `pollInterval` would apply to every idle worker.
 */
function pollForJobs(workers: GraphilePool, events: WorkerEvents): void {
  let isActive = true;
  function nudgeWorker(): void {
    if (isActive) workers.nudge(1);
  }

  const pollTimer = setInterval(nudgeWorker, POLL_INTERVAL_MS);
  events.on("job:start", nudgeWorker);
  events.on("job:complete", () =>
    setTimeout(QUEUE_UNLOCK_DELAY_MS).then(nudgeWorker),
  );
  events.once("pool:gracefulShutdown", () => {
    isActive = false;
    clearInterval(pollTimer);
  });
}

/** Starts workers for `jobs`, and holds an advisory lock on the pool's id until it stops. */
export async function startWorkerPool(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<WorkerPool> {
  const { pool, logger, settings } = context;
  const runningJobIds = new Set<string>();
  const events: WorkerEvents = new EventEmitter();
  const poolId = new Promise<string>(resolve => {
    events.once("pool:create", ({ workerPool }) => {
      pollForJobs(workerPool, events);
      resolve(workerPool.id);
    });
  });
  const workersExited = new Promise(resolve => {
    events.once("pool:gracefulShutdown:complete", resolve);
    events.once("pool:gracefulShutdown:error", resolve);
  });
  let isRunning = true;
  events.once("pool:gracefulShutdown", () => {
    isRunning = false;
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
      const shutdown = Promise.allSettled([runner.stop(), runner.promise]);
      await workersExited;
      // After two failed batched releases, graphile-worker 0.17 never ends its shutdown.
      await Promise.race([shutdown, setTimeout(SHUTDOWN_TIMEOUT_MS)]);
      await releasePoolLock();
    },
  };
}
