/** A startup failure whose message tells the operator what to change. */
export class StartupError extends Error {}

/**
 * Runs `start`, then the shutdown function that it resolves to on SIGINT or
 * SIGTERM. A StartupError is printed without a stack trace.
 */
export async function runProcess(
  start: () => Promise<() => Promise<void>>,
): Promise<void> {
  try {
    const shutDown = await start();
    await new Promise(resolve => {
      // `on`, not `once`: npm forwards the signal that the terminal also sends.
      process.on("SIGINT", resolve);
      process.on("SIGTERM", resolve);
    });
    await shutDown();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
