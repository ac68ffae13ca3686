import { fileURLToPath } from "node:url";

import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { runMigrations, Logger as WorkerLogger } from "graphile-worker";
import pg from "pg";
import type { Logger } from "pino";

import { StartupError } from "@/api/lifecycle";

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("../../drizzle", import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 10_000;
const POOL_SIZE = 10;
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

function formatConnectionFailure(
  databaseUrl: string,
  error: NodeJS.ErrnoException,
): string {
  const redactedUrl = new URL(databaseUrl);
  redactedUrl.password &&= "****";
  redactedUrl.search = "";
  return [
    `Cannot connect to PostgreSQL at ${redactedUrl}: ${error.message || error.code}`,
    "Start PostgreSQL, or set its address and run the command again:",
    "",
    "  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/lotwright",
  ].join("\n");
}

/** Opens one unpooled connection, or throws a StartupError that names the address. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(formatConnectionFailure(databaseUrl, error));
  });
  return client;
}

function createPooledDatabase(pool: pg.Pool): Database {
  const database: Database = drizzle(pool, DRIZZLE_OPTIONS);
  // Each instance caches column names and prepared queries, so it is kept with its client.
  const connections = new WeakMap<pg.PoolClient, Database>();
  // Drizzle never releases a pooled client whose BEGIN fails, so outages would exhaust the pool.
  database.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      const connection: Database =
        connections.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      connections.set(client, connection);
      return await connection.transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Opens the pool and applies pending migrations, one process at a time. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<{ database: Database; pool: pg.Pool }> {
  const lockClient = await connectClient(databaseUrl);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    max: POOL_SIZE,
  });
  // Without these listeners, a dropped connection would crash the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, "PostgreSQL connection failed");
  pool.on("error", logConnectionError);
  pool.on("connect", client => client.on("error", logConnectionError));
  const database = createPooledDatabase(pool);

  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({
      pgPool: pool,
      logger: new WorkerLogger(
        () => (_level, message) => logger.debug(message),
      ),
    });
  } finally {
    await lockClient.end();
  }
  return { database, pool };
}
