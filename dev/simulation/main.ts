// Usage: npm run simulate -- [SEED_COUNT] [FIRST_SEED]
import { startTestServer } from "../testing/test-server";
import { simulateTeam } from "./simulate";
import { installWriteLog } from "./write-log";

const CONCURRENCY = 4;
const REPORT_INTERVAL = 50;

const [seedCount = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
const seeds = Array.from(
  { length: seedCount },
  (_item, index) => firstSeed + index,
).values();
const totals = { seedCount: 0, failureCount: 0, editCount: 0, refusalCount: 0 };
const server = await startTestServer();
await installWriteLog(server.context.pool);

async function runRemainingSeeds(): Promise<void> {
  for (const seed of seeds) {
    try {
      const { editCount, refusalCount } = await simulateTeam(server, seed);
      totals.editCount += editCount;
      totals.refusalCount += refusalCount;
    } catch (error) {
      totals.failureCount += 1;
      console.error(`Seed ${seed} failed:`, error);
    }
    totals.seedCount += 1;
    if (
      totals.seedCount % REPORT_INTERVAL === 0 ||
      totals.seedCount === seedCount
    )
      console.log(JSON.stringify(totals));
  }
}

await Promise.all(Array.from({ length: CONCURRENCY }, runRemainingSeeds));
await server.close();
process.exitCode = totals.failureCount > 0 ? 1 : 0;
