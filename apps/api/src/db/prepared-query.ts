import type { Database } from "./connection";

/**
 * Returns a getter that runs `prepareQuery` once per connection. For a wide table,
 * Drizzle takes longer to build a query than PostgreSQL takes to run it.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return database => {
    const { session } = database._;
    const query = queriesBySession.get(session) ?? prepareQuery(database);
    queriesBySession.set(session, query);
    return query;
  };
}
