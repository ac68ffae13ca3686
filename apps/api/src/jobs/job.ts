import { sql } from "drizzle-orm";

import type { Database } from "@/api/db/connection";
import type { ServerContext } from "@/api/server-context";

/** A background task. It may run more than once, so `run` must be idempotent. */
export type Job<Payload> = {
  name: string;
  /** A cron expression in UTC, for a job that also runs on a schedule. */
  schedule?: string;
  /** `signal` aborts on shutdown. A rejection retries the job with backoff. */
  run(
    context: ServerContext,
    payload: Payload,
    signal: AbortSignal,
  ): Promise<void>;
};

type EnqueueOptions = {
  /** Jobs that share a queue name run one at a time across all processes. */
  queueName?: string;
  /** Replaces the waiting job that has the same key. */
  jobKey?: string;
  delayMs?: number;
};

/** Adds a job. Inside a transaction, it exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { queueName, jobKey, delayMs = 0 }: EnqueueOptions = {},
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, ${queueName ?? null},
      run_at => now() + make_interval(secs => ${delayMs / 1000}),
      job_key => ${jobKey ?? null}
    )`);
}
