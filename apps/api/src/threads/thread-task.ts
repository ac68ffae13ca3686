import { Piscina } from "piscina";

const IDLE_TIMEOUT_MS = 300_000;

/**
 * Returns a function that runs the default export of `moduleUrl` in a worker
 * thread, for work that would block the event loop. Threads start on demand.
 */
export function createThreadTask<Input, Output>(
  moduleUrl: URL,
  maxThreads: number,
): (input: Input) => Promise<Output> {
  const pool = new Piscina<Input, Output>({
    filename: new URL("./load-typescript.mjs", import.meta.url).href,
    workerData: { moduleUrl: moduleUrl.href },
    minThreads: 0,
    maxThreads,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return input => pool.run(input);
}
