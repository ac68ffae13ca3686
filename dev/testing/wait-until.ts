import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  description: string,
  isDone: () => unknown,
): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline)
      throw new Error(
        `Timed out after ${TIMEOUT_MS} ms waiting until ${description}`,
      );
    await setTimeout(POLL_INTERVAL_MS);
  }
}
