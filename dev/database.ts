import pg from "pg";

import { connectClient } from "@/api/db/connection";

export const DEVELOPMENT_DATABASE_URL: string =
  process.env.DATABASE_URL ||
  "postgres://postgres:postgres@localhost:5432/lotwright";

/** Returns the URL of the database `name` on the development PostgreSQL server. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceQuery(
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = await connectClient(getDatabaseUrl("postgres"));
  return client.query(text, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = "template0",
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    "select from pg_database where datname = $1",
    [name],
  );
  if (!rowCount)
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}
